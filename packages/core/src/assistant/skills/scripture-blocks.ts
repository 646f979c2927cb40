import type { Bible } from "../../bible/bible";
import { getBook, getBookName } from "../../bible/books";
import { findPassage, formatCitation } from "../../bible/passage";
import {
  createReference,
  decodeReference,
  doReferencesOverlap,
  encodeReference,
  formatReference,
  localizeDigits,
  type Reference,
} from "../../bible/reference";
import { type AnswerBlock, type BlockOfType, createTextBlock } from "../answer";
import type { Citation } from "../language/citations";
import type { Request } from "../request";

const MAX_QUOTED_VERSES = 6;
const QUOTED_PASSAGE_COUNT = 3;
const LISTED_PASSAGE_COUNT = 12;

/** Returns the user's Bibles, those in the request's language first. */
function listBibles({ userData: { bibles }, language }: Request): Bible[] {
  return [
    ...new Set([...bibles.filter(({ translation }) => translation.lang === language), ...bibles]),
  ];
}

/** Returns the Bible whose wording and headings the English study data follows. */
export function getEnglishBible({ userData: { bibles } }: Request): Bible {
  return bibles.find(
    ({ translation }) => translation.lang === "en" && translation.storage === "bundled",
  )!;
}

/** Quotes the start of a passage from a local translation. Returns no block when none has it. */
export async function quotePassage(
  request: Request,
  reference: Reference,
  maxVerses: number = MAX_QUOTED_VERSES,
): Promise<BlockOfType<"quote">[]> {
  const passage = await findPassage(listBibles(request), reference);
  if (!passage) return [];
  const { book, chapter, verse } = passage.verses[0]!;
  const verses = passage.verses.filter((item) => item.chapter === chapter).slice(0, maxVerses);
  const quotedReference = createReference(book, chapter, verse, verses.at(-1)!.endVerse);
  return [
    {
      type: "quote",
      reference: encodeReference(quotedReference),
      translationId: passage.translation.id,
      citation: formatCitation({ reference: quotedReference, translation: passage.translation }),
      text: verses.map(({ text }) => text).join(" "),
    },
  ];
}

export function decodeReferences(codes: readonly string[] = []): Reference[] {
  return codes.flatMap((code) => decodeReference(code) ?? []);
}

export function removeOverlaps(references: readonly Reference[]): Reference[] {
  const distinct: Reference[] = [];
  for (const reference of references)
    if (!distinct.some((earlier) => doReferencesOverlap(earlier, reference)))
      distinct.push(reference);
  return distinct;
}

export function linkPassages(references: readonly Reference[]): AnswerBlock[] {
  return references.length > 0
    ? [{ type: "references", references: references.map(encodeReference) }]
    : [];
}

/** Quotes the first passages and links the rest. */
export async function listPassages(
  request: Request,
  references: readonly Reference[],
  quotedCount: number = QUOTED_PASSAGE_COUNT,
): Promise<AnswerBlock[]> {
  const skipped = decodeReferences(request.skippedIds);
  const listed = removeOverlaps(references)
    .filter((reference) => !skipped.some((other) => doReferencesOverlap(other, reference)))
    .slice(0, LISTED_PASSAGE_COUNT);
  if (listed.length === 0 && references.length > 0)
    return [createTextBlock(request.formatPhrase("noMoreResults"))];
  const quotes = await Promise.all(
    listed.slice(0, quotedCount).map((reference) => quotePassage(request, reference, 3)),
  );
  const quotedCodes = quotes.flat().map(({ reference }) => reference);
  return [
    ...quotes.flat(),
    ...linkPassages(listed.filter((item) => !quotedCodes.includes(encodeReference(item)))),
  ];
}

/** Says why a citation does not resolve. */
export function describeUnresolved(
  { formatPhrase, language }: Request,
  { label, reference }: Citation,
): AnswerBlock {
  if (!reference)
    return { type: "unverified", label, text: formatPhrase("unknownBook", { label }) };
  const { verseCounts } = getBook(reference.book);
  const verseCount = verseCounts[reference.chapter - 1];
  const text = formatPhrase(verseCount ? "unknownVerse" : "unknownChapter", {
    label: formatReference(reference, language),
    book: getBookName(reference.book, language),
    chapter: formatReference(createReference(reference.book, reference.chapter), language),
    count: localizeDigits(verseCount ?? verseCounts.length, language),
  });
  return { type: "unverified", label: encodeReference(reference), text };
}
