import { BOOKS, getBookName } from "../../bible/books";
import type { Citation } from "../language/citations";
import { type Excerpt, splitSentences } from "./sentences";

/** Shorter quotations are terms or titles, unless a reference is right beside them. */
const MIN_QUOTATION_WORDS = 4;

const MARKED_PATTERN =
  /^ *>.+(?:\n *>.*)*|["“«„][^"“”«»]+["”“»]|(?<=^|[\s(:])['‘](?:[^'’\n]|['’](?=\w))+['’](?!\w)/gm;
/** The text after "John 3:16:", "John 3:16 says," or "John 3:16 —", on that line or the next. */
const TRAILING_PATTERN =
  /^(?: ?\(\w+\))?(?: (?:says|reads|states|declares),|[^.!?।:\n]{0,40}:(?!\d)| ?[—–]| -)\s*(?![\s"“«'‘>\d])(.+)/;
/** The text after a reference that starts a line, as in a list of verses. */
const LISTED_PATTERN = /^(?: ?\(\w+\))?\s+(?=[A-Z\u0900-\u097F])(?!(?:मा|में|ले|को|का|की|के) )(.+)/;
/** The sentence directly before "(John 3:16)" or "— John 3:16". */
const LEADING_PATTERN = /(?:^|[\n:.!?।])[ •]*([^\n:.!?।]+[.!?।]?)\s*[([—–-] ?$/;
/** A sentence about someone's view cites a verse as evidence, and does not quote it. */
const OPINION_PATTERN =
  /\b(?:(?:[A-Z]\w+s|[Ss]ome|[Oo]thers|[Mm]any|Orthodox|churches) (?:\w+ly |also )?(?:hold|see|believe|argue|teach|view|read|point|practi[sc]e)|context|[Tt]his (?:means|refers|shows))\b/;

const SPEECH_VERB =
  "(?:says|said|reads|states|declares|declared|proclaims|promises|promised|commands|puts it|(?:tells|told|reminds|assures) (?:us|you|them|him|her)|(?:writes|wrote|is written|we read)(?= that|[,:]))";
const BOOK_NAMES = BOOKS.map(({ code }) => getBookName(code, "en")).join("|");
const SPEAKER = `(?:bible|scriptures?|word|verse|passage|text|psalm(?:ist)?|gospel|it|god|lord|jesus|christ|apostle|prophet|paul|peter|david|moses|solomon|${BOOK_NAMES})`;
const DEVANAGARI_SPEECH_VERB = "(?:भन्छ|भन्दछ|भन्नुहुन्छ|भन्नुभ|भनिएको|लेखिएको छ|लिखा है|कहत[ाीे]|कहा(?![ँंन]))";
const DEVANAGARI_SPEAKER = "(?:बाइब|वचन|शास्त्र|पद|परमेश्वर|प्रभु|येशू|यीशु|पावल|पौलुस)";
const REPORTED_SPEECH_PATTERN = new RegExp(
  `\\b${SPEAKER} (?:(?:also|even|himself|itself|then|\\w+ly) )?${SPEECH_VERB}|(?:according to|words of) (?:the )?(?:bible|scripture|jesus|christ|lord|paul|psalmist)|${DEVANAGARI_SPEAKER}.*${DEVANAGARI_SPEECH_VERB}`,
  "i",
);
/** Beside a reference, the verb alone attributes words to Scripture. */
const CITED_SPEECH_PATTERN = new RegExp(
  `\\b(?:${SPEECH_VERB}|teaches|(?:describes|defines) \\w+ as|according to|words of)|${DEVANAGARI_SPEECH_VERB}|अनुसार`,
  "i",
);

export function isShortQuotation(text: string): boolean {
  return text.trim().split(/\s+/).length < MIN_QUOTATION_WORDS;
}

function createExcerpt(text: string, startIndex: number): Excerpt {
  return { text, startIndex, endIndex: startIndex + text.length };
}

function doExcerptsOverlap(left: Omit<Excerpt, "text">, right: Omit<Excerpt, "text">): boolean {
  return left.startIndex < right.endIndex && right.startIndex < left.endIndex;
}

function findTextBesideCitation(text: string, { startIndex, endIndex }: Citation): Excerpt[] {
  const [before, after] = [text.slice(0, startIndex), text.slice(endIndex)];
  const startsLine = /(?:^|\n)(?:• |\d+\. )?$/.test(before);
  const trailing =
    TRAILING_PATTERN.exec(after)?.[1] ?? (startsLine && LISTED_PATTERN.exec(after)?.[1]);
  if (trailing) return [createExcerpt(trailing, text.indexOf(trailing, endIndex))];
  const leading = LEADING_PATTERN.exec(before)?.[1];
  return leading?.trim() && !OPINION_PATTERN.test(leading)
    ? [createExcerpt(leading, before.lastIndexOf(leading))]
    : [];
}

/** Finds sentences such as "John 3:16 says that…", each with the line that its colon introduces. */
function findReportedSpeech(text: string, citations: readonly Citation[]): Excerpt[] {
  return splitSentences(text).flatMap((sentence) => {
    const isCited = citations.some((citation) => doExcerptsOverlap(citation, sentence));
    if (!(isCited ? CITED_SPEECH_PATTERN : REPORTED_SPEECH_PATTERN).test(sentence.text)) return [];
    const continuationPattern = sentence.text.trimEnd().endsWith(":") ? /^\s*.*/ : /^.*/;
    const continuation = /:(?!\d)/.test(sentence.text)
      ? continuationPattern.exec(text.slice(sentence.endIndex))![0]
      : "";
    return createExcerpt(sentence.text + continuation, sentence.startIndex);
  });
}

/** Finds every part of `text` that is presented as someone's words, in order and without overlaps. */
export function findQuotations(text: string, citations: readonly Citation[]): Excerpt[] {
  const marked = [...text.matchAll(MARKED_PATTERN)].map((match) =>
    createExcerpt(match[0], match.index),
  );
  const candidatesByPriority = [
    ...marked.filter((quotation) => !isShortQuotation(quotation.text)),
    ...citations
      .flatMap((citation) => findTextBesideCitation(text, citation))
      .filter((excerpt) => !citations.some(({ startIndex }) => startIndex === excerpt.startIndex)),
    ...findReportedSpeech(text, citations),
    ...marked,
  ];
  const quotations: Excerpt[] = [];
  for (const candidate of candidatesByPriority)
    if (!quotations.some((quotation) => doExcerptsOverlap(quotation, candidate)))
      quotations.push(candidate);
  return quotations.sort((left, right) => left.startIndex - right.startIndex);
}
