import * as Interval from "@tonaljs/interval";
import { memoizeByText } from "../text/memoize";
import type { Chord } from "./chord";
import { transposeNote } from "./note";

type TriadQuality = "major" | "minor" | "diminished" | "augmented";

export function getTriadQuality(suffix: string): TriadQuality {
  if (/^(dim|[°ºøo])/i.test(suffix) || /^(m|min|-)7\(?[b-]5/.test(suffix)) return "diminished";
  if (/^(m(?!a(?!dd))|Min|MIN|-)/.test(suffix)) return "minor";
  if (/aug|^\+|\+$/i.test(suffix)) return "augmented";
  return "major";
}

const TRIAD_INTERVALS: Record<TriadQuality, readonly [string, string]> = {
  major: ["3M", "5P"],
  minor: ["3m", "5P"],
  diminished: ["3m", "5d"],
  augmented: ["3M", "5A"],
};

/** Tonal interval names by written chord degree. */
// oxfmt-ignore
const DEGREE_INTERVALS: Record<string, string> = {
  "2": "2M", "4": "4P", "6": "6M", "9": "9M", "11": "11P", "13": "13M",
  b2: "2m", b5: "5d", b6: "6m", b9: "9m", b13: "13m",
  "#4": "4A", "#5": "5A", "#9": "9A", "#11": "11A",
};

function getSeventhInterval(suffix: string): string | null {
  if (/(maj|ma|MAJ|Maj|M)(7|9|11|13)|[Δ△^]/.test(suffix)) return "7M";
  if (/^(dim|[°ºo])7/i.test(suffix)) return "7d";
  return /7|ø|^(m|min|mi|-|aug|\+)?(9|11|13)/.test(suffix) ? "7m" : null;
}

/**
 * Returns the tonal interval names of a chord suffix, ascending. Tonal's chord dictionary is not
 * used because it lacks common worship spellings such as `2(no3)`, `(4)` and `m7add11`.
 */
export const getChordIntervals = memoizeByText((suffix): readonly string[] => {
  const [third, fifth] = TRIAD_INTERVALS[getTriadQuality(suffix)];
  const intervals = new Map([
    [1, "1P"],
    [3, third],
    [5, fifth],
  ]);
  const seventh = getSeventhInterval(suffix);
  if (seventh) intervals.set(7, seventh);
  if (seventh && /^\D*(11|13)/.test(suffix)) intervals.set(9, "9M");

  // A leading "-" or "+" names the triad; anywhere else it alters the next degree.
  const extensions = suffix
    .toLowerCase()
    .replace(/^[-+]/, "")
    .replace(/-/g, "b")
    .replace(/\+/g, "#");
  for (const [degreeText, degreeNumber] of extensions.matchAll(/[b#]?(11|13|\d)/g)) {
    const interval = DEGREE_INTERVALS[degreeText];
    if (interval) intervals.set(Number(degreeNumber), interval);
  }
  if (/sus(?![249])/.test(extensions)) intervals.set(4, "4P");
  if (/sus|(no|omit)3|^[45]/.test(extensions)) intervals.delete(3);
  if (/(no|omit)5/.test(extensions)) intervals.delete(5);
  return [...intervals].sort(([left], [right]) => left - right).map(([, interval]) => interval);
});

/** Returns the chord's note names from the root up, without its slash bass. */
export function getChordNotes(chord: Chord): string[] {
  return getChordIntervals(chord.suffix).map((interval) => transposeNote(chord.root, interval));
}

/** Returns each chord tone's distance above the root. `getChordSemitones("m7")` is 0, 3, 7, 10. */
export function getChordSemitones(suffix: string): number[] {
  return getChordIntervals(suffix).map((interval) => Interval.semitones(interval));
}
