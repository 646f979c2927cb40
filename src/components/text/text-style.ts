import {
  type FontFace,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantStyle,
} from "@worship/tokens";
import { Platform, type TextStyle } from "react-native";

const FONT_FAMILIES: Record<FontFace, readonly [latin: string, devanagari: string]> = {
  serif: ["Lora", "Devanagari"],
  serifItalic: ["LoraItalic", "Devanagari"],
  sans: ["Inter", "Devanagari"],
  sansMedium: ["InterMedium", "DevanagariMedium"],
  sansBold: ["InterBold", "DevanagariMedium"],
  mono: [Platform.OS === "ios" ? "Menlo" : "monospace", "Devanagari"],
};

/** Phones clip Devanagari vowel signs at a smaller line height. */
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

/** Conjuncts are unreadable at the smallest Latin size. */
const MIN_DEVANAGARI_FONT_SIZE = 14;

/** Browsers fall back per glyph through a list of families; phones accept only one family. */
export function getFontFamily(face: FontFace, hasDevanagari: boolean): string {
  const [latin, devanagari] = FONT_FAMILIES[face];
  if (Platform.OS === "web") return `${latin}, ${devanagari}, sans-serif`;
  return hasDevanagari ? devanagari : latin;
}

export function getTextStyle(
  variant: TextVariant,
  hasDevanagari: boolean,
  scale: number = 1,
): TextStyle {
  const {
    face,
    fontSize: latinFontSize,
    lineHeight,
    letterSpacing,
    textTransform,
  }: TextVariantStyle = TEXT_VARIANTS[variant];
  const fontSize = Math.max(latinFontSize, hasDevanagari ? MIN_DEVANAGARI_FONT_SIZE : 0);
  return {
    fontFamily: getFontFamily(face, hasDevanagari),
    fontSize: fontSize * scale,
    lineHeight:
      Math.max(lineHeight, hasDevanagari ? fontSize * DEVANAGARI_LINE_HEIGHT_RATIO : 0) * scale,
    letterSpacing: hasDevanagari ? 0 : letterSpacing,
    textTransform,
  };
}
