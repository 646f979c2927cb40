import { createFlashcard } from "@worship/core/learn/flashcards";
import { scheduleReview } from "@worship/core/learn/schedule-review";
import { expect, test } from "vitest";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { listEarResults, saveEarResult } from "./ear-result-repository";
import { addFlashcard, listStoredFlashcards, saveFlashcard } from "./flashcard-repository";

test("lists one exercise's ear results, newest first", async () => {
  const database = await createMemoryDatabase();
  const older = {
    id: "a",
    exercise: "chord",
    prompt: "minor",
    correct: false,
    at: "2027-01-01T00:00:00.000Z",
  };
  const newer = { ...older, id: "b", correct: true, at: "2027-01-02T00:00:00.000Z" };
  for (const result of [older, newer, { ...older, id: "c", exercise: "interval" }])
    await saveEarResult(database, result);
  expect(await listEarResults(database, "chord")).toEqual([newer, older]);
});

test("adding a memory verse again keeps its schedule", async () => {
  const database = await createMemoryDatabase();
  const card = createFlashcard({ deck: "verses", translationId: "WEB", reference: "JHN 3:16" });
  const reviewedCard = { ...card, schedule: scheduleReview(null, "good", new Date()) };
  await saveFlashcard(database, reviewedCard);
  await addFlashcard(database, card);
  expect(await listStoredFlashcards(database)).toEqual([reviewedCard]);
});
