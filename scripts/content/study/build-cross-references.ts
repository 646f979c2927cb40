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

/** Verses that share a larger subtopic of Nave's are only loosely related. */
const MAX_SUBTOPIC_SIZE = 24;

function readOpenBibleLinks(): CrossReference[] {
  const archive = unzipSync(readSourceFile(openBibleCrossReferences, "data/cross-references.zip"));
  return parseVotedRows(strFromU8(archive["cross_references.txt"]!)).flatMap(
    ({ subject, reference, votes }) => {
      const origin = parseOsisReference(subject);
      return origin ? { origin, target: reference, weight: votes } : [];
    },
  );
}

/** Links the verses of each small subtopic to one another. Smaller subtopics weigh more and come first. */
function deriveNaveLinks(topics: readonly NaveTopic[]): CrossReference[] {
  return topics
    .flatMap(({ subtopics }) => subtopics.map(({ references }) => references))
    .filter((codes) => codes.length <= MAX_SUBTOPIC_SIZE)
    .sort((left, right) => left.length - right.length)
    .flatMap((codes) =>
      codes.flatMap((code) => {
        const origin = decodeReference(code)!;
        return codes
          .filter((target) => !target.startsWith(`${origin.book} ${origin.chapter}:`))
          .map((target) => ({ origin, target, weight: MAX_SUBTOPIC_SIZE + 1 - codes.length }));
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
