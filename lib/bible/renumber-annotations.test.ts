import { renumberBible } from "@worship/core/bible/numbering/renumber-bible";
import { expect, it, vi } from "vitest";
import { createSampleTranslations } from "@/dev/bible/sample-translations";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { createAnnotation, listAnnotations, replaceAnnotations } from "./annotation-repository";
import { renumberAnnotations } from "./renumber-annotations";

vi.mock("expo-crypto", () => import("node:crypto"));

const sample = createSampleTranslations().find(({ id }) => id === "eng_septuagint");
const bible = renumberBible({ ...sample.text, translation: sample });

async function storeNote(translationId) {
  const database = await createMemoryDatabase();
  const note = createAnnotation({ translationId, ref: "PSA 120:1-2", kind: "note", text: "Hills" });
  await replaceAnnotations(database, [], [note]);
  return { database, note };
}

it("moves a note from its printed number to the standard one", async () => {
  const { database, note } = await storeNote(sample.id);
  await renumberAnnotations(database, bible, "PSA");
  expect(await listAnnotations(database)).toEqual([
    { ...note, ref: "PSA 121:1-2", translationId: "standard" },
  ]);
});

it("moves a note only once", async () => {
  const { database } = await storeNote(sample.id);
  await renumberAnnotations(database, bible, "PSA");
  await renumberAnnotations(database, bible, "PSA");
  expect(await listAnnotations(database)).toMatchObject([{ ref: "PSA 121:1-2" }]);
});

it("does not move a note of another translation", async () => {
  const { database, note } = await storeNote("WEB");
  await renumberAnnotations(database, bible, "PSA");
  expect(await listAnnotations(database)).toEqual([note]);
});
