import type { Chart, ChartLine, ChartSection } from "../../chart/chart";
import { getLyricLines } from "../../chart/chart-content";
import { parseLyricLine } from "../../chart/parse-lyric-line";
import { printChartLine } from "../../chart/print-chart";
import {
  getSectionName,
  parseSectionHeading,
  type SectionHeading,
} from "../../chart/section-labels";
import { getSungOrder, hasPlayableLines } from "../../chart/section-order";
import { splitChordText } from "../../music/chord-text";
import { splitSearchTerms } from "../../search/fold-text";
import { convertDigitsToAscii } from "../../text/devanagari";
import { isCommonWord } from "./common-words";

interface MarkedLine {
  readonly heading: SectionHeading;
  /** The line without its mark. Empty when the mark stands alone. */
  readonly lines: ChartLine[];
}

/** Each pattern captures the chords before the mark, then the mark. */
const VERSE_MARK_PATTERN = /^((?:\[[^[\]]+\] *)?)([1-9१-९][\d०-९]?)(?:[.)।](?![\d०-९])|$)\s*/;
const CHORUS_MARK_PATTERN =
  /^((?:\[[^[\]]+\] *)?)(?:(?:को|कोरस|टेक|chorus|cho|refrain|ref) ?(?:[.:॰]|ः)+-?|\((?:को\.?|कोरस)\))\s*/i;
const CUSTOM_LABEL_PATTERN = /^(?:\[([A-Z][\w -]{2,24})\]|([A-Z][\w-]{2,16}(?: \w{1,10})?):)$/;
const CHORUS_HEADING = { kind: "chorus", label: "Chorus" };
const MIN_STANZA_LINE_COUNT = 2;
/** More distinct stanzas than this are slides that each hold part of a verse. */
const MAX_STANZA_COUNT = 9;

/** Reads "१.", "1)", "को." or "Chorus:" at the start of a lyric line. */
function parseMarkedLine(line: ChartLine): MarkedLine | null {
  if (line.type !== "lyric") return null;
  const text = printChartLine(line).trimStart();
  const [mark, chords = "", number] =
    VERSE_MARK_PATTERN.exec(text) ?? CHORUS_MARK_PATTERN.exec(text) ?? [];
  if (!mark) return null;
  const remainder = chords.trim() + text.slice(mark.length);
  return {
    heading: number
      ? { kind: "verse", label: `Verse ${convertDigitsToAscii(number)}` }
      : CHORUS_HEADING,
    lines: remainder ? [{ type: "lyric", segments: parseLyricLine(remainder).segments }] : [],
  };
}

/** A mark starts a new section anywhere in unlabelled text, and renames a verse or chorus that it opens. */
function splitAtMarks(section: ChartSection): ChartSection[] {
  if (!["", "verse", "chorus"].includes(section.kind)) return [section];
  const sections = [{ ...section, lines: [] as ChartLine[] }];
  section.lines.forEach((line, index) => {
    const markedLine = index === 0 || !section.kind ? parseMarkedLine(line) : null;
    if (!markedLine || (section.kind === "chorus" && markedLine.heading.kind === "verse")) {
      sections[sections.length - 1]!.lines.push(line);
      return;
    }
    if (index === 0) sections.pop();
    sections.push({ ...markedLine.heading, lines: markedLine.lines });
  });
  return sections;
}

/** Reads a heading of the user's own, such as "[Hook]" or "Transition chord:". */
function applyCustomLabel(section: ChartSection): ChartSection {
  const [firstLine, ...lines] = section.lines;
  if (section.kind || firstLine?.type !== "lyric") return section;
  const [, bracketLabel, colonLabel] =
    CUSTOM_LABEL_PATTERN.exec(printChartLine(firstLine).trim()) ?? [];
  const label = bracketLabel ?? colonLabel;
  if (!label || splitChordText(label) || colonLabel?.split(" ").some(isCommonWord)) return section;
  return { kind: parseSectionHeading(label.split(" ")[0]!)?.kind ?? "part", label, lines };
}

