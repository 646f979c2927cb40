import type { ChordDoubt } from "@worship/core/assistant/music/doubtful-chords";
import type { ArrangedSegment } from "@worship/core/chart/arrange-chart";
import { isWordContinued, layoutLyricLine, type WrapUnit } from "@worship/core/chart/layout-line";
import { type Chord, formatChord } from "@worship/core/music/chord";
import { extractChords } from "@worship/core/music/chord-text";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardDiagram } from "../diagrams/KeyboardDiagram";
import { Text } from "../text/Text";
import { ConnectedSyllable } from "./ConnectedSyllable";

export interface ChartDisplayProps {
  /** Multiplies the size of all chart text. */
  readonly scale: number;
  /** Chords to underline. */
  readonly doubts?: readonly ChordDoubt[];
  /** Without it, chords are not pressable. */
  readonly onPressChord?: (chord: Chord) => void;
}

interface LyricLineViewProps extends ChartDisplayProps {
  readonly segments: readonly ArrangedSegment[];
  readonly showsKeyboards: boolean;
}

interface CellViewProps extends Omit<LyricLineViewProps, "segments"> {
  readonly cell: ArrangedSegment;
  readonly hasLyricRow: boolean;
  readonly endsInsideWord: boolean;
}

const KEYBOARD_WIDTH = 63;
const KEYBOARD_WIDTH_IN_CHARACTERS = 8;
const NO_BREAK_SPACE = "\u00A0";

function CellView({
  cell,
  hasLyricRow,
  endsInsideWord,
  showsKeyboards,
  scale,
  doubts,
  onPressChord,
}: CellViewProps): ReactNode {
  // Phones leave trailing spaces out of a text's width, and an empty text has no height.
  const lyric = cell.lyric.replace(/ $/, NO_BREAK_SPACE) || NO_BREAK_SPACE;
  const lyricText = hasLyricRow && (
    <Text variant="lyric" scale={scale} style={styles.cell}>
      {lyric}
    </Text>
  );
  if (!cell.chord) return lyricText;

  const chords = extractChords(cell.symbol);
  const [chord] = chords;
  const isDoubtful = doubts?.some((doubt) => chords.map(formatChord).includes(doubt.chord));
  const content = (
    <>
      {showsKeyboards && chord && (
        <View style={styles.keyboard}>
          <KeyboardDiagram chord={chord} width={KEYBOARD_WIDTH * scale} />
        </View>
      )}
      <Text
        testID="chord"
        variant="chord"
        color={isDoubtful ? "error" : chord ? "accent" : "textMuted"}
        scale={scale}
        style={[styles.chord, isDoubtful && styles.doubtful]}
      >
        {cell.chord.replace(/^\*/, "")}
      </Text>
      {endsInsideWord ? <ConnectedSyllable text={lyric} scale={scale} /> : lyricText}
    </>
  );
  if (!chord || !onPressChord) return <View style={styles.cell}>{content}</View>;
  return (
    <Pressable
      role="button"
      hitSlop={SPACING.sm}
      onPress={() => onPressChord(chord)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** One lyric line that wraps between words, with each chord above its syllable. */
export function LyricLineView({ segments, ...displayProps }: LyricLineViewProps): ReactNode {
  if (segments.every(({ chord }) => !chord)) {
    return (
      <Text variant="lyric" scale={displayProps.scale}>
        {segments[0]?.lyric}
      </Text>
    );
  }
  const hasLyricRow = segments.some(({ lyric }) => lyric.trim());
  const units = layoutLyricLine(
    segments,
    displayProps.showsKeyboards ? KEYBOARD_WIDTH_IN_CHARACTERS : 0,
  );
  const renderCell = (cell: ArrangedSegment, index: number, unit?: WrapUnit): ReactNode => (
    <CellView
      key={index}
      cell={cell}
      hasLyricRow={hasLyricRow}
      endsInsideWord={unit !== undefined && isWordContinued(unit, index)}
      {...displayProps}
    />
  );
  return (
    <View style={styles.line}>
      {units.map((unit, index) =>
        unit.length === 1 ? (
          renderCell(unit[0]!, index)
        ) : (
          <View key={index} style={styles.unit}>
            {unit.map(renderCell)}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end" },
  unit: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end" },
  cell: { maxWidth: "100%" },
  chord: { paddingRight: 6 },
  doubtful: { textDecorationLine: "underline" },
  keyboard: { paddingRight: SPACING.xs, paddingTop: SPACING.xs },
  pressed: { opacity: 0.6 },
});
