import { chacha20poly1305 } from "@noble/ciphers/chacha.js";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { createRecordEncoder, createRecordReader } from "./encrypted-records";

const createCipher = (nonce) => chacha20poly1305(new Uint8Array(32), nonce);

function createReader() {
  const plaintexts = [];
  const onInvalidRecord = vi.fn();
  const readChunk = createRecordReader(createCipher, {
    onData: (plaintext) => plaintexts.push(plaintext),
    onInvalidRecord,
  });
  return { plaintexts, onInvalidRecord, readChunk };
}

test("plaintext survives any chunk size", () => {
  const writes = fc.array(fc.uint8Array({ maxLength: 800, size: "max" }), { maxLength: 4 });
  fc.assert(
    fc.property(writes, fc.integer({ min: 1, max: 600 }), (expected, chunkSize) => {
      const { plaintexts, readChunk } = createReader();
      const stream = Buffer.concat(expected.map(createRecordEncoder(createCipher)));
      for (let offset = 0; offset < stream.length; offset += chunkSize)
        readChunk(stream.subarray(offset, offset + chunkSize));
      expect(Buffer.concat(plaintexts).equals(Buffer.concat(expected))).toBe(true);
    }),
  );
});

test("a record with any bit flipped delivers nothing", () => {
  const record = createRecordEncoder(createCipher)(new Uint8Array(10));
  fc.assert(
    fc.property(fc.nat(record.length - 1), fc.nat(7), (byteIndex, bitIndex) => {
      const { plaintexts, readChunk } = createReader();
      readChunk(record.map((byte, index) => (index === byteIndex ? byte ^ (1 << bitIndex) : byte)));
      expect(plaintexts).toEqual([]);
    }),
  );
});

test("a repeated record is invalid", () => {
  const { onInvalidRecord, readChunk } = createReader();
  const record = createRecordEncoder(createCipher)(new Uint8Array(10));
  readChunk(record);
  readChunk(record);
  expect(onInvalidRecord.mock.calls).toEqual([[1]]);
});
