export type FontFace = "serif" | "serifItalic" | "sans" | "sansMedium" | "sansBold" | "mono";

export interface TextVariantStyle {
  readonly face: FontFace;
  readonly fontSize: number;
  readonly lineHeight: number;
  /** Not applied to Devanagari, where tracking breaks the headline stroke. */
  readonly letterSpacing?: number;
  readonly textTransform?: "uppercase";
  /** Limits the system text size, so that a title leaves room for its content. */
  readonly maxFontScale?: number;
}

export const TEXT_VARIANTS = {
  hero: { face: "serif", fontSize: 36, lineHeight: 44, maxFontScale: 1.3 },
  screenTitle: { face: "serif", fontSize: 32, lineHeight: 40, maxFontScale: 1.3 },
  sheetTitle: { face: "serif", fontSize: 24, lineHeight: 30, maxFontScale: 1.5 },
  title: { face: "serif", fontSize: 18, lineHeight: 26, maxFontScale: 1.8 },
  verse: { face: "serif", fontSize: 17, lineHeight: 28 },
  quote: { face: "serifItalic", fontSize: 16, lineHeight: 24 },
  body: { face: "sans", fontSize: 16, lineHeight: 24 },
  bodyStrong: { face: "sansMedium", fontSize: 16, lineHeight: 24 },
  supporting: { face: "sans", fontSize: 14, lineHeight: 20 },
  button: { face: "sansMedium", fontSize: 14, lineHeight: 20 },
  label: { face: "sansMedium", fontSize: 12, lineHeight: 16, letterSpacing: 0.5 },
  eyebrow: {
    face: "sansMedium",
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  lyric: { face: "sans", fontSize: 18, lineHeight: 27 },
  chord: { face: "sansBold", fontSize: 16, lineHeight: 20 },
  mono: { face: "mono", fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
