import { get, set } from "idb-keyval";
import type { MediaStoreProvider } from "@/lib/media/media-store";
import { createHandleMediaStore } from "./handle-media-store";

interface PickedDirectoryHandle extends FileSystemDirectoryHandle {
  queryPermission(options: typeof READ_WRITE): Promise<PermissionState>;
}

/** Only Chromium has this picker, and TypeScript's DOM types lack it. */
declare const showDirectoryPicker: (options: typeof READ_WRITE) => Promise<PickedDirectoryHandle>;

const READ_WRITE = { mode: "readwrite" } as const;
const HANDLE_KEY = "media/directory-handle";

async function openDirectory(): Promise<PickedDirectoryHandle> {
  const handle = await get<PickedDirectoryHandle>(HANDLE_KEY);
  if (!handle) throw new Error("No directory is granted; call requestAccess first");
  return handle;
}

const provider: MediaStoreProvider = {
  id: "chosen-directory",
  store: createHandleMediaStore(openDirectory),
  hasAccess: () =>
    openDirectory().then(
      async (handle) => (await handle.queryPermission(READ_WRITE)) === "granted",
      () => false,
    ),
  requestAccess: async () => {
    // The picker rejects when the user cancels.
    const handle = await showDirectoryPicker(READ_WRITE).catch(() => null);
    if (handle) await set(HANDLE_KEY, handle);
    return handle !== null;
  },
};

export const releaseMediaStores: readonly MediaStoreProvider[] =
  typeof showDirectoryPicker === "function" ? [provider] : [];
