import type { TextRange, Translation } from "@worship/core/bible/bible";
import { containsDevanagari, preventBreakBeforeDanda } from "@worship/core/text/devanagari";
import { HIGHLIGHT_COLORS, HIGHLIGHT_TEXT_COLOR, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps, type TextStyle, View } from "react-native";
import { getFontFamily, getTextStyle } from "../text/text-style";
import { useColors } from "../theme/use-theme";

export interface VerseTypography {
  readonly scale?: number;
  readonly lineSpacing?: number;
  readonly face?: "serif" | "sans";
}

interface VerseTextProps extends VerseTypography, Pick<TextProps, "numberOfLines"> {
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

const POETRY_INDENT_STYLES = { ltr: { marginLeft: SPACING.xl }, rtl: { marginRight: SPACING.xl } };
const LABEL_SIZE_RATIOS = { latin: 0.75, devanagari: 0.92 };
const MIN_LABEL_FONT_SIZE = 12;
const MATCH_STYLE: TextStyle = {
  backgroundColor: HIGHLIGHT_COLORS.yellow.fill,
  color: HIGHLIGHT_TEXT_COLOR,
  textDecorationLine: "underline",
};

/** Aligns text in the writing direction of its translation. */
export function getDirectionStyle({ direction }: Pick<Translation, "direction">): TextStyle {
  return { writingDirection: direction, textAlign: direction === "rtl" ? "right" : "left" };
}

function TextBlock({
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
}: VerseTextProps & Pick<TextProps, "style">): ReactNode {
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
        text.slice(ranges[index - 1]?.[1] ?? 0, startIndex),
        <NativeText
          key={startIndex}
          testID={rangeKind}
          style={rangeKind === "match" ? MATCH_STYLE : italicStyle}
        >
          {text.slice(startIndex, endIndex)}
        </NativeText>,
      ])}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </NativeText>
  );
}

/** Returns the parts of `ranges` between two offsets, relative to `startOffset`. */
function sliceRanges(
  ranges: readonly TextRange[],
  startOffset: number,
  endOffset: number,
): TextRange[] {
  return ranges
    .filter(([startIndex, endIndex]) => startIndex < endOffset && endIndex > startOffset)
    .map(([startIndex, endIndex]) => [
      Math.max(0, startIndex - startOffset),
      endIndex - startOffset,
    ]);
}

/**
 * Scripture text in its translation's script and direction. The later lines of poetry form an
 * indented block, so that a wrapped line keeps its indent.
 */
export function VerseText({ text, label, ranges = [], ...props }: VerseTextProps): ReactNode {
  const breakIndex = text.indexOf("\n");
  if (breakIndex < 0) return <TextBlock {...props} text={text} label={label} ranges={ranges} />;
  return (
    <View>
      <TextBlock
        {...props}
        text={text.slice(0, breakIndex)}
        label={label}
        ranges={sliceRanges(ranges, 0, breakIndex)}
      />
      <TextBlock
        {...props}
        text={text.slice(breakIndex + 1)}
        ranges={sliceRanges(ranges, breakIndex + 1, text.length)}
        style={POETRY_INDENT_STYLES[props.translation.direction]}
      />
    </View>
  );
}
