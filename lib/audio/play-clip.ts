import { type AudioClip, encodeWav } from "@worship/core/audio/audio-clip";
import { createAudioPlayer } from "expo-audio";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { joinAudioSession } from "./audio-session";
import type { Playback, PlaybackOptions } from "./playback";

/** Plays `clip` from a temporary WAV file, which is deleted when playback stops. */
export async function playClip(
  clip: AudioClip,
  { isLooping = false, onEnd }: PlaybackOptions = {},
): Promise<Playback> {
  const file = new File(Paths.cache, `clip-${randomUUID()}.wav`);
  file.create();
  file.write(encodeWav(clip));

  // Deactivating the session after playback would interrupt a microphone stream that has restarted.
  const player = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
  let leaveSession: (() => void) | undefined;
  let isStopped = false;
  const subscription = player.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
    if (!didJustFinish || isLooping) return;
    stop();
    onEnd?.();
  });
  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    leaveSession?.();
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
    if (file.exists) file.delete();
  }

  try {
    leaveSession = await joinAudioSession({ onCaptureEnd: () => player.play() });
    player.loop = isLooping;
    player.play();
  } catch (error) {
    stop();
    throw error;
  }
  return { getPositionSec: () => (isStopped ? 0 : player.currentTime), stop };
}
