import type { ChartLine, ChartSegment } from "../../chart/chart";
import { getLyricText } from "../../chart/chart-content";
import { parseChart } from "../../chart/parse-chart";
import { printChart } from "../../chart/print-chart";
import type { CORRECTION_FIELDS } from "../correction-fields";
import { type DraftChange, OWN_FORMAT_NAME, type SongDraft } from "../song-draft";

export interface ImportCorrection {
  readonly field: (typeof CORRECTION_FIELDS)[number];
  readonly before: string;
  readonly after: string;
}

type CorrectValue = (field: ImportCorrection["field"], value: string) => string;

export const WORD_PATTERN = /(?:[A-Za-z\d\u00C0-\u024F'’]|[\u0900-\u0963]|\u200C|\u200D)+/g;

/** Returns a label or hymn number without its number: `"Verse"` for `"Verse 2"`. */
export function removeNumber(text: string): string {
  return text.replace(/[\d०-९]{1,5}[a-z]?$/, "").trimEnd();
}

/** Corrects whole words, including those that a chord divides. Chords keep their offsets. */
function correctSegments(
  segments: readonly ChartSegment[],
  correctValue: CorrectValue,
): ChartSegment[] {
  const text = segments.map(({ lyric }) => lyric).join("");
  const characters = text.split("");
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    const replacement = correctValue("word", word);
    if (replacement === word) continue;
    for (let offset = 0; offset < word.length; offset++)
      characters[index + offset] = replacement.charAt(offset);
    characters[index + word.length - 1] += replacement.slice(word.length);
  }
  let endIndex = 0;
  return segments.map(({ chord, lyric }) => {
    endIndex += lyric.length;
    return {
      chord: correctValue("chord", chord),
      lyric: characters.slice(endIndex - lyric.length, endIndex).join(""),
    };
  });
}

function correctLine(line: ChartLine, correctValue: CorrectValue): ChartLine[] {
  if (line.type !== "lyric") return [line];
  const text = getLyricText(line.segments);
  if (text && correctValue("line", text) === "") return [];
  return [{ type: "lyric", segments: correctSegments(line.segments, correctValue) }];
}

/** Applies exact matches of `corrections` and lists each in `changes`. A later correction wins. */
export function applyCorrections(
  draft: SongDraft,
  corrections: readonly ImportCorrection[],
): SongDraft {
  if (corrections.length === 0 || draft.formatName === OWN_FORMAT_NAME) return draft;
  const replacements = new Map(
    corrections.map(({ field, before, after }) => [`${field}:${before}`, after]),
  );
  const changes = new Map<string, DraftChange>();
  const correctValue: CorrectValue = (field, before) => {
    const after = replacements.get(`${field}:${before}`) ?? before;
    if (after !== before) changes.set(before, { reason: "correction", before, after });
    return after;
  };
  const correctNumberedName: CorrectValue = (field, text) => {
    const name = removeNumber(text);
    return correctValue(field, name) + text.slice(name.length);
  };

  const { artist, hymnNumber, body } = draft.fields;
  const chart = parseChart(body);
  const sections = chart.sections.map(({ kind, label, lines }) => ({
    kind,
    label: correctNumberedName("label", label),
    lines: lines.flatMap((line) => correctLine(line, correctValue)),
  }));
  const fields = {
    ...draft.fields,
    artist: artist && correctValue("artist", artist),
    hymnNumber: hymnNumber && correctNumberedName("hymnSeries", hymnNumber),
    body: printChart({ ...chart, sections }),
  };
  if (changes.size === 0) return draft;
  return { ...draft, fields, changes: [...draft.changes, ...changes.values()] };
}
