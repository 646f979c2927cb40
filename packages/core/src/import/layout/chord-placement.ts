import { insertChords, parseChordLine, type PositionedChord } from "../../chart/chord-line";
import { repairChord, repairChordRow } from "../cleanup/scan-errors";
import { estimateCharacterPositions, type PositionedWord } from "./positioned-word";
import { findMaxBy, getSum } from "./statistics";
import type { TextRow } from "./text-rows";

/** Latin text without a vowel, which cannot be a syllable. */
const NO_SYLLABLE_PATTERN = /^[b-df-hj-np-tv-xz'"‘’“”(),.;:!?-]*$/i;

/** In ems. A chord this far before a word still belongs to it. */
const MAX_CHORD_LEAD = 0.55;

/** Returns the chords and marks of a chord row, or null for any other row. */
export function getRowChords(
  row: TextRow,
  isRecognized: boolean,
): readonly PositionedWord[] | null {
  const tokens = parseChordLine(row.text);
  if (tokens) {
    // A remark such as "(last time)" is one token that spans several words.
    return tokens.map(({ text, column }) => ({
      ...row.words[row.text.slice(0, column).split(" ").length - 1]!,
      text,
    }));
  }
  if (!isRecognized) return null;
  const texts = row.words.map(({ text }) => text);
  const legibleTexts = texts.filter((text) => repairChord(text) !== null);
  // One illegible chord among several must not turn its row into a lyric.
  return repairChordRow(legibleTexts.length >= 0.75 * texts.length ? legibleTexts : texts)
    ? row.words
    : null;
}

/** Returns the index in `word.text` of the syllable that lies under the coordinate `x`. */
function findSyllableIndex(word: PositionedWord, x: number): number {
  const positions = estimateCharacterPositions(word).slice(0, -1);
  let index = positions.indexOf(findMaxBy(positions, (position) => -Math.abs(position - x))!);
  while (index > 0 && NO_SYLLABLE_PATTERN.test(word.text.slice(index))) index--;
  return NO_SYLLABLE_PATTERN.test(word.text.slice(0, index)) ? 0 : index;
}

function printChordRow(chords: readonly PositionedChord[]): string {
  return chords.reduce((line, { text, column }) => `${line.padEnd(column)}${text} `, "").trimEnd();
}

/** Returns a ChordPro line with each of `chords` on the syllable of `lyricWords` below it. */
export function placeChords(
  chords: readonly PositionedWord[],
  lyricWords: readonly PositionedWord[],
): string {
  const words = [...lyricWords];
  const positionedChords = chords.map((chord) => {
    const { text, left, fontSize } = chord;
    const wordIndex = words.filter(
      ({ text: wordText, left: wordLeft, right }) =>
        wordText === "" || Math.max(right - 0.2 * fontSize, (wordLeft + right) / 2) < left,
    ).length;
    const word = words[wordIndex];
    const wordColumn = getSum(
      words.slice(0, wordIndex).map((earlierWord) => earlierWord.text.length + 1),
    );
    if (word && word.left - left <= MAX_CHORD_LEAD * fontSize)
      return { text, column: wordColumn + findSyllableIndex(word, left) };
    // A chord over a gap is played between the words, so it gets an empty word of its own.
    words.splice(wordIndex, 0, { ...chord, text: "" });
    return { text, column: wordColumn };
  });
  const lyric = words.map(({ text }) => text).join(" ");
  // Brackets are letters in the Preeti font, so such a lyric keeps its chords on a separate row.
  return /[[\]]/.test(lyric)
    ? `${printChordRow(positionedChords)}\n${lyric}`
    : insertChords(lyric, positionedChords);
}
