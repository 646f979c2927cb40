export type BibleServiceErrorKind =
  | "offline"
  | "refused-key"
  | "throttled"
  | "bad-response"
  | "broken-download";

/** A failure of an online Bible service. The interface shows a message for each `kind`. */
export class BibleServiceError extends Error {
  readonly kind: BibleServiceErrorKind;

  constructor(kind: BibleServiceErrorKind, message: string) {
    super(message);
    this.name = "BibleServiceError";
    this.kind = kind;
  }
}
