import { splitSearchTerms } from "../../search/fold-text";

/** A positional inverted index. Every array is a view of the index file, so loading parses nothing. */
export interface VerseIndex {
  /** The verse id (BBCCCVVV) of each verse index. */
  readonly verseIds: Uint32Array;
  /** The number of words before each verse, and the total at the end. */
  readonly verseWordOffsets: Uint32Array;
  /** Per term in sorted order, its start in `termCodeUnits`, and the total at the end. */
  readonly termOffsets: Uint32Array;
  /** Per term, its start in the two posting arrays, and the total at the end. */
  readonly postingOffsets: Uint32Array;
  readonly termCodeUnits: Uint16Array;
  /** Per occurrence of a term, its verse index. */
  readonly postingVerses: Uint16Array;
  /** Per occurrence of a term, its word position in the verse, at most MAX_WORD_POSITION. */
  readonly postingPositions: Uint8Array;
}

export const MAX_WORD_POSITION = 255;

/** The file starts with four Uint32 counts: verses, terms, term code units and postings. */
const HEADER_LENGTH = 4;

/** Thai, Lao, Myanmar, Khmer, kana and Han are written without spaces, so each character is a term. */
export const UNSPACED_SCRIPT_RANGES =
  "\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3040-\\u9FFF";
const UNSPACED_CHARACTER_PATTERN = new RegExp(`[${UNSPACED_SCRIPT_RANGES}]`, "g");

export function splitVerseTerms(text: string): string[] {
  return splitSearchTerms(text.replace(UNSPACED_CHARACTER_PATTERN, " $& "));
}

/** Returns a zeroed index file with its header written. */
export function allocateVerseIndex(
  verseCount: number,
  termCount: number,
  codeUnitCount: number,
  postingCount: number,
): Uint8Array {
  const uint32Count = HEADER_LENGTH + 2 * verseCount + 1 + 2 * (termCount + 1);
  const bytes = new Uint8Array(4 * uint32Count + 2 * codeUnitCount + 3 * postingCount);
  new Uint32Array(bytes.buffer, 0, HEADER_LENGTH).set([
    verseCount,
    termCount,
    codeUnitCount,
    postingCount,
  ]);
  return bytes;
}

export function openVerseIndex(bytes: Uint8Array): VerseIndex {
  const { buffer, byteOffset } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  let offset = byteOffset;
  function takeView<View extends ArrayBufferView>(view: View): View {
    offset += view.byteLength;
    return view;
  }
  const [verseCount = 0, termCount = 0, codeUnitCount = 0, postingCount = 0] = takeView(
    new Uint32Array(buffer, offset, HEADER_LENGTH),
  );
  return {
    verseIds: takeView(new Uint32Array(buffer, offset, verseCount)),
    verseWordOffsets: takeView(new Uint32Array(buffer, offset, verseCount + 1)),
    termOffsets: takeView(new Uint32Array(buffer, offset, termCount + 1)),
    postingOffsets: takeView(new Uint32Array(buffer, offset, termCount + 1)),
    termCodeUnits: takeView(new Uint16Array(buffer, offset, codeUnitCount)),
    postingVerses: takeView(new Uint16Array(buffer, offset, postingCount)),
    postingPositions: takeView(new Uint8Array(buffer, offset, postingCount)),
  };
}

export function getTerm({ termCodeUnits, termOffsets }: VerseIndex, termIndex: number): string {
  let term = "";
  for (let offset = termOffsets[termIndex]!; offset < termOffsets[termIndex + 1]!; offset++)
    term += String.fromCharCode(termCodeUnits[offset]!);
  return term;
}

/** A half-open range of term indexes. The postings of such a range are contiguous. */
export type TermRange = readonly [startIndex: number, endIndex: number];

function isTermBefore(
  { termCodeUnits, termOffsets }: VerseIndex,
  termIndex: number,
  text: string,
): boolean {
  const startOffset = termOffsets[termIndex]!;
  const length = termOffsets[termIndex + 1]! - startOffset;
  for (let offset = 0; offset < length && offset < text.length; offset++) {
    const difference = termCodeUnits[startOffset + offset]! - text.charCodeAt(offset);
    if (difference !== 0) return difference < 0;
  }
  return length < text.length;
}

function findLowerBound(index: VerseIndex, term: string): number {
  let low = 0;
  let high = index.termOffsets.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isTermBefore(index, middle, term)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findTermsWithPrefix(index: VerseIndex, prefix: string): TermRange {
  return [findLowerBound(index, prefix), findLowerBound(index, `${prefix}\uFFFF`)];
}
