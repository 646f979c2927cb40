import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { HIGHLIGHT_COLORS } from "@worship/tokens";

interface HighlightStyle {
  /** The value of an annotation's `color`. */
  readonly color: string;
  readonly name: MessageDescriptor;
  readonly fill: string;
  readonly ring: string;
}

export const HIGHLIGHT_STYLES: readonly HighlightStyle[] = [
  { color: "yellow", name: msg`Yellow highlight`, ...HIGHLIGHT_COLORS.yellow },
  { color: "blue", name: msg`Blue highlight`, ...HIGHLIGHT_COLORS.blue },
  { color: "pink", name: msg`Pink highlight`, ...HIGHLIGHT_COLORS.pink },
  { color: "green", name: msg`Green highlight`, ...HIGHLIGHT_COLORS.green },
  { color: "purple", name: msg`Purple highlight`, ...HIGHLIGHT_COLORS.purple },
];

export function getHighlightStyle(color: string | null | undefined): HighlightStyle | undefined {
  return HIGHLIGHT_STYLES.find((style) => style.color === color);
}
