import { encodeReference, type Reference } from "../../bible/reference";
import { createLookupKey } from "../../study/study-files";
import { type AnswerBlock, createTextBlock, selectBlocks } from "../answer";
import { type Citation, findCitations, listCitedReferences } from "../language/citations";
import type { Request } from "../request";
import {
  describeUnresolved,
  linkPassages,
  listPassages,
  quotePassage,
  removeOverlaps,
} from "../skills/scripture-blocks";
import { findWording, WORDING_QUALITY } from "../skills/find-wording";
import { sortByScore } from "../sort-by-score";
import { findQuotations, isShortQuotation } from "./find-quotations";
import type { Excerpt } from "./sentences";

const ITALICS_PATTERN = /(?<![*\w])([*_])(?![*\s])([^*_\n]+)\1(?![*\w])/g;
const MAX_ADJACENT_DISTANCE = 10;
const MAX_CITATION_DISTANCE = 80;

/** Removes Markdown. A phrase in italics gets quotation marks, since that is what they mean. */
function convertToPlainText(markdown: string): string {
  return markdown
    .replace(/^ *[*-] /gm, "• ")
    .replace(ITALICS_PATTERN, (_match, _mark, phrase: string, index: number, text: string) =>
      isShortQuotation(phrase) || /["“]/.test(text.charAt(index - 1) + phrase)
        ? phrase
        : `“${phrase}”`,
    )
    .replace(/^#+ |[*`]/gm, "");
}

function findNearestCitation(
  text: string,
  quotation: Excerpt,
  citations: readonly Citation[],
  maxDistance: number,
): Citation | undefined {
  const getDistance = ({ startIndex, endIndex }: Citation): number => {
    if (startIndex >= quotation.startIndex && startIndex < quotation.endIndex) return -1;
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
  const text = convertToPlainText(modelText);
  const citations = findCitations(text);
  const trustedKey = createLookupKey(trustedText);
  const quotedCitations = new Set<Citation>();
  const blocks: AnswerBlock[] = [];
  let proseIndex = 0;

  const appendProse = (endIndex: number): void => {
    const prose = text.slice(proseIndex, endIndex).replace(/^[\s).,;।]+|[\s•]+$/g, "");
    if (createLookupKey(prose)) blocks.push(createTextBlock(prose.replace(/\n{3,}/g, "\n\n")));
  };
  const isQuoted = (code: string): boolean =>
    selectBlocks(blocks, "quote").some(({ reference }) => reference === code);
  const quoteLocally = async (
    reference: Reference | null | undefined,
    label: string,
  ): Promise<AnswerBlock[]> => {
    const quotes = reference ? await quotePassage(request, reference) : [];
    return quotes.length > 0
      ? quotes.filter((quote) => !isQuoted(quote.reference))
      : [{ type: "unverified", label, text: request.formatPhrase("removedQuote") }];
  };

  for (const quotation of findQuotations(text, citations)) {
    const key = createLookupKey(quotation.text);
    const isExempt = isShortQuotation(key) || trustedKey.includes(key);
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
      // "Paul says that…" reports the passage under discussion.
      const isReported = !/^\s*["“«„'‘>]/.test(quotation.text);
      const reportedPassage = isReported ? (citation?.reference ?? request.passage) : null;
      blocks.push(
        ...(await quoteLocally(
          quality === WORDING_QUALITY.phrase ? references[0] : reportedPassage,
          citation?.label ?? "",
        )),
      );
    }
  }
  appendProse(text.length);

  const unquoted = citations.filter((citation) => !quotedCitations.has(citation));
  const mentioned = removeOverlaps(listCitedReferences(unquoted));
  return [
    ...blocks,
    ...unquoted
      .filter(({ exists, reference, label }) => !exists && (reference || /^[^a-z]/.test(label)))
      .map((citation) => describeUnresolved(request, citation)),
    // The text of a cited verse lets the reader judge what the prose claims about it.
    ...(await listPassages(
      request,
      mentioned.filter((reference) => reference.verse && !isQuoted(encodeReference(reference))),
    )),
    ...linkPassages(mentioned.filter(({ verse }) => !verse)),
  ];
}
