import type { Chart } from "../../chart/chart";
import { getChartChords, getLyricLines } from "../../chart/chart-content";
import { parseChart } from "../../chart/parse-chart";
import { parseSectionHeading } from "../../chart/section-labels";
import { type Chord, parseChord } from "../../music/chord";
import { getTriadQuality } from "../../music/chord-notes";
import { extractChords, splitChordText } from "../../music/chord-text";
import { convertToMode, type MusicalKey } from "../../music/key";
import { getPitchClass, wrapPitchClass } from "../../music/note";
import { splitSearchTerms } from "../../search/fold-text";
import type { SongFields } from "../../songs/song";
import { containsReading } from "../sheet/service-notes";
import type { DraftWarning } from "../song-draft";

/** Semitones above a major key's tonic at which its major and minor triads stand. */
const MAJOR_TRIAD_DEGREES = [0, 5, 7];
const MINOR_TRIAD_DEGREES = [2, 4, 9];
/** How much more of a chart another key must explain before the stated key is doubted. */
const MIN_KEY_FIT_GAP = 0.25;

const MAX_LYRIC_LINE_COUNT = 300;
const PROSE_LINE_LENGTH = 68;
const PARAGRAPH_LENGTH = 140;
const MIN_LETTER_RATIO = 0.75;
/** A replacement character, a private-use glyph, or UTF-8 that was read as Windows-1252. */
const GARBLED_TEXT_PATTERN = /[\uFFFD\uE000-\uF8FF]|à¤|â€|[ÂÃ][\u00A0-¿]|\?{3} \?{3}/;
/** A clock time, date, telephone number, address, price, list item or the vocabulary of a memo. */
const MEMO_LINE_PATTERN =
  /\d ?[ap]m\b|\bat \d|\d[/.-]\d\d?[/.-]\d\d|\d{3}[ -]?\d{4}|\w@\w|[$£€₹] ?\d|^[-•☐] |\b(?:(?:mon|tues|wednes|thurs|satur)day|rehearsal|practice|agenda|rota|e-?mail|regards|reminder|remember to|to-?do|shopping)\b/i;
