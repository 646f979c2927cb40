import { expect, test, vi } from "vitest";
import { expoSqlite } from "@/dev/libraries/storage";
import { deviceReaders } from "./device-readers";

vi.mock("expo-sqlite", () => expoSqlite);

const BYTES = Uint8Array.of(1);
const deserialize = vi.spyOn(expoSqlite, "deserializeDatabaseAsync");

test("each imported database gets a connection of its own", async () => {
  await deviceReaders.openDatabase(BYTES);
  expect(deserialize).toHaveBeenCalledWith(BYTES, { useNewConnection: true });
});

test("bytes that SQLite refuses reject", async () => {
  deserialize.mockRejectedValueOnce(new Error("file is not a database"));
  await expect(deviceReaders.openDatabase(BYTES)).rejects.toThrow("not a database");
});
