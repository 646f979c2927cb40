import { KNOWLEDGE_PATH, splitReferenceList } from "@worship/core/assistant/knowledge";
import { SKILLS } from "@worship/core/assistant/skills/skills";
import { clampReference } from "@worship/core/bible/parse-reference";
import { decodeReference, encodeReference } from "@worship/core/bible/reference";
import { loadHelpTopics } from "@worship/core/help/help-topic";
import { expect, test } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";

const { themes, doctrines, sayings, lyricTerms, helpWords, intentModel } =
  await generatedContent.readJson(KNOWLEDGE_PATH);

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

test("every heading of the example requests names a skill", () => {
  const skillNames = ["decline", ...SKILLS.map(({ name }) => name)];
  expect(skillNames).toEqual(expect.arrayContaining(intentModel.labels));
});

test("every entry of the help words names a help article", async () => {
  const topicIds = (await loadHelpTopics(generatedContent)).map(({ id }) => id);
  expect(topicIds).toEqual(expect.arrayContaining(Object.keys(helpWords)));
});