const MAX_MEMO_LINE_COUNT = 12;
/** A bracket without spaces that starts like a chord and is not a word: "[Camj7]", "[Bbs]". */
const CHORD_LIKE_PATTERN =
  /\[(\(?[A-H](?:[a-z]|b[a-z]{1,2}|[^\s[\]]{0,24}[\d#/][^\s[\]]{0,24}))\]/g;

/** A capitalised word, perhaps after a Nashville number, that ends in a space or in rhythm dots. */
const STRAY_CHORD_PATTERN = /(?:^| )[1-7]?([A-G][a-z\d#]*(?:\/[A-G][#b]?)?(?:\.\.|(?= |$)))/g;
/** Chord names that are also words: "A", "Am", "Go", Portuguese "E" and German "Es". */
const CHORD_HOMOGRAPH_PATTERN = /^(?:A[mbs]?|Es?|[A-G](?:[ie]s|o))\.*$/;
/** A tempo, or a heading after other words, which is left when a page's columns are read across. */
const LAYOUT_RESIDUE_PATTERN = /\d BPM\b|[a-z,.'’] (?:Verse|Chorus|Bridge) \d:$/;

/** Returns the share of `chords` that are triads of `key`. */
export function measureKeyFit(chords: readonly Chord[], key: MusicalKey): number {
  const tonic = getPitchClass(convertToMode(key, false).tonic);
  const fittingChords = chords.filter(({ root, suffix }) => {
    const degrees = getTriadQuality(suffix) === "minor" ? MINOR_TRIAD_DEGREES : MAJOR_TRIAD_DEGREES;
    return degrees.includes(wrapPitchClass(getPitchClass(root) - tonic));
  });
  return fittingChords.length / chords.length;
}

export function isKeyMismatch(
  chords: readonly Chord[],
  statedKey: MusicalKey,
  detectedKey: MusicalKey,
): boolean {
  return measureKeyFit(chords, detectedKey) - measureKeyFit(chords, statedKey) > MIN_KEY_FIT_GAP;
}

/** Returns whether `chart` seems to hold several songs: it is very long, or has different first verses. */
export function isSongCollection(chart: Chart, lyricLines: readonly string[]): boolean {
  const openings = chart.sections
    .filter(({ label }) => /^verse 1$/i.test(label))
    .map((section) => splitSearchTerms(getLyricLines({ sections: [section] })[0] ?? "").join());
  return lyricLines.length > MAX_LYRIC_LINE_COUNT || new Set(openings.filter(Boolean)).size > 1;
}

/** Returns whether unlabelled `lyricLines` without chords read like prose, a memo, a table or program text. */
export function isUnlikelySong(lyricLines: readonly string[]): boolean {
  const text = lyricLines.join("").replaceAll(" ", "");
  const letterCount = text.replace(/[!-@[-`{-~]/g, "").length;
  const unusualLines = lyricLines.filter(
    (line) => line.length > PROSE_LINE_LENGTH || /[=_{}<>\\]|\w[,;]\w.*\w[,;]\w/.test(line),
  );
  const isMemo =
    lyricLines.length <= MAX_MEMO_LINE_COUNT &&
    lyricLines.some((line) => MEMO_LINE_PATTERN.test(line));
  const proseLength = lyricLines.filter((line) => line.length > PARAGRAPH_LENGTH).join("").length;
  return (
    isMemo ||
    letterCount < MIN_LETTER_RATIO * text.length ||
    unusualLines.length * 2 > lyricLines.length ||
    proseLength * 2 > text.length
  );
}

/** Returns whether `lyricLines` hold a Bible reading or parts of the page's layout. */
export function hasUnsungText(lyricLines: readonly string[]): boolean {
  return (
    containsReading(lyricLines) || lyricLines.some((line) => LAYOUT_RESIDUE_PATTERN.test(line))
  );
}

/** Returns whether a chord stands among the words of `lyric`. A Portuguese line may start with "Em". */
function hasStrayChord(lyric: string): boolean {
  return [...lyric.replace(/^Em /, "").matchAll(STRAY_CHORD_PATTERN)].some(
    ([, word = ""]) => !CHORD_HOMOGRAPH_PATTERN.test(word) && extractChords(word).length > 0,
  );
}

/** Returns whether at least half the words of `lyric` are chords, as in a chord row full of cues. */
function isUnreadChordRow(lyric: string): boolean {
  const words = lyric.trim().split(/[ |]+/);
  const chordCount = words.filter(
    (word) => /^[A-G](?![a-z]*s$)/.test(word) && parseChord(word),
  ).length;
  return chordCount > 1 && chordCount * 2 >= words.length;
}

/** Returns the index in `body` of a chord that would not transpose, or -1. */
function findUnknownChordIndex(chart: Chart, body: string): number {
  const bracket = [...body.matchAll(CHORD_LIKE_PATTERN)].find(
    ([, text = ""]) => !splitChordText(text) && !parseSectionHeading(text),
  );
  if (bracket) return bracket.index;
  const row = chart.sections
    .flatMap(({ lines }) => lines)
    .flatMap((line) => (line.type === "lyric" && line.segments.length === 1 ? line.segments : []))
    .find(({ lyric }) => isUnreadChordRow(lyric));
  if (row) return body.indexOf(row.lyric.trim());
  if (!getLyricLines(chart).some(hasStrayChord) || getChartChords(chart).length === 0) return -1;
  const strayLine = body
    .split("\n")
    .find((line) => !/^[#{]/.test(line) && hasStrayChord(line.replace(/\[[^[\]]*\]/g, "")));
  return strayLine ? body.indexOf(strayLine) : -1;
}

function getLineNumber(text: string, index: number): number {
  return text.slice(0, index).split("\n").length;
}

/** Returns the syntax and encoding warnings of the fields that were made from `chart`. */
export function listTextWarnings(chart: Chart, { title, body }: SongFields): DraftWarning[] {
  const warnings: DraftWarning[] = chart.warnings.length > 0 ? [...parseChart(body).warnings] : [];
  const garbledIndex = body.search(GARBLED_TEXT_PATTERN);
  if (garbledIndex >= 0)
    warnings.push({
      code: "garbled-text",
      lineNumber: getLineNumber(body, garbledIndex),
    });
  else if (GARBLED_TEXT_PATTERN.test(title)) warnings.push({ code: "garbled-text", lineNumber: 0 });
  const unknownChordIndex = findUnknownChordIndex(chart, body);
  if (unknownChordIndex >= 0)
    warnings.push({ code: "unknown-chord", lineNumber: getLineNumber(body, unknownChordIndex) });
  return warnings;
}
