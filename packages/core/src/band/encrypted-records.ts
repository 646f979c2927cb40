import type { Cipher } from "@noble/ciphers/utils.js";
import { concatBytes } from "@noble/hashes/utils.js";

/** A record is `[plaintext length: 1 byte][ciphertext][tag]`, and its index is its nonce. */
const TAG_BYTES = 16;
const NONCE_BYTES = 12;
/** Short records let a member see progress while a large set arrives over Bluetooth. */
const MAX_PLAINTEXT_BYTES = 255;

/** An authenticated cipher with its key applied. */
export type CipherFactory = (nonce: Uint8Array) => Cipher;
export type RecordEncoder = (plaintext: Uint8Array) => Uint8Array;

interface RecordHandlers {
  readonly onData: (plaintext: Uint8Array) => void;
  /** Called once for a record that is not authentic. The rest of the stream is ignored. */
  readonly onInvalidRecord: (recordIndex: number) => void;
}

function createNonce(recordIndex: number): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(0, recordIndex);
  return nonce;
}

/** Empty plaintext gives one empty record. */
export function createRecordEncoder(createCipher: CipherFactory): RecordEncoder {
  let recordIndex = 0;
  return (plaintext) => {
    const recordCount = Math.max(1, Math.ceil(plaintext.length / MAX_PLAINTEXT_BYTES));
    const records = new Uint8Array(plaintext.length + recordCount * (1 + TAG_BYTES));
    for (let index = 0; index < recordCount; index++) {
      const startOffset = index * MAX_PLAINTEXT_BYTES;
      const part = plaintext.subarray(startOffset, startOffset + MAX_PLAINTEXT_BYTES);
      const recordOffset = index * (1 + MAX_PLAINTEXT_BYTES + TAG_BYTES);
      records[recordOffset] = part.length;
      records.set(createCipher(createNonce(recordIndex++)).encrypt(part), recordOffset + 1);
    }
    return records;
  };
}

/** Returns null when the tag does not match. */
function decryptRecord(cipher: Cipher, ciphertext: Uint8Array): Uint8Array | null {
  try {
    return cipher.decrypt(ciphertext);
  } catch {
    return null;
  }
}

/** Returns a function that takes a stream's chunks and reports the plaintext of each record. */
export function createRecordReader(
  createCipher: CipherFactory,
  { onData, onInvalidRecord }: RecordHandlers,
): (chunk: Uint8Array) => void {
  let unreadBytes: Uint8Array = new Uint8Array();
  let recordIndex = 0;
  let hasFailed = false;
  return (chunk) => {
    if (hasFailed) return;
    unreadBytes = concatBytes(unreadBytes, chunk);
    while (unreadBytes.length > 0) {
      const recordLength = 1 + unreadBytes[0]! + TAG_BYTES;
      if (unreadBytes.length < recordLength) return;
      const cipher = createCipher(createNonce(recordIndex));
      const plaintext = decryptRecord(cipher, unreadBytes.subarray(1, recordLength));
      if (!plaintext) {
        hasFailed = true;
        return onInvalidRecord(recordIndex);
      }
      unreadBytes = unreadBytes.subarray(recordLength);
      recordIndex++;
      onData(plaintext);
    }
  };
}
