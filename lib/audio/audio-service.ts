import type { AudioClip } from "@worship/core/audio/audio-clip";
import type { LockScreenHandlers, LockScreenSession } from "./lock-screen-session";
import type { MicrophoneListener, MicrophoneStream } from "./microphone-stream";
import type { Playback, PlaybackOptions } from "./playback";

/** The device's audio output and input. */
export interface AudioService {
  readonly playClip: (clip: AudioClip, options?: PlaybackOptions) => Promise<Playback>;
  readonly hasMicrophonePermission: () => Promise<boolean>;
  /** Requests permission and starts capturing. Rejects with a MicrophoneError. */
  readonly startMicrophone: (listener: MicrophoneListener) => Promise<MicrophoneStream>;
  /** Resolves with null where the platform has no lock-screen controls. */
  readonly openLockScreenSession: (
    handlers: LockScreenHandlers,
  ) => Promise<LockScreenSession | null>;
}
