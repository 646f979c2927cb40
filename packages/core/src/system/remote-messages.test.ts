import { expect, test } from "vitest";
import { encodeWatchState, parseRemoteCommand } from "./remote-messages";
import { buildVerseTimeline } from "./widget-timeline";

const NOW_MS = 1_800_000_000_000;
const COMMAND = { action: "next-item", itemId: "item-1", sentAtMs: NOW_MS - 300 };

test.each(["next-item", "previous-item"])(
  "a fresh %s for the current item is accepted",
  (action) => {
    expect(parseRemoteCommand({ ...COMMAND, action }, "item-1", NOW_MS)).toBe(action);
  },
);

test.each([
  ["a command for another item", { ...COMMAND, itemId: "item-0" }],
  ["a command that waited while the phone slept", { ...COMMAND, sentAtMs: NOW_MS - 60_000 }],
  ["an action that needs a screen", { ...COMMAND, action: "join-room" }],
  ["a refresh request", {}],
  ["null", null],
])("%s moves nothing", (_, message) => {
  expect(parseRemoteCommand(message, "item-1", NOW_MS)).toBeNull();
});

test("a command moves nothing when no performance runs", () => {
  expect(parseRemoteCommand(COMMAND, undefined, NOW_MS)).toBeNull();
});

test("the watch gets two weeks of verses, starting today", async () => {
  const verses = await buildVerseTimeline(new Date(2027, 0, 3), async () => ({}), {});
  const { stateJson } = encodeWatchState(
    { language: "ne", current: null, next: null, verses },
    "2027-01-08",
  );
  const dates = JSON.parse(stateJson).verses.map(({ startDate }) => startDate);
  expect([dates[0], dates.at(-1)]).toEqual(["2027-01-08", "2027-01-21"]);
});
