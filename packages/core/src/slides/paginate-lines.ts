import { findClusterStart } from "../text/devanagari";

/** A line and its second-language text. Either may be empty. */
export interface LinePair {
  readonly primary: string;
  readonly secondary: string;
}

/** What fits a screen of SLIDE_METRICS, with a row to spare for wide letters. */
const MAX_ROW_LENGTH = 35;
export const MAX_ROW_COUNT = 6;

/** Nepali writes a space before a danda, which still belongs to the word that it follows. */
const WORD_PATTERN = /\S+(?: [।॥]\S*)?/g;
const CLAUSE_END_PATTERN = /[,;:.!?।॥][”’"')]*$/;
/** A split moves by up to this fraction of a part to fall at the end of a clause. */
const MAX_SHIFT_FRACTION = 0.4;

function splitWords(text: string): string[] {
  const words: string[] = [];
  for (let word of text.match(WORD_PATTERN) ?? []) {
    while (word.length > MAX_ROW_LENGTH) {
      const endIndex = findClusterStart(word, MAX_ROW_LENGTH) || MAX_ROW_LENGTH;
      words.push(word.slice(0, endIndex));
      word = word.slice(endIndex);
    }
    words.push(word);
  }
  return words;
}

/** Returns the number of rows that `text` wraps to. */
export function countRows(text: string): number {
  let rowCount = 0;
  let rowLength = MAX_ROW_LENGTH;
  for (const { length } of splitWords(text)) {
    rowLength += length + 1;
    if (rowLength <= MAX_ROW_LENGTH) continue;
    rowCount++;
    rowLength = length;
  }
  return rowCount;
}

function countPairRows({ primary, secondary }: LinePair): number {
  return countRows(primary) + countRows(secondary);
}

/** Splits `text` into `partCount` parts of similar length, at clause ends where one is near. */
function splitEvenly(text: string, partCount: number): string[] {
  const words = splitWords(text);
  let totalLength = 0;
  const endOffsets = words.map((word) => (totalLength += word.length + 1));
  const maxShift = (totalLength / partCount) * MAX_SHIFT_FRACTION;
  let startIndex = 0;
  return Array.from({ length: partCount }, (_, partIndex) => {
    if (partIndex === partCount - 1) return words.slice(startIndex).join(" ");
    const targetOffset = (totalLength * (partIndex + 1)) / partCount;
    let best = { endIndex: startIndex, cost: Infinity };
    for (let index = startIndex; index < words.length; index++) {
      const distance = endOffsets[index]! - targetOffset;
      if (distance > maxShift + MAX_ROW_LENGTH) break;
      const cost = Math.abs(distance) - (CLAUSE_END_PATTERN.test(words[index]!) ? maxShift : 0);
      if (cost < best.cost) best = { endIndex: index + 1, cost };
    }
    const part = words.slice(startIndex, best.endIndex).join(" ");
    startIndex = best.endIndex;
    return part;
  });
}

function splitLongPair(pair: LinePair): LinePair[] {
  let partCount = Math.ceil(countPairRows(pair) / MAX_ROW_COUNT);
  let parts = [pair];
  while (parts.some((part) => countPairRows(part) > MAX_ROW_COUNT)) {
    const secondaryParts = splitEvenly(pair.secondary, partCount);
    parts = splitEvenly(pair.primary, partCount).map((primary, index) => ({
      primary,
      secondary: secondaryParts[index]!,
    }));
    partCount = Math.ceil(partCount * 1.1);
  }
  return parts.filter((part) => countPairRows(part) > 0);
}

function packPages(pairs: readonly LinePair[], maxPairCount: number): LinePair[][] {
  const pages: LinePair[][] = [];
  let rowCount = 0;
  for (const pair of pairs) {
    const page = pages[pages.length - 1];
    const pairRowCount = countPairRows(pair);
    rowCount += pairRowCount;
    if (page && page.length < maxPairCount && rowCount <= MAX_ROW_COUNT) {
      page.push(pair);
    } else {
      pages.push([pair]);
      rowCount = pairRowCount;
    }
  }
  return pages;
}

/** Groups lines into pages that fit at full size. Four lines split two and two, not three and one. */
export function paginateLines(pairs: readonly LinePair[]): LinePair[][] {
  const fittingPairs = pairs.flatMap(splitLongPair);
  const minPageCount = packPages(fittingPairs, Infinity).length;
  return packPages(fittingPairs, Math.ceil(fittingPairs.length / minPageCount));
}
