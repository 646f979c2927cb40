import { expect, test } from "vitest";
import { createSampleTranslations } from "@/dev/bible/sample-translations";
import { renumberBible } from "../bible/numbering/renumber-bible";
import { createFlashcard } from "./flashcards";
import { createMemoryVerse, resolveStandardReference } from "./memory-verse";

const sample = createSampleTranslations().find(({ id }) => id === "eng_septuagint");
const septuagint = renumberBible({ ...sample.text, translation: sample });

test("a verse stored under its printed number keeps its words", async () => {
  const verse = { deck: "verses", translationId: sample.id, reference: "PSA 120:1" };
  expect(await resolveStandardReference(septuagint, verse)).toBe("PSA 121:1");
});

test("a verse added by its standard number is not renumbered", async () => {
  const verse = await createMemoryVerse(septuagint, "PSA 120:1");
  expect(await resolveStandardReference(septuagint, verse)).toBe("PSA 120:1");
});

test("a verse of a translation in the standard numbering has no numbering in its id", async () => {
  const verse = await createMemoryVerse({ translation: { id: "WEB" } }, "JHN 3:16");
  expect(createFlashcard(verse).id).toBe("verses:JHN 3:16:WEB");
});
