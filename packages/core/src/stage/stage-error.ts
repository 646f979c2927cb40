export type StageErrorCode =
  | "locked"
  | "offline"
  | "no-reply"
  | "not-read"
  | "unsupported"
  | "invalid-scene"
  | "refused"
  | "cancelled"
  | "no-free-band"
  | "missing-device"
  | "no-sockets"
  | "no-keyboard"
  | "no-display"
  | "band-member"
  | "missing-slide"
  | "missing-video";

/** An expected failure of a stage device. The UI translates `code`. */
export class StageError extends Error {
  constructor(readonly code: StageErrorCode) {
    super(`Stage operation failed with code "${code}"`);
    this.name = "StageError";
  }
}

export function getStageErrorCode(error: unknown): StageErrorCode {
  return error instanceof StageError ? error.code : "no-reply";
}
