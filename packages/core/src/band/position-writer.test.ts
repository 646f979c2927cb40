import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createPosition } from "@/dev/band/band-fixtures";
import { createPositionWriter } from "./position-writer";

const HOUR_MS = 3_600_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createWriter(write = async () => {}) {
  const options = {
    initialPosition: createPosition(0),
    writePosition: vi.fn(write),
    onConnectionChange: vi.fn(),
  };
  return { ...options, writer: createPositionWriter(options) };
}

test("an idle host writes 900 times an hour", async () => {
  const { writePosition } = createWriter();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(writePosition).toHaveBeenCalledTimes(900);
});

test("continuous scrolling writes once a second", async () => {
  const { writer, writePosition } = createWriter();
  for (let step = 1; step <= 600; step++) {
    writer.publish(createPosition(0, step / 100));
    await vi.advanceTimersByTimeAsync(100);
  }
  expect(writePosition).toHaveBeenCalledTimes(60);
});

test("an item change is written at once", () => {
  const { writer, writePosition } = createWriter();
  writer.publish(createPosition(1));
  expect(writePosition).toHaveBeenCalledWith(createPosition(1));
});

test("an outage queues no further writes", async () => {
  const { writer, writePosition } = createWriter(() => new Promise(() => {}));
  for (const itemIndex of [1, 2, 3]) writer.publish(createPosition(itemIndex));
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(writePosition).toHaveBeenCalledOnce();
});

test("a write that is pending for 10 s reports a lost connection", async () => {
  const { writer, onConnectionChange } = createWriter(() => new Promise(() => {}));
  writer.publish(createPosition(1));
  await vi.advanceTimersByTimeAsync(10_000);
  expect(onConnectionChange).toHaveBeenLastCalledWith(false);
});
