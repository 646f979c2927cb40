import { beforeEach, expect, test, vi } from "vitest";
import { expoCrypto } from "@/dev/libraries/device";
import { expo } from "@/dev/libraries/expo";
import { expoFileSystem, File, filesByUri } from "@/dev/libraries/expo-file-system";
import { asyncStorage, expoSecureStore } from "@/dev/libraries/storage";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { readSecret, writeSecret } from "../settings/secret-storage";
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

test("no setting, secret or file remains", async () => {
  await asyncStorage.setItem("settings/general", "{}");
  await writeSecret("backupPassphrase", "selah");
  new File("file:///documents/cue-videos/welcome.mp4").create();
  await deleteAllData(database, []);
  expect(await asyncStorage.getAllKeys()).toEqual([]);
  expect(await readSecret("backupPassphrase")).toBeNull();
  expect(filesByUri.size).toBe(0);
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
