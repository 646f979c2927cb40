import { describe, expect, test } from "vitest";
import { HIGHLIGHT_COLORS, HIGHLIGHT_TEXT_COLOR, THEMES } from "./colors";

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrastRatio(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor]
    .map(getLuminance)
    .sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ["page", "card", "panel", "inset", "tonal", "chip"];
const TEXT_ROLES = ["textStrong", "text", "textMuted", "primary", "accent", "error", "success"];
const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => SURFACES.map((surface) => [role, surface])),
  ["onPrimary", "primary"],
  ["onSelection", "selection"],
  ["onFab", "fab"],
  ["onSnackbar", "snackbar"],
  ["gold", "snackbar"],
  ["wordsOfJesus", "page"],
];

describe.each(Object.entries(THEMES))("the %s theme", (_, colors) => {
  test("gives every text colour 4.5:1 on its surfaces", () => {
    expect(
      TEXT_PAIRS.filter(([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5),
    ).toEqual([]);
  });

  test.each(["page", "card"])("gives control outlines 3:1 on the %s", (surface) => {
    expect(getContrastRatio(colors.outline, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.entries(HIGHLIGHT_COLORS))("text on the %s highlight has 4.5:1", (_, { fill }) => {
  expect(getContrastRatio(HIGHLIGHT_TEXT_COLOR, fill)).toBeGreaterThanOrEqual(4.5);
});
