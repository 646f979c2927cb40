import { extractChords, splitChordText } from "../../music/chord-text";
import { memoizeByText } from "../../text/memoize";
import type { DraftChange } from "../song-draft";

/** Characters that text recognition returns in place of a note letter. */
// oxfmt-ignore
const NOTE_CONFUSIONS = new Map(Object.entries({
  "8": "B", "ß": "B", "6": "G", "0": "D", O: "D", "4": "A", "£": "E", "€": "C", "¢": "C", "©": "C",
  c: "C",
}));

/** Applied in order to the text after the root letter. */
const SUFFIX_REPAIRS: readonly (readonly [RegExp, string])[] = [
  [/^(?:[¥£%H]|tt|ff|[it]#|#[it#])/, "#"],
  [/rn|nn|rr|in(?=$|[7/])(?<!min)/, "m"],
  [/ma[i1l|\]](?=\d)/, "maj"],
  [/[s5$][uv][s5$]/i, "sus"],
  [/sus[Ad]$|susd4|sus4d/, "sus4"],
  [/sus[Zz]/, "sus2"],
  [/a(?:cl|d)(?:cl|d)[gq9S]/, "add9"],
  [/d[l1]?m/, "dim"],
  [/[T?]$/, "7"],
  [/[Zz]$/, "2"],
];

/** Chords that charts really use. `parseChord` also accepts rare ones that hide scan errors. */
const COMMON_CHORD_PATTERN =
  /^[A-G][#b]?(?:m|maj|M|dim|aug)?(?:[24-79]|1[13])?(?:sus[24]?|add[249]|[#b][59])?(?:\/[A-G][#b]?)?$/;
const MAX_TOKEN_LENGTH = 16;

function repairNoteAndSuffix(text: string): string {
  // Recognition often reports both cases of a letter whose cases look alike: "Cc".
  const symbol = text.replace(/^([A-G])\1(?!dd|ug|im)/i, (pair, letter: string) =>
    pair.toUpperCase() === "BB" ? "Bb" : letter.toUpperCase(),
  );
  const root = NOTE_CONFUSIONS.get(symbol.charAt(0)) ?? symbol.charAt(0);
  return (
    root +
    SUFFIX_REPAIRS.reduce(
      (suffix, [pattern, replacement]) => suffix.replace(pattern, replacement),
      symbol.slice(1),
    )
  );
}

/** Returns the chord or mark that a scanned `token` stands for, such as Em for "Ern", or null. */
export const repairChord = memoizeByText((token): string | null => {
  if (COMMON_CHORD_PATTERN.test(token)) return token;
  if (token.length <= MAX_TOKEN_LENGTH) {
    const repairedToken = token
      .replace(/^[‘’“”'"`_]+|[‘’“”'"`_,;]+$/g, "")
      .replace(/(?<=.)[Il1|\\](?=[A-G][#b]?$)/, "/")
      .split("/")
      .map(repairNoteAndSuffix)
      .join("/");
    if (COMMON_CHORD_PATTERN.test(repairedToken)) return repairedToken;
  }
  return splitChordText(token) !== null && !/^[a-g]/.test(token) ? token : null;
});

/** Returns the repaired `tokens` of a scanned chord row, or null when the row is not chords. */
export function repairChordRow(tokens: readonly string[]): string[] | null {
  const repairedTokens = tokens.map(repairChord);
  const chordTokens = tokens.filter(
    (_, index) => extractChords(repairedTokens[index] ?? "").length > 0,
  );
  // A lone digit is a page or verse number, and a lone "O" is a word.
  if (chordTokens.every((token) => /^[\dO©/]+$/.test(token))) return null;
  const unknownTokens = tokens.filter((_, index) => repairedTokens[index] === null);
  const isChordRow =
    unknownTokens.length * 2 <= chordTokens.length &&
    unknownTokens.every((token) => token.length <= 4 && !/[a-z]{3}|:$/i.test(token));
  return isChordRow ? tokens.map((token, index) => repairedTokens[index] ?? token) : null;
}

/** Repairs digits and bars that stand for letters in a Latin word: "L0rd", "wi11", "|". */
function repairWord(word: string): string {
  if (/^\|$|^[|l1]['’](?:m|ll|ve|d)$/.test(word)) return `I${word.slice(1)}`;
  if (/^\W?\d+(?:st|nd|rd|th|x)|^x\d|[2-46-9/@]|^(?:verse|chorus|bridge|capo)/i.test(word))
    return word;
  return word
    .replace(/(?<=[A-Za-z])0+(?=[a-z])|^0(?=[a-z]+$)/g, (zeros) => "o".repeat(zeros.length))
    .replace(/(?<=[A-Za-z])[1|]+(?=[a-z])|(?<=[a-z])[1|l][1|]/g, (bars) => "l".repeat(bars.length))
    .replace(/(?<=[a-z])5(?=[a-z])/g, "s");
}

/** Repairs the chords and words of one recognised line, and appends each repair to `changes`. */
export function repairScannedLine(line: string, changes: DraftChange[]): string {
  function recordRepair(before: string, after: string): string {
    if (before !== after) changes.push({ reason: "scan-error", before, after });
    return after;
  }

  const chordRow = line.includes("[") ? null : repairChordRow(line.match(/\S+/g) ?? []);
  if (chordRow) {
    let tokenIndex = 0;
    // Padding keeps the later chords in their columns.
    return line.replace(/\S+/g, (token) =>
      recordRepair(token, chordRow[tokenIndex++]!).padEnd(token.length),
    );
  }
  const isEnglishLyric =
    /(?:^| )[a-z]{2,}/.test(line) && !/©|\b(?:key|tempo|ccli|by)\b/i.test(line);
  return line.replace(/\[([^[\]]+)\]|[^\s[]+/g, (token, chord?: string) => {
    if (chord) return `[${recordRepair(chord, repairChord(chord) ?? chord)}]`;
    return isEnglishLyric ? recordRepair(token, repairWord(token)) : token;
  });
}
