import { beforeEach, expect, test, vi } from "vitest";
import { asyncStorage } from "@/dev/libraries/storage";
import { readBackupSettings, restoreBackupSettings } from "./backup-settings";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));

beforeEach(async () => {
  vi.restoreAllMocks();
  await asyncStorage.clear();
});

test("a backup holds settings, but no device store or other key", async () => {
  for (const key of ["settings/general", "settings/assistant", "widgets/DailyVerse"])
    await asyncStorage.setItem(key, "{}");
  expect(await readBackupSettings()).toEqual({ general: "{}" });
});

test("a restore writes no device store", async () => {
  await restoreBackupSettings({ general: "{}", assistant: "{}" });
  expect(await asyncStorage.getAllKeys()).toEqual(["settings/general"]);
});

test("a refused write rejects the restore", async () => {
  vi.spyOn(asyncStorage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));
  await expect(restoreBackupSettings({ general: "{}" })).rejects.toThrow("SQLITE_FULL");
});
