import { yieldToEventLoop } from "./timers";

const TIME_SLICE_MS = 30;

/** Returns a function to await between the steps of a long task. It yields once per TIME_SLICE_MS. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartMs = Date.now();
  };
}

/** Maps `items` in order, and yields to the event loop between time slices. */
export async function mapInTimeSlices<Input, Output>(
  items: Iterable<Input>,
  mapItem: (item: Input) => Output | Promise<Output>,
): Promise<Output[]> {
  const yieldIfDue = createTimeSlicer();
  const outputs: Output[] = [];
  for (const item of items) {
    outputs.push(await mapItem(item));
    await yieldIfDue();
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
