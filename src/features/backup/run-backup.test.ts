import { createBackupFileName } from "@worship/core/backup/backup-files";
import { beforeEach, expect, test, vi } from "vitest";
import { expoCrypto } from "@/dev/libraries/device";
import { reactNative } from "@/dev/libraries/react-native";
import { asyncStorage } from "@/dev/libraries/storage";
import { storeBackup } from "@/lib/backup/backup-commands";
import { runDailyBackup } from "./run-backup";
import { useBackupSettings } from "./use-backup-settings";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
vi.mock("expo-crypto", () => expoCrypto);
vi.mock("react-native", () => reactNative);
vi.mock("@/lib/backup/backup-commands", () => ({
  createBackupBytes: vi.fn(),
  storeBackup: vi.fn(),
}));
vi.mock("@/lib/device/share-file", () => ({}));
vi.mock("@/lib/settings/secret-storage", () => ({}));

const DEVICE_ID = "abcdef";
const STORED_NAMES = [1, 2, 3, 4, 5, 6, 7, 8].map((day) =>
  createBackupFileName(new Date(2026, 0, day), DEVICE_ID),
);

function runWithRemoval(remove) {
  const store = { list: async () => STORED_NAMES, remove };
  return runDailyBackup({ query: async () => [{}] }, { store, hasAccess: async () => true });
}

beforeEach(() => {
  useBackupSettings.setState({ deviceId: DEVICE_ID, lastBackupAt: null });
});

test("a failed removal of an expired backup does not fail the daily backup", async () => {
  const remove = vi.fn().mockRejectedValue(new Error("EACCES"));
  await expect(runWithRemoval(remove)).resolves.toBeUndefined();
  expect(remove).toHaveBeenCalledWith(STORED_NAMES[0]);
});

test("a failed daily backup removes no older backup", async () => {
  const remove = vi.fn();
  storeBackup.mockRejectedValueOnce(new Error("ENOSPC"));
  await expect(runWithRemoval(remove)).rejects.toThrow("ENOSPC");
  expect(remove).not.toHaveBeenCalled();
});
