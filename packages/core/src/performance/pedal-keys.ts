export const PEDAL_ACTIONS = [
  "forward",
  "backward",
  "nextItem",
  "previousItem",
  "toggleScroll",
  "toggleBlack",
] as const;

export type PedalAction = (typeof PEDAL_ACTIONS)[number];

/** Maps a key code, such as `"PageDown"`, to its action. */
type PedalBindings = Readonly<Record<string, PedalAction>>;

/** Covers the modes that page-turner pedals and presentation remotes ship with. */
export const DEFAULT_PEDAL_BINDINGS: PedalBindings = {
  PageDown: "forward",
  ArrowDown: "forward",
  ArrowRight: "forward",
  PageUp: "backward",
  ArrowUp: "backward",
  ArrowLeft: "backward",
  KeyN: "nextItem",
  KeyP: "previousItem",
  KeyS: "toggleScroll",
  KeyB: "toggleBlack",
};

export function listBoundKeys(bindings: PedalBindings, action: PedalAction): string[] {
  return Object.keys(bindings).filter((keyCode) => bindings[keyCode] === action);
}
