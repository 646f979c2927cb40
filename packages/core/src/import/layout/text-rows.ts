import type { PositionedWord } from "./positioned-word";
import { getMedian, getQuantile } from "./statistics";

/** Words that share a baseline, from left to right. Never empty. */
export interface TextRow extends Omit<PositionedWord, "endsWithSpace"> {
  readonly words: readonly PositionedWord[];
}

/** In ems. A raised chord suffix stays below this offset, and a chord row exceeds it. */
const MAX_BASELINE_OFFSET = 0.58;
const MIN_SPACE_WIDTH = 0.13;
/** In ems, in both directions. A superscript stands beside its word, so it overlaps less. */
const MIN_STACKING_DISTANCE = 0.3;
/** Bounds the quadratic search for stacked words. */
const MAX_ROW_WORD_COUNT = 200;

export function createRow(words: readonly PositionedWord[]): TextRow {
  return {
    words,
    text: words.map(({ text }) => text).join(" "),
    left: words[0]!.left,
    right: words[words.length - 1]!.right,
    baseline: getMedian(words.map(({ baseline }) => baseline)),
    fontSize: getQuantile(
      words.map(({ fontSize }) => fontSize),
      0.75,
    ),
  };
}

/** Joins touching parts of a word, such as a chord and its raised suffix. */
function joinWordParts(parts: readonly PositionedWord[]): PositionedWord[] {
  const words: PositionedWord[] = [];
  let previousPart: PositionedWord | undefined;
  for (const part of [...parts].sort((first, second) => first.left - second.left)) {
    const tolerance = MIN_SPACE_WIDTH * part.fontSize;
    // Some programs imitate bold by drawing the text twice.
    if (part.text === previousPart?.text && part.left - previousPart.left < tolerance) continue;
    previousPart = part;
    const word = words[words.length - 1];
    const isAfterIndexMark =
      word && words.length === 1 && /^\d+$/.test(word.text) && word.fontSize < 0.75 * part.fontSize;
    if (isAfterIndexMark) {
      words[0] = part;
    } else if (word && !word.endsWithSpace && part.left - word.right < tolerance) {
      words[words.length - 1] = {
        ...word,
        text: word.text + part.text,
        right: Math.max(word.right, part.right),
        endsWithSpace: part.endsWithSpace,
      };
    } else {
      words.push(part);
    }
  }
  return words;
}

/** Returns whether `word` lies above one of `rowWords`, as a tightly set chord does above its lyric. */
function isStackedAbove(word: PositionedWord, rowWords: readonly PositionedWord[]): boolean {
  const minDistance = MIN_STACKING_DISTANCE * word.fontSize;
  return rowWords
    .slice(0, MAX_ROW_WORD_COUNT)
    .some(
      ({ baseline, left, right }) =>
        baseline - word.baseline > minDistance &&
        Math.min(right, word.right) - Math.max(left, word.left) > minDistance,
    );
}

/** Groups words into rows, from top to bottom. */
export function groupIntoRows(words: readonly PositionedWord[]): TextRow[] {
  const groups: PositionedWord[][] = [];
  let anchor: PositionedWord | undefined;
  // Bottom-up order meets each row's baseline before its superscripts.
  for (const word of [...words].sort((first, second) => second.baseline - first.baseline)) {
    const maxOffset = (MAX_BASELINE_OFFSET * (word.fontSize + (anchor?.fontSize ?? 0))) / 2;
    if (!anchor || anchor.baseline - word.baseline > maxOffset) {
      groups.push([]);
      anchor = word;
    } else if (isStackedAbove(word, groups[groups.length - 1]!)) {
      const rowWords = groups.pop()!;
      groups.push(
        rowWords.filter(({ baseline }) => baseline > word.baseline),
        rowWords.filter(({ baseline }) => baseline === word.baseline),
      );
      anchor = word;
    }
    groups[groups.length - 1]!.push(word);
  }
  return groups.reverse().map((group) => createRow(joinWordParts(group)));
}

/** Splits `row` at every gap wider than `minGapEms`. */
export function splitRow(row: TextRow, minGapEms: number): TextRow[] {
  const groups: PositionedWord[][] = [];
  row.words.forEach((word, index) => {
    const gap = word.left - (row.words[index - 1]?.right ?? -Infinity);
    if (gap > minGapEms * word.fontSize) groups.push([]);
    groups[groups.length - 1]!.push(word);
  });
  return groups.map(createRow);
}
