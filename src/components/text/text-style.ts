import {
  type FontFace,
  TEXT_VARIANTS,
  type TextVariant,
  type TextVariantStyle,
} from "@worship/tokens";
import { Platform, StyleSheet, type TextStyle } from "react-native";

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

function createTextStyle(variant: TextVariant, hasDevanagari: boolean, scale: number): TextStyle {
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

/** Text that is fitted to a window can have any scale, so the cache needs a bound. */
const MAX_CACHED_STYLES = 256;
const stylesByKey = new Map<string, TextStyle>();

/** Returns a shared style sheet entry, because a chart renders hundreds of texts in a few styles. */
export function getTextStyle(
  variant: TextVariant,
  hasDevanagari: boolean,
  scale: number = 1,
): TextStyle {
  const key = `${variant} ${hasDevanagari} ${scale}`;
  const cachedStyle = stylesByKey.get(key);
  if (cachedStyle) return cachedStyle;
  const style = createTextStyle(variant, hasDevanagari, scale);
  if (stylesByKey.size >= MAX_CACHED_STYLES) return style;
  const styleSheet = StyleSheet.create({ style });
  stylesByKey.set(key, styleSheet.style);
  return styleSheet.style;
}
