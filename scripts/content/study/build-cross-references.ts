import { type BookCode, BOOKS } from "@worship/core/bible/books";
import { decodeReference, getVerseIdRange, type Reference } from "@worship/core/bible/reference";
import { type CrossReferenceFile, STUDY_PATHS } from "@worship/core/study/study-files";
import { strFromU8, unzipSync } from "fflate";
import { writeContentFile } from "../content-step";
import { isSourceAvailable, readSourceFile } from "../pinned-sources";
import openBibleCrossReferences from "../sources/openbible-cross-references.json";
import { parseVotedRows } from "./openbible-rows";
import { parseOsisReference } from "./osis-reference";
import type { NaveTopic } from "./public-domain-works";

interface CrossReference {
  readonly origin: Reference;
  readonly target: string;
  readonly weight: number;
}

const MAX_LINKS_PER_VERSE = 10;

/** A passage links to this many passages on each side of it in a subtopic of Nave's. */
const NEIGHBOUR_COUNT = 10;
const SUBTOPIC_TOTAL_WEIGHT = 100;

function readOpenBibleLinks(): CrossReference[] {
  const archive = unzipSync(readSourceFile(openBibleCrossReferences, "data/cross-references.zip"));
  return parseVotedRows(strFromU8(archive["cross_references.txt"]!)).flatMap(
    ({ subject, reference, votes }) => {
      const origin = parseOsisReference(subject);
      return origin ? { origin, target: reference, weight: votes } : [];
    },
  );
}

/** Links the verses of each subtopic to one another. Smaller subtopics weigh more and come first. */
function deriveNaveLinks(topics: readonly NaveTopic[]): CrossReference[] {
  return topics
    .flatMap(({ subtopics }) => subtopics.map(({ references }) => references))
    .sort((left, right) => left.length - right.length)
    .flatMap((codes) =>
      codes.flatMap((code, index) => {
        const origin = decodeReference(code)!;
        const weight = Math.ceil(SUBTOPIC_TOTAL_WEIGHT / codes.length);
        return codes
          .slice(Math.max(0, index - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT + 1)
          .filter((target) => !target.startsWith(`${origin.book} ${origin.chapter}:`))
          .map((target) => ({ origin, target, weight }));
      }),
    );
}

/** Writes OpenBible's cross-references, or links derived from `naveTopics` when they are missing. */
export function buildCrossReferences(naveTopics: readonly NaveTopic[]): void {
  const source = isSourceAvailable(openBibleCrossReferences) ? "openBible" : "nave";
  const rankedLinks = source === "openBible" ? readOpenBibleLinks() : deriveNaveLinks(naveTopics);
  const filesByBook = new Map<BookCode, CrossReferenceFile>(
    BOOKS.map(({ code }) => [code, { source, linksByVerse: {} }]),
  );
  for (const { origin, target, weight } of rankedLinks) {
    const [verseId] = getVerseIdRange(origin);
    const links = (filesByBook.get(origin.book)!.linksByVerse[verseId] ??= []);
    if (links.length < MAX_LINKS_PER_VERSE) links.push([target, weight]);
  }
  for (const [book, file] of filesByBook)
    writeContentFile(STUDY_PATHS.getCrossReferencesPath(book), file);
}
