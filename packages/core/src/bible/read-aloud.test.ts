import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { listAllBooks } from "./bible";
import { createReadAloudPlayer } from "./read-aloud";

const VERSE_MS = 7000;
const MINUTE_MS = 60_000;
const START = { book: "JHN", chapter: 21, verse: 2 };
const bible = {
  translation: { lang: "en" },
  listBooks: async () => listAllBooks("en"),
  readChapter: async ({ book, chapter }) =>
    [1, 2, 3].map((verse) => ({ verse, text: `${book} ${chapter}:${verse}` })),
};
let engine, player, state;

const listSpokenTexts = () => engine.speakText.mock.calls.map(([text]) => text);

beforeEach(() => {
  vi.useFakeTimers();
  engine = {
    speakText: vi.fn(() => new Promise((resolve) => setTimeout(resolve, VERSE_MS, true))),
    stopSpeech: vi.fn(),
  };
  player = createReadAloudPlayer(engine, (newState) => (state = newState));
});

afterEach(() => vi.useRealTimers());

it("reads on into the next book", async () => {
  player.start(bible, START);
  await vi.advanceTimersByTimeAsync(2 * VERSE_MS);
  expect(listSpokenTexts()).toEqual(["JHN 21:2", "JHN 21:3", "ACT 1:1"]);
});

it("stops at the end of the Bible", async () => {
  player.start(bible, { book: "REV", chapter: 22, verse: 3 });
  await vi.advanceTimersByTimeAsync(VERSE_MS);
  expect(state.status).toBe("stopped");
});

it("stops mid-verse at exactly 15 minutes", async () => {
  player.setSleepTimer(15);
  player.start(bible, START);
  await vi.advanceTimersByTimeAsync(15 * MINUTE_MS - 1);
  expect(state.status).toBe("playing");
  await vi.advanceTimersByTimeAsync(1);
  expect([state.status, engine.stopSpeech.mock.calls.length]).toEqual(["stopped", 1]);
});

it("stops by the clock when timers are suspended", async () => {
  player.start(bible, START);
  player.setSleepTimer(30);
  await vi.advanceTimersByTimeAsync(1);
  vi.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await vi.advanceTimersByTimeAsync(VERSE_MS);
  expect([state.status, listSpokenTexts()]).toEqual(["stopped", ["JHN 21:2"]]);
});

it("stops at the end of the chapter", async () => {
  player.setSleepTimer("chapter-end");
  player.start(bible, START);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect([state.status, listSpokenTexts()]).toEqual(["stopped", ["JHN 21:2", "JHN 21:3"]]);
});

it("resumes at the start of the paused verse", async () => {
  player.start(bible, START);
  await vi.advanceTimersByTimeAsync(1);
  player.pause();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  player.resume();
  await vi.advanceTimersByTimeAsync(1);
  expect(listSpokenTexts()).toEqual(["JHN 21:2", "JHN 21:2"]);
});

it("keeps its position when the voice fails", async () => {
  const error = new Error("synthesis-failed");
  engine.speakText.mockRejectedValueOnce(error);
  player.start(bible, START);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(state).toMatchObject({ status: "paused", position: START, error });
});
