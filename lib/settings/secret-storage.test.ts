import { setItemAsync } from "expo-secure-store";
import { expect, test, vi } from "vitest";
import { readSecret, writeSecret } from "./secret-storage";

const NAME = "backupPassphrase";

vi.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: vi.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

test("a secret is stored for this device only", async () => {
  await writeSecret(NAME, "selah");
  expect(setItemAsync).toHaveBeenCalledWith(NAME, "selah", { keychainAccessible: 6 });
});

test("writing null deletes the secret", async () => {
  await writeSecret(NAME, "selah");
  await writeSecret(NAME, null);
  expect(await readSecret(NAME)).toBeNull();
});

test("a refused write rejects", async () => {
  setItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));
  await expect(writeSecret(NAME, "selah")).rejects.toThrow("not allowed");
});
