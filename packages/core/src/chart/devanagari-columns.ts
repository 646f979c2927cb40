import { containsDevanagari, isClusterBoundary } from "../text/devanagari";
import type { PositionedChord } from "./chord-line";

export interface ChordRow {
  readonly chords: readonly PositionedChord[];
  readonly lyric: string;
}

/** Returns whether the code unit at `index` takes a column of its own. */
type ColumnRule = (lyric: string, index: number) => boolean;

const ZERO_WIDTH_PATTERN = /[\u0900-\u0902]|[\u0941-\u0948]|\u093C|\u094D|\u200C|\u200D/;

/** A program counts code units. An editor gives a column to each spacing character or each cluster. */
const COLUMN_RULES: readonly ColumnRule[] = [
  () => true,
  (lyric, index) => !ZERO_WIDTH_PATTERN.test(lyric.charAt(index)),
  isClusterBoundary,
];

/** Returns the row's chords with their columns converted to string indexes of its lyric. */
export function applyColumnRule(
  { chords, lyric }: ChordRow,
  rule: ColumnRule,
): readonly PositionedChord[] {
  if (!containsDevanagari(lyric)) return chords;
  const indexes = Array.from({ length: lyric.length }, (_, index) => index).filter((index) =>
    rule(lyric, index),
  );
  return chords.map(({ text, column }) => ({
    text,
    column: indexes[column] ?? lyric.length + column - indexes.length,
  }));
}

/** Returns the rule that puts the most chords of `rows` on the start of a Devanagari word. */
export function selectColumnRule(rows: readonly ChordRow[]): ColumnRule {
  const devanagariRows = rows.filter(({ lyric }) => containsDevanagari(lyric));
  const wordStartCounts = COLUMN_RULES.map(
    (rule) =>
      devanagariRows.flatMap((row) =>
        applyColumnRule(row, rule).filter(({ column }) => row.lyric[column - 1] === " "),
      ).length,
  );
  return COLUMN_RULES[wordStartCounts.indexOf(Math.max(...wordStartCounts))]!;
}
