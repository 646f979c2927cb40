import type { Verse } from "../bible";
import type { ChapterLocation } from "../books";
import { encodeVerseId } from "../reference";
import {
  allocateVerseIndex,
  MAX_WORD_POSITION,
  openVerseIndex,
  splitVerseTerms,
} from "./verse-index";

interface VerseIndexBuilder {
  /** Chapters must be added in canonical order. */
  addChapter(location: ChapterLocation, verses: readonly Verse[]): void;
  serialize(): Uint8Array;
}

/** A posting stores its verse index in 16 bits. */
const MAX_VERSE_COUNT = 65_536;

export function createVerseIndexBuilder(): VerseIndexBuilder {
  const verseIds: number[] = [];
  const verseWordOffsets = [0];
  /** Each posting is `verseIndex << 8 | position`. */
  const postingsByTerm = new Map<string, number[]>();
  let wordCount = 0;

  function addVerse(verseId: number, text: string): void {
    if (verseIds.length === MAX_VERSE_COUNT)
      throw new RangeError(`An index holds at most ${MAX_VERSE_COUNT} verses`);
    const terms = splitVerseTerms(text);
    terms.forEach((term, position) => {
      const posting = (verseIds.length << 8) | Math.min(position, MAX_WORD_POSITION);
      const postings = postingsByTerm.get(term);
      if (postings) postings.push(posting);
      else postingsByTerm.set(term, [posting]);
    });
    wordCount += terms.length;
    verseIds.push(verseId);
    verseWordOffsets.push(wordCount);
  }

  function serialize(): Uint8Array {
    const terms = [...postingsByTerm.keys()].sort();
    const bytes = allocateVerseIndex(
      verseIds.length,
      terms.length,
      terms.join("").length,
      wordCount,
    );
    const index = openVerseIndex(bytes);
    index.verseIds.set(verseIds);
    index.verseWordOffsets.set(verseWordOffsets);
    let codeUnitOffset = 0;
    let postingOffset = 0;
    terms.forEach((term, termIndex) => {
      for (let offset = 0; offset < term.length; offset++)
        index.termCodeUnits[codeUnitOffset++] = term.charCodeAt(offset);
      for (const posting of postingsByTerm.get(term)!) {
        index.postingVerses[postingOffset] = posting >> 8;
        index.postingPositions[postingOffset++] = posting & 0xff;
      }
      index.termOffsets[termIndex + 1] = codeUnitOffset;
      index.postingOffsets[termIndex + 1] = postingOffset;
    });
    return bytes;
  }

  return {
    addChapter: ({ book, chapter }, verses) =>
      verses.forEach(({ verse, text }) => addVerse(encodeVerseId({ book, chapter, verse }), text)),
    serialize,
  };
}
