import type { Chart, Directive } from "../../chart/chart";
import { getDirectiveValue } from "../../chart/chart-content";
import { convertChordsOverLyrics } from "../../chart/chords-over-lyrics";
import { parseChart } from "../../chart/parse-chart";
import { printDirective } from "../../chart/print-chart";
import { parseSectionHeading } from "../../chart/section-labels";
import { parseChord } from "../../music/chord";
import { parseKey } from "../../music/key";
import { parseTempo, parseTimeSignature } from "../../songs/song-values";
import type { DraftChange } from "../song-draft";
import { joinValues, type SongMetadata, type SourceSection } from "../song-format";
import { replaceRepeatBrackets } from "./repeat-marks";

/** Control characters other than tabs and line ends, soft hyphens, zero-width spaces and byte-order marks. */
const INVISIBLE_CHARACTER_PATTERN = /[\u0000-\u0008\u000E-\u001F\u007F\u00AD\u200B\uFEFF]/g;
/** A chord with one wrong, doubled or missing bracket: "[G}", "(G]", "[[G]", "[G[", "[G word". */
const BROKEN_BRACKET_PATTERN =
  /(?:\[\[?|(?<!\[[^\]]{0,24})[{(])([A-G][\w#/+]{0,10})(?:\]\]?|[})[](?![^[\n]{0,40}\])|(?= |$)(?![^[\n]{0,40}\]))/gm;
const UNKNOWN_AUTHOR_PATTERN = /^(?:author unknown|unknown(?: author| artist)?)$/i;

function normalizeCharacters(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(/[\v\f]/g, "\n")
    .replace(/[ﬀ-ﬆ]|[A-Za-z][\u0300-\u036F]+/g, (letters) => letters.normalize("NFKC"));
}

function normalizeValue(text: string): string {
  return normalizeCharacters(text).replace(/\s+/g, " ").trim();
}

/** Slides of one section repeat its label. */
function mergeSlides(sections: readonly SourceSection[]): SourceSection[] {
  const mergedSections: { label: string; text: string }[] = [];
  for (const { label, text } of sections) {
    const previous = mergedSections[mergedSections.length - 1];
    if (label && previous?.label === label) previous.text += `\n${text.trimEnd()}`;
    else mergedSections.push({ label, text: text.trimEnd() });
  }
  return mergedSections;
}

/** Returns the ChordPro text of `sections`, with chord rows merged into their lyrics. */
export function printSourceSections(sections: readonly SourceSection[]): string {
  return mergeSlides(sections)
    .map((section) => {
      const label = normalizeValue(section.label);
      const text = convertChordsOverLyrics(
        replaceRepeatBrackets(normalizeCharacters(section.text)),
      );
      if (!label || parseSectionHeading(text.trimStart().split("\n", 1)[0]!)) return text;
      const kind = parseSectionHeading(label)?.kind ?? "part";
      return `${printDirective({ name: `start_of_${kind}`, value: label })}\n${text}\n{end_of_${kind}}`;
    })
    .join("\n\n");
}

/** Repairs the brackets of chords, and appends each repair to `changes`. */
export function repairBrackets(text: string, changes: DraftChange[]): string {
  return text.replace(BROKEN_BRACKET_PATTERN, (before, chord: string) => {
    const after = `[${chord}]`;
    if (before === after || !/[[\]]/.test(before) || !parseChord(chord)) return before;
    changes.push({ reason: "bracket", before, after });
    return after;
  });
}

/** Programs divide authors with bars, slashes or semicolons, and some write "Surname, First". */
function normalizeCredits(credits: string): string {
  if (UNKNOWN_AUTHOR_PATTERN.test(credits)) return "";
  const names = credits.split(/[|;]| \/ /);
  return joinValues(names, names.some((name) => name.includes(",")) ? "; " : ", ");
}

/** Drops the placeholders that programs store for "none", such as capo -1 and tempo 0. */
function normalizeMetadataValue(name: string, value: string): string {
  switch (name) {
    case "artist":
      return normalizeCredits(value);
    case "key":
      return parseKey(value) ? value : "";
    case "tempo":
      return parseTempo(value) ? value : "";
    case "time":
      return parseTimeSignature(value) ?? "";
    case "capo":
      return /^(?:[1-9]|1[01])$/.test(value) ? value : "";
    case "ccli":
      return /[1-9]\d*/.exec(value)?.[0] ?? "";
    default:
      return value;
  }
}

/** Parses `text` and adds `metadata` as directives. A directive in `text` wins. */
export function createSourceChart(metadata: SongMetadata, text: string): Chart {
  const chart = parseChart(text);
  const addedDirectives = Object.entries(metadata)
    .map(([name, value = ""]): Directive => ({
      name,
      value: normalizeMetadataValue(name, normalizeValue(value)),
    }))
    .filter(({ name, value }) => value && !getDirectiveValue(chart, name));
  return { ...chart, directives: [...addedDirectives, ...chart.directives] };
}
