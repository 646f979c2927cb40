/** `unsupported` is a browser without audio capture, or a page that is not served over HTTPS. */
export type MicrophoneErrorKind = "denied" | "missing" | "busy" | "unsupported";

export class MicrophoneError extends Error {
  constructor(
    readonly kind: MicrophoneErrorKind,
    cause?: unknown,
  ) {
    super(`The microphone is unavailable: ${kind}`, { cause });
    this.name = "MicrophoneError";
  }
}

/** Receives consecutive mono blocks of any length. `samples` is valid only during the call. */
export type SampleHandler = (samples: Float32Array, sampleRate: number) => void;

export interface MicrophoneListener {
  readonly onSamples: SampleHandler;
  /** Called when a running stream fails. The caller must still stop the stream. */
  readonly onError: (kind: MicrophoneErrorKind) => void;
}

export interface MicrophoneStream {
  readonly stop: () => void;
}
