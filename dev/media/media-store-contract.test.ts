import { afterEach, describe, expect, test, vi } from "vitest";
import { expoFileSystem } from "../libraries/expo-file-system";
import { reactNative } from "../libraries/react-native";
import { asyncStorage } from "../libraries/storage";

vi.mock("expo-file-system", () => expoFileSystem);
vi.mock("react-native", () => reactNative);
vi.mock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
vi.mock("idb-keyval", () => {
  const values = new Map();
  return { get: async (key) => values.get(key), set: async (key, value) => values.set(key, value) };
});

function createDirectoryHandle() {
  const files = new Map();
  return {
    queryPermission: async () => "granted",
    values: () => [...files.keys()].map((name) => ({ kind: "file", name })),
    removeEntry: async (name) => files.delete(name),
    getFileHandle: async (name) => ({
      getFile: async () => new Blob([files.get(name)]),
      createWritable: async () => ({
        write: async (bytes) => files.set(name, bytes),
        close: async () => undefined,
      }),
    }),
  };
}

const privateDirectory = createDirectoryHandle();
vi.stubGlobal("showDirectoryPicker", async () => createDirectoryHandle());
vi.stubGlobal("navigator", {
  storage: { getDirectory: async () => ({ getDirectoryHandle: async () => privateDirectory }) },
});

async function grantChosenStore({ releaseMediaStores: [provider] }) {
  await provider.requestAccess();
  return provider.store;
}

describe.each([
  ["the local store on a phone", (await import("./local-media-store")).localMediaStore],
  ["the local store in a browser", (await import("./local-media-store.web")).localMediaStore],
  [
    "the chosen directory on a phone",
    await grantChosenStore(await import("@/release/media/chosen-directory")),
  ],
  [
    "the chosen directory in a browser",
    await grantChosenStore(await import("@/release/media/chosen-directory.web")),
  ],
])("%s", (_, store) => {
  const bytes = Uint8Array.of(0, 1, 255);

  afterEach(async () => {
    for (const name of await store.list()) await store.remove(name);
  });

  test("returns the bytes that were put", async () => {
    await store.put("गीत.bin", bytes);
    expect(await store.get("गीत.bin")).toEqual(bytes);
  });

  test("replaces a file with shorter content", async () => {
    await store.put("a.bin", bytes);
    await store.put("a.bin", Uint8Array.of(7));
    expect(await store.get("a.bin")).toEqual(Uint8Array.of(7));
  });

  test("returns null for a missing file", async () => {
    expect(await store.get("missing.bin")).toBeNull();
  });

  test("lists only the files that were not removed", async () => {
    await store.put("a.bin", bytes);
    await store.put("b.bin", bytes);
    await store.remove("a.bin");
    expect(await store.list()).toEqual(["b.bin"]);
  });

  test("ignores the removal of a missing file", async () => {
    await expect(store.remove("missing.bin")).resolves.toBeUndefined();
  });
});
