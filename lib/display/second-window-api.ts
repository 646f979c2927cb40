import type { AudienceFrame } from "@worship/core/slides/audience-frame";

export interface SecondWindow {
  /** Browsers allow it only during a user's tap. */
  open(path: string): void;
  isOpen(): boolean;
  /** Sends `frame` to the open windows, and to any that opens later. */
  sendFrame(frame: AudienceFrame): void;
  /** Called in the second window. Returns a function that unsubscribes. */
  subscribeToFrames(listener: (frame: AudienceFrame) => void): () => void;
  enterFullScreen(): void;
}
