import type { Bible } from "../bible/bible";
import { convertToStandardCode } from "../bible/numbering/standard-code";
import type { MemoryVerse } from "./flashcards";

/** Creates the subject for `reference`, which is in the standard numbering. */
export async function createMemoryVerse(bible: Bible, reference: string): Promise<MemoryVerse> {
  const verse: MemoryVerse = { deck: "verses", translationId: bible.translation.id, reference };
  const isAmbiguous = (await convertToStandardCode(bible, reference)) !== reference;
  return isAmbiguous ? { ...verse, numbering: "standard" } : verse;
}

export async function resolveStandardReference(bible: Bible, verse: MemoryVerse): Promise<string> {
  return verse.numbering ? verse.reference : convertToStandardCode(bible, verse.reference);
}
