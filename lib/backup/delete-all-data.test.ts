import { beforeEach, expect, test, vi } from "vitest";
import { expoCrypto } from "@/dev/libraries/device";
import { expo } from "@/dev/libraries/expo";
import { expoFileSystem, File, filesByUri } from "@/dev/libraries/expo-file-system";
import { asyncStorage, expoSecureStore } from "@/dev/libraries/storage";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { createTestSong } from "@/dev/testing/sample-songs";
import { readSecret, writeSecret } from "../settings/secret-storage";
import { listSongSummaries, saveSongs } from "../songs/song-repository";
import { deleteAllData } from "./delete-all-data";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
vi.mock("expo", () => expo);
vi.mock("expo-crypto", () => expoCrypto);
vi.mock("expo-file-system", () => expoFileSystem);
vi.mock("expo-secure-store", () => expoSecureStore);

let database, reloadApp;

beforeEach(async () => {
  vi.restoreAllMocks();
  reloadApp = vi.spyOn(expo, "reloadAppAsync");
  database = await createMemoryDatabase();
});

test("no song remains", async () => {
  await database.write([], (transaction) => saveSongs(transaction, [createTestSong()]));
  await deleteAllData(database, []);
  expect(await listSongSummaries(database)).toEqual([]);
});

test("no setting remains", async () => {
  await asyncStorage.setItem("settings/general", "{}");
  await deleteAllData(database, []);
  expect(await asyncStorage.getAllKeys()).toEqual([]);
});

test("no secret remains", async () => {
  await writeSecret("backupPassphrase", "selah");
  await deleteAllData(database, []);
  expect(await readSecret("backupPassphrase")).toBeNull();
});

test("no cue video remains", async () => {
  new File("file:///documents/cue-videos/welcome.mp4").create();
  await deleteAllData(database, []);
  expect(filesByUri.size).toBe(0);
});

test("only import photos are removed from a media store", async () => {
  const names = ["import-photo-1.jpg", "library.wmbbackup", "wedding.jpg"];
  const store = { list: async () => names, remove: vi.fn() };
  await deleteAllData(database, [{ store, hasAccess: async () => true }]);
  expect(store.remove.mock.calls).toEqual([["import-photo-1.jpg"]]);
});

test("a media store without access does not stop the deletion", async () => {
  await deleteAllData(database, [{ hasAccess: async () => false }]);
  expect(reloadApp).toHaveBeenCalledOnce();
});

test("a refused deletion rejects and does not restart the app", async () => {
  vi.spyOn(expoSecureStore, "deleteItemAsync").mockRejectedValue(new Error("Keystore is locked"));
  await expect(deleteAllData(database, [])).rejects.toThrow("Keystore is locked");
  expect(reloadApp).not.toHaveBeenCalled();
});
