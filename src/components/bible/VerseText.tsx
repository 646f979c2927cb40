import type { TextRange, Translation } from "@worship/core/bible/bible";
import { containsDevanagari, preventBreakBeforeDanda } from "@worship/core/text/devanagari";
import { HIGHLIGHT_COLORS, HIGHLIGHT_TEXT_COLOR } from "@worship/tokens";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { getFontFamily, getTextStyle } from "../text/text-style";
import { useColors } from "../theme/use-theme";

export interface VerseTypography {
  readonly scale?: number;
  readonly lineSpacing?: number;
  readonly face?: "serif" | "sans";
}

interface VerseTextProps extends VerseTypography, Pick<TextProps, "style" | "numberOfLines"> {
  readonly text: string;
  readonly translation: Pick<Translation, "lang" | "direction">;
  /** A verse number before the text. */
  readonly label?: string;
  readonly ranges?: readonly TextRange[];
  /** How `ranges` are drawn: as supplied words or as search matches. */
  readonly rangeKind?: "italic" | "match";
  /** Overrides the theme's text colour, for text on a highlight. */
  readonly color?: string;
}

const POETRY_INDENT_SPACES = 5;
const LABEL_SIZE_RATIOS = { latin: 0.75, devanagari: 0.92 };
const MIN_LABEL_FONT_SIZE = 12;
const MATCH_STYLE: TextStyle = {
  backgroundColor: HIGHLIGHT_COLORS.yellow.fill,
  color: HIGHLIGHT_TEXT_COLOR,
  textDecorationLine: "underline",
};

/** Indents each later line of poetry, to tell it from a line that wraps. */
function indentPoetry(text: string): string {
  return text.replace(/\n/g, `\n${"\u00A0".repeat(POETRY_INDENT_SPACES)}`);
}

/** Aligns text in the writing direction of its translation. */
export function getDirectionStyle({ direction }: Pick<Translation, "direction">): TextStyle {
  return { writingDirection: direction, textAlign: direction === "rtl" ? "right" : "left" };
}

/** Scripture text in its translation's script and direction. */
export function VerseText({
  text: sourceText,
  translation,
  label,
  ranges = [],
  rangeKind = "italic",
  color,
  scale = 1,
  lineSpacing = 1,
  face = "serif",
  style,
  numberOfLines,
}: VerseTextProps): ReactNode {
  const colors = useColors();
  const text = preventBreakBeforeDanda(sourceText);
  const hasDevanagari = containsDevanagari(text);
  const { fontSize = 0, lineHeight = 0 } = getTextStyle("verse", hasDevanagari, scale);
  const italicStyle: TextStyle =
    face === "serif"
      ? { fontFamily: getFontFamily("serifItalic", hasDevanagari) }
      : { fontStyle: "italic" };
  const textStyle: TextStyle = {
    ...getDirectionStyle(translation),
    fontFamily: getFontFamily(face, hasDevanagari),
    fontSize,
    // Phones clip Devanagari vowel signs below the normal spacing.
    lineHeight: lineHeight * Math.max(lineSpacing, hasDevanagari ? 1 : 0),
    color: color ?? colors.text,
  };
  const labelStyle: TextStyle = {
    fontFamily: getFontFamily("sansMedium", hasDevanagari),
    fontSize: Math.max(
      MIN_LABEL_FONT_SIZE,
      fontSize * LABEL_SIZE_RATIOS[hasDevanagari ? "devanagari" : "latin"],
    ),
    color: color ?? colors.accent,
  };
  return (
    <NativeText
      accessibilityLanguage={translation.lang}
      numberOfLines={numberOfLines}
      style={[textStyle, style]}
    >
      {label ? <NativeText style={labelStyle}>{`${label}\u00A0\u00A0`}</NativeText> : null}
      {ranges.flatMap(([startIndex, endIndex], index) => [
        indentPoetry(text.slice(ranges[index - 1]?.[1] ?? 0, startIndex)),
        <NativeText
          key={startIndex}
          testID={rangeKind}
          style={rangeKind === "match" ? MATCH_STYLE : italicStyle}
        >
          {text.slice(startIndex, endIndex)}
        </NativeText>,
      ])}
      {indentPoetry(text.slice(ranges.at(-1)?.[1] ?? 0))}
    </NativeText>
  );
}
