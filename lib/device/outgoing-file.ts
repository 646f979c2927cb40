export interface OutgoingFile {
  /** With its extension. */
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}
