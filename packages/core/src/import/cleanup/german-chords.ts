import type { Chart } from "../../chart/chart";
import { getChartChords } from "../../chart/chart-content";
import { splitChordText } from "../../music/chord-text";
import { detectKey } from "../../music/detect-key";
import { convertToMode } from "../../music/key";
import { getPitchClass, wrapPitchClass } from "../../music/note";
import { MAJOR_SCALE_SEMITONES } from "../../music/respell";
import type { DraftChange } from "../song-draft";
import { measureKeyFit } from "./check-song";

// parseChord reads H, Fis and Es anywhere. B for B flat and "a" for A minor also have an English
// meaning, so they are decided here for a whole chart.

const GERMAN_NOTE_PATTERN = /\b(?:[Hh](?![a-z]{3})|[ACDFGacdfg]is|[DG]es|[AE]s(?!us))/;
const BARE_B_PATTERN = /B(?![#b♯♭]|[a-z]{4})/g;
const LOWER_CASE_ROOT_PATTERN = /^(\(?)([a-h])(is|[#b]|)(?=$|[\d/)])/;
/** Chords beside which B natural is usual. */
const SHARP_KEY_PATTERN = /[#♯]|\bE|Bm|Bdim|\/B/;

function listChordTexts(chart: Chart): string[] {
  const texts = chart.sections
    .flatMap(({ lines }) => lines)
    .flatMap((line) => (line.type === "lyric" ? line.segments.map(({ chord }) => chord) : []));
  return [...new Set(texts)].filter((text) => text && splitChordText(text));
}

function replaceChordTexts(chart: Chart, convertText: (text: string) => string): Chart {
  const sections = chart.sections.map((section) => ({
    ...section,
    lines: section.lines.map((line) => {
      if (line.type !== "lyric") return line;
      const segments = line.segments.map(({ chord, lyric }) => ({
        chord: splitChordText(chord) ? convertText(chord) : chord,
        lyric,
      }));
      return { ...line, segments };
    }),
  }));
  const directives = chart.directives.map(({ name, value }) => ({
    name,
    value: name === "key" ? convertText(value) : value,
  }));
  return { ...chart, directives, sections };
}

function convertLowerCaseToMinor(text: string): string {
  return text.replace(
    LOWER_CASE_ROOT_PATTERN,
    (_, prefix: string, letter: string, accidental: string) =>
      `${prefix}${letter.toUpperCase()}${accidental}m`,
  );
}

function convertBToFlat(text: string): string {
  return text.replace(BARE_B_PATTERN, "Bb");
}

/** Returns how well the chords and bass notes of `chart` fit its likeliest key. */
function measureChartFit(chart: Chart): number {
  const chords = getChartChords(chart);
  const key = detectKey(chords);
  if (!key) return 0;
  const tonic = getPitchClass(convertToMode(key, false).tonic);
  const chromaticBassCount = chords.filter(
    ({ bass }) =>
      bass && !MAJOR_SCALE_SEMITONES.includes(wrapPitchClass(getPitchClass(bass) - tonic)),
  ).length;
  return measureKeyFit(chords, key) - chromaticBassCount / chords.length;
}

/** Rewrites German chord names where that reading fits a key better. Appends each to `changes`. */
export function convertGermanChords(sourceChart: Chart, changes: DraftChange[]): Chart {
  let chart = sourceChart;
  const allChords = listChordTexts(chart).join(" ");

  function applyConversion(convertText: (text: string) => string): void {
    const texts = listChordTexts(chart).filter((text) => convertText(text) !== text);
    if (texts.length === 0) return;
    const convertedChart = replaceChordTexts(chart, convertText);
    if (measureChartFit(convertedChart) <= measureChartFit(chart)) return;
    chart = convertedChart;
    for (const before of texts)
      changes.push({ reason: "chord-name", before, after: convertText(before) });
  }

  if (/[A-H]/.test(allChords) && /\b[a-h]/.test(allChords) && !/m(?!aj)/.test(allChords))
    applyConversion(convertLowerCaseToMinor);
  const isFlatKey = allChords.includes("F") && !SHARP_KEY_PATTERN.test(allChords);
  if ((GERMAN_NOTE_PATTERN.test(allChords) || isFlatKey) && !/B[b♭]/.test(allChords))
    applyConversion(convertBToFlat);
  return chart;
}
