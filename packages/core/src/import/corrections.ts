import { getLyricLines } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import { parseSectionHeading } from "../chart/section-labels";
import { extractChords, splitChordText } from "../music/chord-text";
import { isWithinEditDistance } from "../search/edit-distance";
import { splitSearchTerms } from "../search/fold-text";
import { createPhoneticKey } from "../search/phonetic-key";
import type { Chart } from "../chart/chart";
import type { SongFields } from "../songs/song";
import { containsDevanagari } from "../text/devanagari";
import { removeNumber, WORD_PATTERN } from "./cleanup/apply-corrections";
import { isCommonWord } from "./cleanup/common-words";
import type { ImportCorrection } from "./cleanup/apply-corrections";

export { applyCorrections, type ImportCorrection } from "./cleanup/apply-corrections";

interface Replacement {
  readonly before: string;
  readonly after: string;
}

/** More removed lines than this are an arrangement of one song, and not a header or footer. */
const MAX_REMOVED_LINE_COUNT = 2;

/**
 * Pairs each value that the edit removed everywhere with the value that now stands beside one of
 * its former neighbours and passes `isLearnable`.
 */
function findReplacements(
  draftValues: readonly string[],
  savedValues: readonly string[],
  isLearnable: (replacement: Replacement) => boolean,
): Replacement[] {
  const getContextKeys = (values: readonly string[], index: number): string[] => [
    `index ${index} of ${values.length}`,
    `between ${values[index - 1]} ${values[index + 1]}`,
    `after ${values[index - 2]} ${values[index - 1]}`,
    `before ${values[index + 1]} ${values[index + 2]}`,
  ];
  const savedByContext = new Map(
    savedValues.flatMap((value, index) =>
      getContextKeys(savedValues, index).map((key) => [key, value] as const),
    ),
  );
  const remainingValues = new Set(savedValues);
  const replacements = new Map<string, Replacement>();
  draftValues.forEach((before, index) => {
    if (remainingValues.has(before)) return;
    const after = getContextKeys(draftValues, index)
      .map((key) => savedByContext.get(key))
      .find((value) => value && isLearnable({ before, after: value }));
    if (after) replacements.set(before, { before, after });
  });
  return [...replacements.values()];
}

function isSpellingFix({ before, after }: Replacement): boolean {
  if (before.length < 3 || isCommonWord(before)) return false;
  if (containsDevanagari(before)) return isWithinEditDistance(before, after, 1);
  const getStem = (word: string): string => word.toLowerCase().replace(/(e?s|e?d|ing|e)$/, "");
  return getStem(before) !== getStem(after) && isWithinEditDistance(before, after, 2);
}

/** A valid chord that the user replaced is a musical choice for that song. */
function isChordFix({ before, after }: Replacement): boolean {
  return splitChordText(before) === null && extractChords(after).length > 0;
}

/** "Refrain" to "Chorus" is a preference; "Verse" to "Chorus" concerns one song. */
function isLabelSynonym({ before, after }: Replacement): boolean {
  const heading = parseSectionHeading(before);
  return !heading || heading.kind === parseSectionHeading(after)?.kind;
}

/** Accepts another spelling or a longer form of a name, and rejects a different name. */
function isSameName({ before, after }: Replacement): boolean {
  const beforeTerms = splitSearchTerms(before).map(createPhoneticKey);
  const afterTerms = splitSearchTerms(after).map(createPhoneticKey);
  return (
    beforeTerms.length === afterTerms.length &&
    beforeTerms.every((term) =>
      afterTerms.some(
        (other) =>
          other.startsWith(term) || (term.length > 2 && isWithinEditDistance(term, other, 1)),
      ),
    )
  );
}

/** Only a first or last line is taken for a header or footer. */
function findRemovedLines(draftChart: Chart, savedChart: Chart): Replacement[] {
  const draftLines = getLyricLines(draftChart);
  const savedLines = getLyricLines(savedChart);
  const removedCount = draftLines.length - savedLines.length;
  if (removedCount < 1 || removedCount > MAX_REMOVED_LINE_COUNT) return [];
  const savedTerms = new Set(splitSearchTerms(savedLines.join(" ")));
  return [draftLines[0]!, draftLines[draftLines.length - 1]!]
    .filter((line) => {
      const terms = splitSearchTerms(line);
      return terms.filter((term) => savedTerms.has(term)).length * 2 < terms.length;
    })
    .map((before) => ({ before, after: "" }));
}

function listValues(fields: SongFields, chart: Chart): Record<string, string[]> {
  return {
    artist: [fields.artist ?? ""].filter(Boolean),
    hymnSeries: [removeNumber(fields.hymnNumber ?? "")].filter(Boolean),
    label: chart.sections.map(({ label }) => removeNumber(label)).filter(Boolean),
    chord: chart.sections
      .flatMap(({ lines }) => lines)
      .flatMap((line) => (line.type === "lyric" ? line.segments.map(({ chord }) => chord) : []))
      .filter(Boolean),
    word: getLyricLines(chart).join(" ").match(WORD_PATTERN) ?? [],
  };
}

const LEARNING_RULES = [
  ["artist", isSameName],
  ["hymnSeries", isSameName],
  ["label", isLabelSynonym],
  ["chord", isChordFix],
  ["word", isSpellingFix],
] as const;

/** Returns the parts of the user's edit that would also be right for other songs. */
export function deriveCorrections(
  draftFields: SongFields,
  savedFields: SongFields,
): ImportCorrection[] {
  const draftChart = parseChart(draftFields.body);
  const savedChart = parseChart(savedFields.body);
  const draftValues = listValues(draftFields, draftChart);
  const savedValues = listValues(savedFields, savedChart);
  return [
    ...LEARNING_RULES.flatMap(([field, isLearnable]) =>
      findReplacements(draftValues[field]!, savedValues[field]!, isLearnable).map(
        (replacement): ImportCorrection => ({ field, ...replacement }),
      ),
    ),
    ...findRemovedLines(draftChart, savedChart).map((replacement): ImportCorrection => ({
      field: "line",
      ...replacement,
    })),
  ];
}
