import { createBundledBible } from "@worship/core/bible/bundled-bible";
import { readPassage } from "@worship/core/bible/passage";
import {
  createVerseReference,
  encodeReference,
  encodeVerseId,
} from "@worship/core/bible/reference";
import { createBibleSearch } from "@worship/core/bible/search/search-bible";
import { generatedContent } from "@/scripts/content/generated-content";
import type { InspectCommand } from "../inspect-command";

const MAX_PRINTED_REFERENCES = 50;

export const command: InspectCommand = {
  needsContent: true,
  run: async ([translationId = "", ...queries]) => {
    if (queries.length === 0) throw new Error("Usage: inspect search ID QUERY...");
    const bible = createBundledBible(generatedContent, translationId.toUpperCase());
    const searchBible = createBibleSearch(generatedContent);
    const rows = [];
    for (const query of queries) {
      const { passages, verseIds, phraseCount } = await searchBible(bible, query);
      // `refs` is one list, so a passage that the query names follows the exact phrases.
      const namedPassage = passages.find(({ isTraditionalName }) => isTraditionalName);
      const namedVerses = namedPassage ? await readPassage(bible, namedPassage.reference) : [];
      const allVerseIds = [
        ...new Set([
          ...verseIds.slice(0, phraseCount),
          ...namedVerses.map(encodeVerseId),
          ...verseIds,
        ]),
      ];
      rows.push({
        query,
        total: allVerseIds.length,
        refs: allVerseIds
          .slice(0, MAX_PRINTED_REFERENCES)
          .map(createVerseReference)
          .map(encodeReference),
        passages: passages.map(({ reference }) => encodeReference(reference)),
      });
    }
    return { output: rows };
  },
};
