import { KNOWLEDGE_PATH, splitReferenceList } from "@worship/core/assistant/knowledge";
import { clampReference } from "@worship/core/bible/parse-reference";
import { decodeReference, encodeReference } from "@worship/core/bible/reference";
import { expect, test } from "vitest";
import { nodeContent } from "../node-content";

const { themes, doctrines, sayings, lyricTerms } = await nodeContent.readJson(KNOWLEDGE_PATH);

test("every reference in the knowledge resolves", () => {
  const entries = [
    ...themes,
    ...sayings,
    ...lyricTerms,
    ...doctrines.flatMap(({ views }) => views),
  ];
  const codes = entries.flatMap(({ references }) => splitReferenceList(references));
  expect(codes.map((code) => encodeReference(clampReference(decodeReference(code))))).toEqual(
    codes,
  );
});

test("every disputed question has at least two views", () => {
  expect(doctrines.filter(({ views }) => views.length < 2)).toEqual([]);
});
