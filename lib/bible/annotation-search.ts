import type { Annotation } from "@worship/core/bible/annotations";
import type { Bible } from "@worship/core/bible/bible";
import { getBook } from "@worship/core/bible/books";
import { parseReference } from "@worship/core/bible/parse-reference";
import { readPassage } from "@worship/core/bible/passage";
import { createPrefixFilter } from "@worship/core/bible/prefix-filter";
import { createPromiseCache } from "@worship/core/bible/promise-cache";
import { decodeReference, doReferencesOverlap } from "@worship/core/bible/reference";
import type { SqlReader } from "../storage/database";
import { listAnnotations } from "./annotation-repository";
import { openLocalBible } from "./local-bibles";

async function readSearchText(bible: Bible, { ref, text }: Annotation): Promise<string> {
  const reference = decodeReference(ref);
  if (!reference) return text ?? "";
  const verses = await readPassage(bible, reference);
  return [
    text,
    ...Object.values(getBook(reference.book).names),
    ...verses.map((verse) => verse.text),
  ].join(" ");
}

/** Loads a function that finds annotations by reference, book name, note text or verse text. */
export async function loadAnnotationSearch(
  reader: SqlReader,
): Promise<(query: string) => Annotation[]> {
  const annotations = await listAnnotations(reader);
  const openBible = createPromiseCache(Infinity, (translationId: string) =>
    openLocalBible(reader, translationId),
  );
  const textsById = new Map<string, string>();
  // In reference order, each book is parsed once.
  for (const annotation of [...annotations].sort((left, right) => (left.ref < right.ref ? -1 : 1)))
    textsById.set(
      annotation.id,
      await readSearchText(await openBible(annotation.translationId), annotation),
    );
  const filterByText = createPrefixFilter(annotations, ({ id }) => textsById.get(id)!);
  return (query) => {
    const typedReference = parseReference(query);
    if (!typedReference) return filterByText(query);
    return annotations.filter(({ ref }) => {
      const reference = decodeReference(ref);
      return reference && doReferencesOverlap(reference, typedReference);
    });
  };
}
