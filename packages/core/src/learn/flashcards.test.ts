import { expect, test } from "vitest";
import { createFlashcard, listDeckCards, selectSessionCards } from "./flashcards";
import { getKeySignature } from "./key-signature";
import { scheduleReview } from "./schedule-review";

const NOW = new Date(2027, 0, 9, 20);

function selectKeyTonics(now) {
  const storedCards = [
    {
      ...createFlashcard({ deck: "keys", tonic: "D" }),
      schedule: scheduleReview(null, "good", NOW),
    },
  ];
  return selectSessionCards(listDeckCards("keys", { storedCards }), now).map(
    ({ subject }) => subject.tonic,
  );
}

test("a reviewed card is left out until it is due", () => {
  expect(selectKeyTonics(NOW)).not.toContain("D");
});

test("a due card comes before new cards", () => {
  expect(selectKeyTonics(new Date(2027, 1, 1)).slice(0, 2)).toEqual(["D", "C"]);
});

test("remembering a card lengthens its interval", () => {
  const first = scheduleReview(null, "good", NOW);
  expect(scheduleReview(first, "good", new Date(first.dueAt)).intervalDays).toBeGreaterThan(
    first.intervalDays,
  );
});

test("forgetting a card shortens its interval", () => {
  const first = scheduleReview(null, "easy", NOW);
  expect(scheduleReview(first, "again", new Date(first.dueAt)).intervalDays).toBeLessThan(
    first.intervalDays,
  );
});

test("a review is scheduled after the clock was set back", () => {
  expect(
    scheduleReview(scheduleReview(null, "good", NOW), "good", new Date(2020, 0, 1)).intervalDays,
  ).toBeGreaterThan(0);
});

test.each([
  ["C", [], "A"],
  ["A", ["F#", "C#", "G#"], "F#"],
  ["Eb", ["Bb", "Eb", "Ab"], "C"],
])("the signature of %s major is %j", (tonic, accidentals, relativeMinor) => {
  expect(getKeySignature(tonic)).toEqual({ accidentals, relativeMinor });
});
