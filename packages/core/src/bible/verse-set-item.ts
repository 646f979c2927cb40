import { createSetItemFields, type SetItemFields } from "../sets/setlist";
import { getBook } from "./books";
import { encodeReference, formatReference, type Reference } from "./reference";

const SECONDS_PER_VERSE = 10;
const MIN_DURATION_SEC = 30;

function countVerses({ book, chapter, verse, endChapter, endVerse }: Reference): number {
  const counts = getBook(book).verseCounts.slice(chapter - 1, endChapter);
  const earlierVerseCount = counts.slice(0, -1).reduce((sum, count) => sum + count, 0);
  return earlierVerseCount + (endVerse ?? counts.at(-1) ?? 0) - (verse ?? 1) + 1;
}

/**
 * Creates a set item that holds no verse text, with an estimate of the time to read it. Without
 * `translationId`, each device shows the item in its default translation.
 */
export function createVerseItemFields(
  reference: Reference,
  language: string,
  translationId?: string,
): SetItemFields {
  return createSetItemFields({
    type: "verse",
    verseRef: encodeReference(reference),
    label: formatReference(reference, language),
    durationSec: Math.max(MIN_DURATION_SEC, countVerses(reference) * SECONDS_PER_VERSE),
    isDurationEstimated: true,
    translationId: translationId ?? null,
  });
}
