import type { Answer } from "./answer";

export const MAX_PROMPT_LENGTH = 4000;

/** Why the cloud did not answer. `"unverified"` means that its answer failed our checks. */
export type FallbackReason = "key" | "limit" | "refusal" | "timeout" | "connection" | "unverified";

export interface Reply {
  readonly answer: Answer;
  readonly engine: "device" | "cloud";
  /** The http(s) addresses that web research cited. */
  readonly sources: readonly string[];
  readonly isWordedBySystemModel?: boolean;
  readonly fallbackReason?: FallbackReason;
}
