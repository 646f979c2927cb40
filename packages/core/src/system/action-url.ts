import type { Action } from "./actions";

export const ACTION_URL_PREFIX = "worshipmusicbible://action/";

/** The actions that move a running performance and need no screen. */
export const STEP_ACTION_NAMES = ["next-item", "previous-item"] as const satisfies Action["name"][];
export type StepActionName = (typeof STEP_ACTION_NAMES)[number];

export function formatActionUrl({ name, ...parameters }: Action): string {
  const query = new URLSearchParams(Object.entries(parameters)).toString();
  return `${ACTION_URL_PREFIX}${name}${query ? `?${query}` : ""}`;
}
