import type * as Audio from "expo-audio";
import { GRANTED } from "./permissions";
import { createEmitter, createStandIn, createStandInClass } from "./stand-in";

export const audioPlayer = createStandIn<Audio.AudioPlayer>({
  ...createEmitter(),
  playing: false,
  play() {},
  pause() {},
  remove() {},
  release() {},
  setActiveForLockScreen() {},
  updateLockScreenMetadata() {},
  clearLockScreenControls() {},
});

export const audioStream = createStandIn<InstanceType<typeof Audio.AudioModule.AudioStream>>({
  ...createEmitter(),
  async start() {},
  stop() {},
  release() {},
});

export const expoAudio = createStandIn<typeof Audio>({
  AudioModule: createStandIn<typeof Audio.AudioModule>({
    AudioStream: createStandInClass<typeof Audio.AudioModule.AudioStream>(() => audioStream),
  }),
  createAudioPlayer: () => audioPlayer,
  async setAudioModeAsync() {},
  getRecordingPermissionsAsync: async () => GRANTED,
  requestRecordingPermissionsAsync: async () => GRANTED,
});

export function emitPlayerStatus(status: Partial<Audio.AudioStatus>): void {
  audioPlayer.playing = status.playing ?? false;
  audioPlayer.emit("playbackStatusUpdate", createStandIn<Audio.AudioStatus>(status));
}

export function emitStreamBuffer(samples: Float32Array<ArrayBuffer>, sampleRate: number): void {
  audioStream.emit("audioStreamBuffer", {
    data: samples.buffer,
    sampleRate,
    channels: 1,
    timestamp: 0,
  });
}
