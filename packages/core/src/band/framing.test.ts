import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { createMessageReader, encodeMessage } from "./framing";

function createReader() {
  const messages = [];
  const onOversize = vi.fn();
  const readChunk = createMessageReader({
    maxBytes: 100_000,
    onMessage: (message) => messages.push(message),
    onOversize,
  });
  return { messages, onOversize, readChunk };
}

test("messages survive any chunk size", () => {
  const text = fc.string({ unit: "grapheme", maxLength: 800, size: "max" });
  fc.assert(
    fc.property(
      fc.array(text, { maxLength: 4 }),
      fc.integer({ min: 1, max: 3000 }),
      (texts, chunkSize) => {
        const { messages, readChunk } = createReader();
        const stream = Buffer.concat(texts.map(encodeMessage));
        for (let offset = 0; offset < stream.length; offset += chunkSize)
          readChunk(stream.subarray(offset, offset + chunkSize));
        expect(messages).toEqual(texts);
      },
    ),
  );
});

test("a malformed message is skipped and the next one is read", () => {
  const { messages, readChunk } = createReader();
  readChunk(encodeMessage("first").fill(0, 8));
  readChunk(encodeMessage("second"));
  expect(messages).toEqual(["second"]);
});

test("a message that would inflate past the limit is refused from its header", () => {
  const { onOversize, readChunk } = createReader();
  readChunk(encodeMessage("x".repeat(200_000)).subarray(0, 8));
  expect(onOversize).toHaveBeenCalledOnce();
});