/** Replaces each section with its group, and keeps the sung order on the same words. */
function replaceSections(chart: Chart, groups: readonly ChartSection[][]): Chart {
  const sections = groups.flat();
  const isRenamed = chart.sections.some(
    ({ label }, index) => label && label !== groups[index]![0]!.label,
  );
  if (!isRenamed) return { ...chart, sections };
  const directives = chart.directives.filter(({ name }) => name !== "x_order");
  const sungOrder = getSungOrder(chart);
  if (sungOrder.join() === groups.map((_, index) => index).join())
    return { ...chart, directives, sections };
  // An order finds sections by label, so it cannot describe two sections with one label.
  if (new Set(sections.map(getSectionName)).size < sections.length) return chart;
  const value = sungOrder.flatMap((index) => groups[index]!.map(getSectionName)).join(", ");
  return { ...chart, directives: [...directives, { name: "x_order", value }], sections };
}

/** Hymnbooks number every stanza but the chorus, which they print before or after the first verse. */
function findUnnumberedChorus(sections: readonly ChartSection[]): ChartSection | undefined {
  const stanzas = sections.filter(hasPlayableLines);
  const getMarkKind = ({ lines }: ChartSection): string | undefined =>
    parseMarkedLine(lines[0]!)?.heading.kind;
  const [stanza, ...others] = stanzas.filter((section) => getMarkKind(section) !== "verse");
  const isChorus =
    stanza &&
    others.length === 0 &&
    stanzas.length > 2 &&
    ["", "verse"].includes(stanza.kind) &&
    !getMarkKind(stanza) &&
    stanzas.indexOf(stanza) < 2 &&
    // An unnumbered stanza before "2." is the first verse.
    stanzas.some(({ lines }) => parseMarkedLine(lines[0]!)?.heading.label === "Verse 1") &&
    getLyricLines({ sections: [stanza] }).length > 0;
  return isChorus ? stanza : undefined;
}

/** Turns the marks in the lyrics into labels. */
export function applySectionMarks(chart: Chart): { chart: Chart; hasGuessedChorus: boolean } {
  const chorus = findUnnumberedChorus(chart.sections);
  const groups = chart.sections.map((section) =>
    section === chorus
      ? [{ ...section, ...CHORUS_HEADING }]
      : splitAtMarks(applyCustomLabel(section)),
  );
  return { chart: replaceSections(chart, groups), hasGuessedChorus: chorus !== undefined };
}

/** Returns the most repeated stanza. One that only opens and closes the song is a repeated verse. */
function findChorusKey(stanzaKeys: readonly string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const key of stanzaKeys) counts.set(key, (counts.get(key) ?? 0) + 1);
  const [key, count = 0] = [...counts].sort((left, right) => right[1] - left[1])[0] ?? [];
  const isReprise =
    count === 2 &&
    stanzaKeys.length > 3 &&
    key === stanzaKeys[0] &&
    key === stanzaKeys[stanzaKeys.length - 1];
  return count > 1 && counts.size > 1 && !isReprise ? key : undefined;
}

/**
 * Labels a repeated stanza as the chorus and numbers the others as verses, unless the song already
 * has sections of that kind. Returns null when it has nothing to label.
 */
export function guessSectionLabels(sections: readonly ChartSection[]): ChartSection[] | null {
  if (sections.length < 2 || sections.every(({ kind }) => kind)) return null;
  const stanzas = sections.map((section) => getLyricLines({ sections: [section] }));
  const stanzaKeys = stanzas.map((lines) =>
    lines.length < MIN_STANZA_LINE_COUNT ? "" : splitSearchTerms(lines.join(" ")).join(""),
  );
  if (stanzaKeys.filter(Boolean).length < 2) return null;
  const hasKind = (kind: string): boolean => sections.some((section) => section.kind === kind);
  const chorusKey = hasKind("chorus") ? undefined : findChorusKey(stanzaKeys.filter(Boolean));
  const numbersVerses = !hasKind("verse") && new Set(stanzaKeys).size <= MAX_STANZA_COUNT;
  const verseNumbers = new Map<string, number>();
  const labelledSections = sections.map((section, index) => {
    const key = stanzaKeys[index];
    if (section.kind || !key) return section;
    if (key === chorusKey) return { ...section, ...CHORUS_HEADING };
    if (!numbersVerses) return section;
    if (!verseNumbers.has(key)) verseNumbers.set(key, verseNumbers.size + 1);
    return { ...section, kind: "verse", label: `Verse ${verseNumbers.get(key)}` };
  });
  return labelledSections.some((section, index) => section !== sections[index])
    ? labelledSections
    : null;
}
