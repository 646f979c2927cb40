import { createHash, randomBytes } from "node:crypto";
import { gunzipSync } from "node:zlib";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createLargeBackupContent } from "@/dev/testing/large-backup";
import { computeChecksum } from "@/dev/testing/node-checksum";
import { BACKUP_SIGNATURE, createBackupFileName, listExpiredBackups } from "./backup-files";
import { decodeBackup } from "./decode-backup";
import { encodeBackup } from "./encode-backup";

const CONTENT = {
  createdAt: "2027-01-08T10:00:00.000Z",
  schemaVersion: 1,
  settings: {},
  tables: { songs: [{ title: "धन्यवाद", tempo: 72, artist: null }] },
};
const plainBytes = await encodeBackup(CONTENT, null);
const encryptedBytes = await encodeBackup(CONTENT, {
  passphrase: "still waters",
  getRandomBytes: randomBytes,
});

test("any text round-trips", async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "binary" }), async (title) => {
      const content = { ...CONTENT, tables: { songs: [{ title }] } };
      expect(await decodeBackup(await encodeBackup(content, null), null)).toEqual(content);
    }),
  );
});

test.each([0, Infinity])(
  "the payload is standard gzip when maxCompressedByteCount is %d",
  async (maxCompressedByteCount) => {
    const content = createLargeBackupContent(300);
    const bytes = await encodeBackup(content, null, { maxCompressedByteCount });
    const payload = bytes.subarray(BACKUP_SIGNATURE.length + 2, -32);
    expect(JSON.parse(gunzipSync(payload))).toEqual(content);
  },
);

const lengthsAtChunkBoundaries = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((chunkCount) =>
  [-3, -2, -1, 0, 1, 2, 3].map((offset) => chunkCount * 32 * 1024 + offset),
);

test.each(lengthsAtChunkBoundaries)("uncompressed JSON of %i bytes round-trips", async (length) => {
  const createContent = (general) => ({ ...CONTENT, tables: {}, settings: { general } });
  const content = createContent("x".repeat(length - JSON.stringify(createContent("")).length));
  const bytes = await encodeBackup(content, null, { computeChecksum, maxCompressedByteCount: 0 });
  expect(await decodeBackup(bytes, null, computeChecksum)).toEqual(content);
});

test("the right passphrase opens an encrypted backup", async () => {
  expect(await decodeBackup(encryptedBytes, "still waters")).toEqual(CONTENT);
});

test.each([
  [null, "passphrase-required"],
  ["green pastures", "wrong-passphrase"],
])("the passphrase %j gives %s", async (passphrase, code) => {
  await expect(decodeBackup(encryptedBytes, passphrase)).rejects.toMatchObject({ code });
});

const byteIndex = fc.integer({ min: BACKUP_SIGNATURE.length, max: plainBytes.length - 1 });

test("any changed byte is reported as damage", async () => {
  await fc.assert(
    fc.asyncProperty(byteIndex, async (index) => {
      await expect(
        decodeBackup(plainBytes.with(index, plainBytes[index] ^ 1), null),
      ).rejects.toMatchObject({ code: "damaged" });
    }),
  );
});

test("any truncation is reported as damage", async () => {
  await fc.assert(
    fc.asyncProperty(byteIndex, async (index) => {
      await expect(decodeBackup(plainBytes.subarray(0, index), null)).rejects.toMatchObject({
        code: "damaged",
      });
    }),
  );
});

test("a later format version is refused", async () => {
  const content = plainBytes.subarray(0, -32).with(BACKUP_SIGNATURE.length, 2);
  const bytes = Buffer.concat([content, createHash("sha256").update(content).digest()]);
  await expect(decodeBackup(bytes, null)).rejects.toMatchObject({ code: "newer-format" });
});

test("only this device's oldest daily backups expire", () => {
  const listNames = (deviceId) =>
    Array.from({ length: 8 }, (_, day) =>
      createBackupFileName(new Date(2027, 0, day + 1), deviceId),
    );
  expect(
    listExpiredBackups([...listNames("aaa"), ...listNames("bbb"), ...listNames(null)], "aaa"),
  ).toEqual([listNames("aaa")[0]]);
});
