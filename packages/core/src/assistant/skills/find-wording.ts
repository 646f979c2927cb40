import { createVerseReference, type Reference } from "../../bible/reference";
import { containsDevanagari } from "../../text/devanagari";
import { selectQuotedTokens } from "../language/quoted-tokens";
import type { Request } from "../request";

interface WordingMatch {
  readonly references: readonly Reference[];
  readonly quality: number;
}

export const WORDING_QUALITY = { none: 0, mostWords: 1, allWords: 2, phrase: 3 } as const;
export const NO_WORDING: WordingMatch = { references: [], quality: WORDING_QUALITY.none };
const MAX_WORDING_RESULTS = 5;

/** Searches the bundled Bibles in the script of `wording`, because people remember different ones. */
export async function findWording(
  { sources, userData }: Request,
  wording: string,
): Promise<WordingMatch> {
  const lang = containsDevanagari(wording) ? "ne" : "en";
  let best = NO_WORDING;
  const bibles = userData.bibles.filter(
    ({ translation }) => translation.lang === lang && translation.storage === "bundled",
  );
  for (const bible of bibles.slice(0, 2)) {
    const { verseIds, phraseCount, isApproximate, passages } = await sources.searchBible(
      bible,
      wording,
    );
    const headed = passages.filter(({ title }) => title).map(({ reference }) => reference);
    const verses = verseIds
      .slice(0, Math.min(MAX_WORDING_RESULTS, phraseCount || Infinity))
      .map(createVerseReference);
    const references = phraseCount > 0 ? [...verses, ...headed] : [...headed, ...verses];
    const hasAllWords = headed.length > 0 || !isApproximate;
    const quality =
      phraseCount > 0
        ? WORDING_QUALITY.phrase
        : WORDING_QUALITY[hasAllWords ? "allWords" : "mostWords"];
    if (references.length > 0 && quality > best.quality) best = { references, quality };
    if (best.quality === WORDING_QUALITY.phrase) break;
  }
  return best;
}

/** Tries the words as typed, then from the first to the last content word, then content words alone. */
export async function findRememberedVerse(request: Request): Promise<WordingMatch> {
  const { tokens, contentTokens } = request;
  const contentSpan = tokens.slice(
    tokens.indexOf(contentTokens[0]!),
    tokens.indexOf(contentTokens.at(-1)!) + 1,
  );
  const queries = [selectQuotedTokens(request), contentSpan, contentTokens].filter(
    ({ length }) => length > 1,
  );
  let best = NO_WORDING;
  for (const query of new Set(queries.map((words) => words.map(({ text }) => text).join(" ")))) {
    const match = await findWording(request, query);
    if (match.quality > best.quality) best = match;
    if (best.quality >= WORDING_QUALITY.allWords) break;
  }
  return best;
}
