import type { StripId } from "../mixer/model";

export type CueAction =
  | { readonly type: "scene"; readonly mixerId: string; readonly scene: string }
  | {
      readonly type: "mute";
      readonly mixerId: string;
      readonly strip: StripId;
      readonly isMuted: boolean;
    }
  | {
      readonly type: "fade";
      readonly mixerId: string;
      readonly strip: StripId;
      /** Null is off, since JSON has no -Infinity. */
      readonly levelDb: number | null;
      readonly durationSec: number;
    }
  | { readonly type: "keyboard"; readonly presetId: string }
  | { readonly type: "camera"; readonly presetId: string }
  /** `slideNumber` counts from 1 within the cue's set item. */
  | { readonly type: "slide"; readonly slideNumber: number }
  | { readonly type: "black" }
  | { readonly type: "video"; readonly videoId: string; readonly fileName: string }
  | { readonly type: "wait"; readonly durationSec: number };

export type CueActionType = CueAction["type"];

export interface Cue {
  readonly id: string;
  readonly setlistId: string;
  readonly setItemId: string;
  /** Orders the cues of one set item. */
  readonly position: number;
  readonly name: string;
  readonly actions: readonly CueAction[];
}

export const MAX_CUE_ACTION_COUNT = 50;
