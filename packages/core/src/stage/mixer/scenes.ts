import { foldText } from "../../search/fold-text";
import { isIntegerInRange, type NumberRange } from "../numbers";

/** How a desk names its scenes: `5`, `B12`, or `Show/Snapshot`. */
export type SceneFormat =
  | ({ readonly type: "numbered" | "banked" } & NumberRange)
  | { readonly type: "named"; readonly example: string };

export interface Scene {
  /** 0 for a named scene. */
  readonly sceneNumber: number;
  /** The lower-case bank, or the show or project. Empty for a numbered scene. */
  readonly group: string;
  /** Empty unless the scene is named. */
  readonly name: string;
}

const NAMED_SCENE_PATTERN = /^([^/^\p{Cc}]+)\/([^/^\p{Cc}]+)$/u;

/** Returns null when `text` names no scene in `format`. */
export function parseScene(format: SceneFormat, text: string): Scene | null {
  if (format.type === "named") {
    const [, group, name] = NAMED_SCENE_PATTERN.exec(text.trim()) ?? [];
    return group && name ? { sceneNumber: 0, group: group.trim(), name: name.trim() } : null;
  }
  const [, group = "", digits] = /^([ab]?) *(\d+)$/.exec(foldText(text).trim()) ?? [];
  const sceneNumber = Number(digits);
  const isBankValid = (group !== "") === (format.type === "banked");
  return isBankValid && isIntegerInRange(sceneNumber, format)
    ? { sceneNumber, group, name: "" }
    : null;
}
