import { isSameChapter } from "./books";
import { createReference, decodeVerseId, getVerseIdRange, type Reference } from "./reference";

function createRange(startId: number, endId: number): Reference {
  const { book, chapter, verse } = decodeVerseId(startId);
  return createReference(book, chapter, verse, decodeVerseId(endId).verse);
}

/** Returns the smallest range that holds `selection` and `verses`, within the chapter of `verses`. */
export function extendSelection(selection: Reference | null, verses: Reference): Reference {
  if (
    !selection?.verse ||
    !isSameChapter(selection, verses) ||
    selection.endChapter !== verses.chapter
  )
    return verses;
  const verseIds = [...getVerseIdRange(selection), ...getVerseIdRange(verses)];
  return createRange(Math.min(...verseIds), Math.max(...verseIds));
}

/** Applies a tap on `verses`: outside the selection it extends it, and inside it shortens it. */
export function toggleSelection(selection: Reference | null, verses: Reference): Reference | null {
  if (!selection?.verse || selection.endChapter !== selection.chapter) return verses;
  const [startId, endId] = getVerseIdRange(selection);
  const [tappedStartId, tappedEndId] = getVerseIdRange(verses);
  if (tappedEndId < startId || tappedStartId > endId) return extendSelection(selection, verses);
  if (tappedStartId <= startId)
    return tappedEndId >= endId ? null : createRange(tappedEndId + 1, endId);
  return createRange(startId, tappedEndId >= endId ? tappedStartId - 1 : tappedEndId);
}
