import { expect, test, vi } from "vitest";
import { expoSecureStore } from "@/dev/libraries/storage";
import { readSecret, writeSecret } from "./secret-storage";

vi.mock("expo-secure-store", () => expoSecureStore);

const NAME = "backupPassphrase";
const setItem = vi.spyOn(expoSecureStore, "setItemAsync");

test("a secret is stored for this device only", async () => {
  await writeSecret(NAME, "selah");
  expect(setItem).toHaveBeenCalledWith(NAME, "selah", {
    keychainAccessible: expoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test("writing null deletes the secret", async () => {
  await writeSecret(NAME, "selah");
  await writeSecret(NAME, null);
  expect(await readSecret(NAME)).toBeNull();
});

test("a refused write rejects", async () => {
  setItem.mockRejectedValueOnce(new Error("User interaction is not allowed"));
  await expect(writeSecret(NAME, "selah")).rejects.toThrow("not allowed");
});
