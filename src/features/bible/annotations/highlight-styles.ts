import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { HIGHLIGHT_COLORS } from "@worship/tokens";
import type { IconName } from "@/src/components/text/Icon";

export interface HighlightStyle {
  /** The value of an annotation's `color`. */
  readonly color: string;
  readonly name: MessageDescriptor;
  /** Tells the highlights apart without colour. */
  readonly icon: IconName;
  readonly fill: string;
  readonly ring: string;
}

export const HIGHLIGHT_STYLES: readonly HighlightStyle[] = [
  { color: "yellow", name: msg`Yellow highlight`, icon: "star", ...HIGHLIGHT_COLORS.yellow },
  { color: "blue", name: msg`Blue highlight`, icon: "water", ...HIGHLIGHT_COLORS.blue },
  { color: "pink", name: msg`Pink highlight`, icon: "heart", ...HIGHLIGHT_COLORS.pink },
  { color: "green", name: msg`Green highlight`, icon: "leaf", ...HIGHLIGHT_COLORS.green },
  { color: "purple", name: msg`Purple highlight`, icon: "crown", ...HIGHLIGHT_COLORS.purple },
];

export function getHighlightStyle(color: string | null | undefined): HighlightStyle | undefined {
  return HIGHLIGHT_STYLES.find((style) => style.color === color);
}
