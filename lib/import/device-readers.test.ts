import { deserializeDatabaseAsync } from "expo-sqlite";
import { expect, test, vi } from "vitest";
import { deviceReaders } from "./device-readers";

const BYTES = Uint8Array.of(1);
vi.mock("expo-sqlite", () => ({ deserializeDatabaseAsync: vi.fn() }));

test("each imported database gets a connection of its own", async () => {
  await deviceReaders.openDatabase(BYTES);
  expect(deserializeDatabaseAsync).toHaveBeenCalledWith(BYTES, { useNewConnection: true });
});

test("bytes that SQLite refuses reject", async () => {
  deserializeDatabaseAsync.mockRejectedValueOnce(new Error("file is not a database"));
  await expect(deviceReaders.openDatabase(BYTES)).rejects.toThrow("not a database");
});
