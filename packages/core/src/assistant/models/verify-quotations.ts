import type { Reference } from "../../bible/reference";
import { createLookupKey } from "../../study/study-files";
import { type AnswerBlock, createTextBlock } from "../answer";
import { type Citation, findCitations } from "../language/bible-mentions";
import type { Request } from "../request";
import {
  describeUnresolved,
  linkPassages,
  quotePassage,
  removeOverlaps,
} from "../skills/scripture-blocks";
import { findWording, WORDING_QUALITY } from "../skills/topic-skills";
import { sortByScore } from "../sort-by-score";

interface Quotation {
  readonly text: string;
  readonly startIndex: number;
  readonly endIndex: number;
}

const QUOTATION_PATTERN =
  /^>.+(?:\n>.*)*|["“«][^"“”«»]+["”»]|(?<=^|[\s(:])['‘](?:[^'’\n]|['’](?=\w))+['’](?!\w)/gm;
/** The rest of the line after "John 3:16 says" or "John 3:16:", when it has no quotation marks. */
const TRAILING_QUOTATION_PATTERN =
  /^(?: ?\(\w+\))?(?: (?:says|reads|states|declares)[:,]?| ?[:—–]| -| (?:मा|में|ले) [^:\n]{1,20}:)\s+(?![\s"“«'‘>])(.+)/;
/** A sentence directly before "(John 3:16)" or "— John 3:16". */
const LEADING_QUOTATION_PATTERN = /(?:^|[\n:])[ •]*([^\n:.!?।]+[.!?।]?) ?[(—–] ?$/;
/** Shorter quotations are terms or titles, unless a reference is right beside them. */
const MIN_QUOTATION_WORDS = 4;
const MAX_ADJACENT_DISTANCE = 10;
const MAX_CITATION_DISTANCE = 80;

function findQuotations(text: string, citations: readonly Citation[]): Quotation[] {
  const quotations: Quotation[] = [];
  const addQuotation = (quoted: string, startIndex: number): void => {
    const endIndex = startIndex + quoted.length;
    if (!quotations.some((other) => other.startIndex < endIndex && startIndex < other.endIndex))
      quotations.push({ text: quoted, startIndex, endIndex });
  };
  for (const match of text.matchAll(QUOTATION_PATTERN)) addQuotation(match[0], match.index);
  for (const { startIndex, endIndex } of citations) {
    const trailing = TRAILING_QUOTATION_PATTERN.exec(text.slice(endIndex))?.[1];
    const leading = LEADING_QUOTATION_PATTERN.exec(text.slice(0, startIndex))?.[1];
    if (trailing) addQuotation(trailing, text.indexOf(trailing, endIndex));
    else if (leading) addQuotation(leading, text.lastIndexOf(leading, startIndex));
  }
  return quotations.sort((left, right) => left.startIndex - right.startIndex);
}

function findNearestCitation(
  text: string,
  quotation: Quotation,
  citations: readonly Citation[],
  maxDistance: number,
): Citation | undefined {
  const getDistance = ({ startIndex, endIndex }: Citation): number => {
    const between = text.slice(
      Math.min(endIndex, quotation.endIndex),
      Math.max(startIndex, quotation.startIndex),
    );
    // In a list, the reference on the quotation's own line is its source.
    return between.length + (between.includes("\n") ? MAX_CITATION_DISTANCE / 2 : 0);
  };
  return sortByScore(
    citations.filter((citation) => getDistance(citation) <= maxDistance),
    (citation) => -getDistance(citation),
  )[0];
}

/**
 * Converts a model's text to blocks. Each quotation becomes the local translation's text, or is
 * removed as unverified. Only a quotation of `trustedText` with no reference stays as written.
 */
export async function verifyQuotations(
  request: Request,
  modelText: string,
  trustedText: string,
): Promise<AnswerBlock[]> {
  const text = modelText.replace(/^\s*[*-] /gm, "• ").replace(/^#+ |[*`]/gm, "");
  const citations = findCitations(text);
  const trustedKey = createLookupKey(trustedText);
  const quotedCitations = new Set<Citation>();
  const blocks: AnswerBlock[] = [];
  let proseIndex = 0;

  const appendProse = (endIndex: number): void => {
    const prose = text.slice(proseIndex, endIndex).replace(/^[\s).,;।]+|[\s•]+$/g, "");
    if (createLookupKey(prose)) blocks.push(createTextBlock(prose));
  };
  const quoteLocally = async (
    reference: Reference | null | undefined,
    label: string,
  ): Promise<AnswerBlock[]> => {
    const quotes = reference ? await quotePassage(request, reference) : [];
    return quotes.length > 0
      ? quotes
      : [{ type: "unverified", label, text: request.formatPhrase("removedQuote") }];
  };

  for (const quotation of findQuotations(text, citations)) {
    const key = createLookupKey(quotation.text);
    const isExempt = key.split(" ").length < MIN_QUOTATION_WORDS || trustedKey.includes(key);
    const citation = findNearestCitation(
      text,
      quotation,
      citations,
      isExempt ? MAX_ADJACENT_DISTANCE : MAX_CITATION_DISTANCE,
    );
    if (isExempt && !citation) continue;
    appendProse(quotation.startIndex);
    proseIndex = quotation.endIndex;
    if (citation) {
      quotedCitations.add(citation);
      // The quote block shows its own reference, so a trailing "(John 3:16, NIV)" is dropped.
      if (
        citation.startIndex >= proseIndex &&
        !createLookupKey(text.slice(proseIndex, citation.startIndex))
      )
        proseIndex =
          citation.endIndex +
          /^(?:,? \(?[A-Z]{3,5}\b)?/.exec(text.slice(citation.endIndex))![0].length;
    }
    if (citation && !citation.exists) blocks.push(describeUnresolved(request, citation));
    else if (citation?.reference?.verse)
      blocks.push(...(await quoteLocally(citation.reference, citation.label)));
    else {
      const { quality, references } = await findWording(request, key);
      blocks.push(
        ...(await quoteLocally(
          quality === WORDING_QUALITY.phrase ? references[0] : null,
          citation?.label ?? "",
        )),
      );
    }
  }
  appendProse(text.length);

  const unquoted = citations.filter((citation) => !quotedCitations.has(citation));
  return [
    ...blocks,
    ...unquoted
      .filter(({ exists, reference, label }) => !exists && (reference || /^[^a-z]/.test(label)))
      .map((citation) => describeUnresolved(request, citation)),
    ...linkPassages(
      removeOverlaps(unquoted.flatMap(({ exists, reference }) => (exists && reference) || [])),
    ),
  ];
}
