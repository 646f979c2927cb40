import { formatCitation, type Passage, type PassageVerse } from "../bible/passage";
import { createReference, encodeVerseId } from "../bible/reference";
import type { CreditedText } from "../slides/build-slides";

export interface LivePassage {
  readonly translationNames: readonly string[];
  readonly verses: readonly (CreditedText & { readonly verseNumber: number })[];
}

function citeVerses({ translation }: Passage, verses: readonly PassageVerse[]): string {
  const { book, chapter, verse } = verses[0]!;
  const reference = createReference(book, chapter, verse, verses[verses.length - 1]!.endVerse);
  return formatCitation({ translation, reference });
}

/** Pairs two translations verse by verse. A verse that only the second has joins the one before it. */
export function pairPassages(passage: Passage, otherPassage: Passage | null): LivePassage {
  const second = otherPassage?.translation.id === passage.translation.id ? null : otherPassage;
  const startIds = passage.verses.map(encodeVerseId);
  const secondVersesByIndex = passage.verses.map((): PassageVerse[] => []);
  let index = 0;
  for (const verse of second?.verses ?? []) {
    while (encodeVerseId(verse) >= (startIds[index + 1] ?? Infinity)) index++;
    secondVersesByIndex[index]?.push(verse);
  }
  return {
    translationNames: [passage, second].flatMap((entry) => entry?.translation.name ?? []),
    verses: passage.verses.map((verse, verseIndex) => {
      const secondVerses = secondVersesByIndex[verseIndex]!;
      const citations = [citeVerses(passage, [verse])];
      if (second && secondVerses.length > 0) citations.push(citeVerses(second, secondVerses));
      return {
        verseNumber: verse.verse,
        primary: verse.text,
        secondary: secondVerses.map(({ text }) => text).join(" "),
        credit: citations.join(" · "),
      };
    }),
  };
}
