import { getTypoAllowance, isWithinEditDistance } from "../../search/edit-distance";
import { splitSearchTerms } from "../../search/fold-text";
import type { LocalizedText } from "../../text/ui-language";
import { decodeReference, doReferencesOverlap, type Reference } from "../reference";

/** A stored reference, a name from createNameKey, and the title. A section heading has only an English title. */
export type PassageNameRow = readonly [
  referenceCode: string,
  nameKey: string,
  title: LocalizedText | string,
];

export interface PassageDirectory {
  /** Traditional names, which also match when misspelled. */
  readonly names: readonly PassageNameRow[];
  readonly headings: readonly PassageNameRow[];
  readonly familiarVerseIds: readonly number[];
}

export interface PassageMatch {
  readonly reference: Reference;
  /** Null for a typed reference or book name. */
  readonly title: LocalizedText | string | null;
  /** True when the query is the passage's whole traditional name. */
  readonly isTraditionalName: boolean;
}

export const PASSAGE_DIRECTORY_PATH = "bible/passages.data";

const IGNORED_TERMS = new Set([
  "the",
  "a",
  "of",
  "and",
  "in",
  "on",
  "parable",
  "story",
  "र",
  "और",
  "का",
  "की",
  "के",
  "दृष्टान्त",
]);
const MAX_PASSAGE_MATCHES = 3;

function splitNameTerms(name: string): string[] {
  return splitSearchTerms(name).filter((term) => !IGNORED_TERMS.has(term));
}

/** Returns the significant words of `name`, with a space before and after each. */
export function createNameKey(name: string): string {
  return ` ${splitNameTerms(name).join(" ")} `;
}

function isMisspellingOf(nameKey: string, terms: readonly string[]): boolean {
  const nameTerms = nameKey.trim().split(" ");
  return (
    nameTerms.length === terms.length &&
    terms.every((term, index) =>
      isWithinEditDistance(nameTerms[index]!, term, getTypoAllowance(term)),
    )
  );
}

/** Finds passages by a traditional name, such as "prodigal son", or by a section heading. */
export function findNamedPassages(
  { names, headings }: PassageDirectory,
  query: string,
): PassageMatch[] {
  const terms = splitNameTerms(query);
  if (terms.length === 0) return [];
  const queryKey = createNameKey(query);
  const isPhrase = new Set(terms).size > 1;
  // The last word of a phrase may be unfinished.
  const needles = terms.map((term, index) =>
    isPhrase && index === terms.length - 1 ? ` ${term}` : ` ${term} `,
  );
  const hasEveryTerm = ([, nameKey]: PassageNameRow): boolean =>
    needles.every((needle) => nameKey.includes(needle));
  // One word occurs in too many headings to identify a passage.
  const headingRows = headings.filter(
    isPhrase ? hasEveryTerm : ([, nameKey]) => nameKey === queryKey,
  );
  const partialRows = [...names.filter(hasEveryTerm), ...headingRows];
  const exactRows =
    partialRows.length === 0 && isPhrase
      ? names.filter(([, nameKey]) => isMisspellingOf(nameKey, terms))
      : partialRows.filter(([, nameKey]) => nameKey === queryKey);

  const matches: PassageMatch[] = [];
  for (const row of [...exactRows, ...partialRows]) {
    const [referenceCode, , title] = row;
    const reference = decodeReference(referenceCode)!;
    if (matches.some((match) => doReferencesOverlap(match.reference, reference))) continue;
    matches.push({
      reference,
      title,
      isTraditionalName: exactRows.includes(row) && names.includes(row),
    });
    if (matches.length === MAX_PASSAGE_MATCHES) break;
  }
  return matches;
}
