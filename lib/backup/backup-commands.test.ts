import { expect, test, vi } from "vitest";
import { storeBackup } from "./backup-commands";

vi.mock("./backup-settings", () => ({}));
vi.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));

const BYTES = Uint8Array.of(1, 2, 3);

function createStore(overrides) {
  return { put: async () => {}, get: async () => BYTES, remove: vi.fn(), ...overrides };
}

test("a backup that reads back equal is kept", async () => {
  const store = createStore();
  await storeBackup(store, "backup", BYTES);
  expect(store.remove).not.toHaveBeenCalled();
});

test("a backup that reads back differently is reported", async () => {
  const store = createStore({ get: async () => BYTES.subarray(1) });
  await expect(storeBackup(store, "backup", BYTES)).rejects.toMatchObject({ code: "not-verified" });
});

test("a failed write leaves no partial file", async () => {
  const store = createStore({ put: () => Promise.reject(new Error("Disk full")) });
  await expect(storeBackup(store, "backup", BYTES)).rejects.toThrow("Disk full");
  expect(store.remove).toHaveBeenCalledWith("backup");
});
