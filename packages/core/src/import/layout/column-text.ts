import { parseSectionHeading } from "../../chart/section-labels";
import { getRowChords, placeChords } from "./chord-placement";
import type { PositionedWord } from "./positioned-word";
import { getMedian } from "./statistics";
import { createRow, splitRow, type TextRow } from "./text-rows";

type RowKind = "chords" | "heading" | "lyric";

interface ClassifiedRow extends TextRow {
  readonly kind: RowKind;
  readonly chords: readonly PositionedWord[];
}

/** The usual distances between baselines on one page. */
interface LineSpacing {
  readonly chordsToLyric: number;
  readonly lyricToChords: number;
  readonly lyricToLyric: number;
}

/** String marks, finger numbers and fret numbers of a chord diagram. */
const DIAGRAM_MARKS_PATTERN = /^(?:[xo×○0-4] ?){3,}$|^(?:\d+ ?fr\.? ?)+$/i;
const MIN_DIAGRAM_HEIGHT_EMS = 3.5;
const MIN_LABEL_GAP_EMS = 1.4;
const MIN_STANZA_GAP_EMS = 0.45;

function classifyRow(row: TextRow, isRecognized: boolean): ClassifiedRow {
  if (parseSectionHeading(row.text)) return { ...row, kind: "heading", chords: [] };
  const chords = getRowChords(row, isRecognized);
  return { ...row, kind: chords ? "chords" : "lyric", chords: chords ?? [] };
}

/** Classifies each row. A heading in the left margin becomes a row above its line and chords. */
function classifyRows(rows: readonly TextRow[], isRecognized: boolean): ClassifiedRow[] {
  const classifiedRows: ClassifiedRow[] = [];
  for (const row of rows.filter(({ text }) => !DIAGRAM_MARKS_PATTERN.test(text))) {
    const label = classifyRow(splitRow(row, MIN_LABEL_GAP_EMS)[0]!, isRecognized);
    if (label.kind !== "heading" || parseSectionHeading(row.text)) {
      classifiedRows.push(classifyRow(row, isRecognized));
      continue;
    }
    const content = classifyRow(createRow(row.words.slice(label.words.length)), isRecognized);
    const hasChordsAbove =
      content.kind === "lyric" && classifiedRows[classifiedRows.length - 1]?.kind === "chords";
    classifiedRows.splice(classifiedRows.length - Number(hasChordsAbove), 0, label);
    classifiedRows.push(content);
  }
  return classifiedRows;
}

function getDistance(upperRow: TextRow | undefined, lowerRow: TextRow | undefined): number {
  return upperRow && lowerRow ? lowerRow.baseline - upperRow.baseline : Infinity;
}

function measureSpacing(columns: readonly (readonly ClassifiedRow[])[]): LineSpacing {
  const measureDistance = (upperKind: RowKind, lowerKind: RowKind): number =>
    getMedian(
      columns.flatMap((rows) =>
        rows.flatMap((row, index) =>
          row.kind === upperKind && rows[index + 1]?.kind === lowerKind
            ? getDistance(row, rows[index + 1])
            : [],
        ),
      ),
    );
  const chordsToLyric = measureDistance("chords", "lyric");
  const lyricToChords = measureDistance("lyric", "chords");
  const lyricToLyric = Math.min(
    measureDistance("lyric", "lyric"),
    chordsToLyric + lyricToChords || Infinity,
  );
  return { chordsToLyric, lyricToChords, lyricToLyric };
}

function startsStanza(
  previousRow: ClassifiedRow,
  row: ClassifiedRow,
  spacing: LineSpacing,
): boolean {
  if (previousRow.kind === "heading") return false;
  const usualDistance = row.kind === "chords" ? spacing.lyricToChords : spacing.lyricToLyric;
  return (
    getDistance(previousRow, row) >
    Math.max(usualDistance, row.fontSize) + MIN_STANZA_GAP_EMS * row.fontSize
  );
}

/** Names of chord diagrams have empty space below them and are attached to no section above. */
function isDiagramRow(rows: readonly ClassifiedRow[], index: number): boolean {
  const row = rows[index]!;
  const minDistance = MIN_DIAGRAM_HEIGHT_EMS * row.fontSize;
  return (
    !row.text.includes("|") &&
    rows[index - 1]?.kind !== "heading" &&
    getDistance(rows[index - 1], row) > minDistance &&
    getDistance(row, rows[index + 1]) > minDistance
  );
}

function printColumn(rows: readonly ClassifiedRow[], spacing: LineSpacing): string[] {
  const lines: string[] = [];
  for (let index = 0; index < rows.length; index++) {
    const [previousRow, row, nextRow] = [rows[index - 1], rows[index]!, rows[index + 1]];
    if (row.kind === "heading" || (previousRow && startsStanza(previousRow, row, spacing)))
      lines.push("");
    if (row.kind !== "chords") {
      // A chord that is printed inline belongs to the word after it.
      lines.push(row.text.replace(/(\[[A-G][^[\] ]*\]) (?=\p{L})/gu, "$1"));
    } else if (
      nextRow?.kind === "lyric" &&
      getDistance(row, nextRow) <= 1.5 * spacing.chordsToLyric
    ) {
      lines.push(placeChords(row.chords, nextRow.words));
      index++;
    } else if (!isDiagramRow(rows, index)) {
      lines.push(placeChords(row.chords, []));
    }
  }
  return lines;
}

/** Converts a page's columns to lines of ChordPro, with a blank line between stanzas. */
export function printColumns(
  columns: readonly (readonly TextRow[])[],
  isRecognized: boolean,
): string[] {
  const classifiedColumns = columns.map((rows) => classifyRows(rows, isRecognized));
  const spacing = measureSpacing(classifiedColumns);
  // Where headings mark the sections, a column without one continues the previous section.
  const hasHeadings = classifiedColumns.flat().filter(({ kind }) => kind === "heading").length > 1;
  return classifiedColumns.flatMap((rows) => [
    ...(hasHeadings ? [] : [""]),
    ...printColumn(rows, spacing),
  ]);
}
