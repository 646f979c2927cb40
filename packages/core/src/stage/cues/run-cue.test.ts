import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { waitForDelay } from "../delay";
import { StageError } from "../stage-error";
import { runCue } from "./run-cue";

const SCENE = { type: "scene", mixerId: "desk", scene: "5" };
const FADE = { type: "fade", mixerId: "desk", strip: "channel/1", levelDb: null, durationSec: 1 };
const MUTE = { type: "mute", mixerId: "desk", strip: "channel/1", isMuted: true };
const WAIT = { type: "wait", durationSec: 2 };

/** Starts `actions`, each of which takes a second unless `executeAction` is given. */
function startCue(actions, executeAction = () => waitForDelay(1000)) {
  const controller = new AbortController();
  const statuses = actions.map(() => "pending");
  const onResult = (index, result) => (statuses[index] = result.errorCode ?? result.status);
  void runCue(actions, { signal: controller.signal, executeAction, onResult });
  return { statuses, controller };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it("runs the rest after a failed action", async () => {
  const { statuses } = startCue([SCENE, MUTE], async (action) => {
    if (action === SCENE) throw new StageError("refused");
  });
  await vi.runAllTimersAsync();
  expect(statuses).toEqual(["refused", "done"]);
});

it("starts independent actions together", async () => {
  const { statuses } = startCue([FADE, { ...FADE, strip: "channel/2" }, { type: "black" }]);
  await vi.advanceTimersByTimeAsync(1);
  expect(statuses).toEqual(["running", "running", "running"]);
});

it("keeps a scene and the actions of one strip in order", async () => {
  const { statuses } = startCue([SCENE, FADE, MUTE]);
  await vi.advanceTimersByTimeAsync(1500);
  expect(statuses).toEqual(["done", "running", "pending"]);
});

it("holds later actions during a wait", async () => {
  const { statuses } = startCue([WAIT, MUTE]);
  await vi.advanceTimersByTimeAsync(1999);
  expect(statuses).toEqual(["running", "pending"]);
});

it("starts nothing more after it is stopped", async () => {
  const { statuses, controller } = startCue([WAIT, MUTE]);
  await vi.advanceTimersByTimeAsync(500);
  controller.abort();
  await vi.runAllTimersAsync();
  expect(statuses).toEqual(["cancelled", "cancelled"]);
});
