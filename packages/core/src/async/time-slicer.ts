import { yieldToEventLoop } from "./timers";

export interface SliceSchedule {
  /** How long a task may run before its first wait. */
  readonly firstSliceMs: number;
  /** Yields the thread, then resolves with the length of the next slice in milliseconds. */
  readonly waitForNextSlice: () => Promise<number>;
}

const FOREGROUND_SLICE_MS = 30;

/** For a task that the user is waiting for. */
const FOREGROUND_SCHEDULE: SliceSchedule = {
  firstSliceMs: FOREGROUND_SLICE_MS,
  waitForNextSlice: async () => {
    await yieldToEventLoop();
    return FOREGROUND_SLICE_MS;
  },
};

/** Returns a function to await between the steps of a long task. It yields when a slice has ended. */
export function createTimeSlicer(
  schedule: SliceSchedule = FOREGROUND_SCHEDULE,
): () => Promise<void> {
  let sliceEndMs = Date.now() + schedule.firstSliceMs;
  return async () => {
    if (Date.now() < sliceEndMs) return;
    const sliceMs = await schedule.waitForNextSlice();
    sliceEndMs = Date.now() + sliceMs;
  };
}

/** Maps `items` in order, and yields between time slices. */
export async function mapInTimeSlices<Input, Output>(
  items: Iterable<Input>,
  mapItem: (item: Input) => Output | Promise<Output>,
  schedule?: SliceSchedule,
): Promise<Output[]> {
  const yieldIfDue = createTimeSlicer(schedule);
  const outputs: Output[] = [];
  for (const item of items) {
    await yieldIfDue();
    outputs.push(await mapItem(item));
  }
  return outputs;
}

/** Feeds `bytes` to `stream` in chunks of `chunkLength`, and yields between time slices. */
export async function pushInTimeSlices(
  stream: { push(chunk: Uint8Array, isFinal: boolean): void },
  bytes: Uint8Array,
  chunkLength: number,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    const endOffset = offset + chunkLength;
    stream.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    await yieldIfDue();
  }
}
