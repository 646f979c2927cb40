import type { AudioService } from "@/lib/audio/audio-service";
import { MicrophoneError } from "@/lib/audio/microphone-stream";

/** Plays nothing, and denies the microphone permission. */
export const silentAudio: AudioService = {
  playClip: async () => ({ getPositionSec: () => 0, stop: () => undefined }),
  hasMicrophonePermission: async () => false,
  startMicrophone: () => Promise.reject(new MicrophoneError("denied")),
  openLockScreenSession: async () => null,
};
