import { expect, test } from "vitest";
import { createRandom } from "@/dev/testing/seeded-random";
import { formatChord } from "../music/chord";
import { identifyChord } from "../music/identify-chord";
import { EAR_PROMPTS } from "./ear-prompts";
import { createDrill, createQuestionNotes, drawQuestion } from "./ear-questions";

test("a missed prompt is asked several times as often as a known one", () => {
  const drill = createDrill("chord", ["major", "minor"]);
  const results = [
    { prompt: "minor", correct: false },
    { prompt: "major", correct: true },
  ];
  const random = createRandom(1);
  const askedIds = Array.from(
    { length: 1000 },
    () => drawQuestion(drill, results, random).prompt.id,
  );
  const countAsked = (promptId) => askedIds.filter((id) => id === promptId).length;
  expect(countAsked("minor")).toBeGreaterThan(3 * countAsked("major"));
});

test("a drill on one prompt offers its neighbours as other answers", () => {
  expect(createDrill("interval", ["minor 6th"]).choices.map(({ id }) => id)).toEqual([
    "tritone",
    "perfect 5th",
    "minor 6th",
    "major 6th",
  ]);
});

test("a progression sounds its chords in the question's key", () => {
  const prompt = EAR_PROMPTS.progression.find(({ id }) => id === "1-5-6m-4");
  const events = createQuestionNotes({ exercise: "progression", prompt, rootNote: 55 });
  const chords = [...new Set(events.map(({ startSec }) => startSec))].map((timeSec) =>
    identifyChord(events.filter(({ startSec }) => startSec === timeSec).map(({ note }) => note)),
  );
  expect(chords.map(formatChord)).toEqual(["G", "D", "Em", "C"]);
});
