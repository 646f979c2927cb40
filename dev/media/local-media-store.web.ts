import { createHandleMediaStore } from "@/release/media/handle-media-store";

/** Stores files in the origin-private file system, because expo-file-system has no web support. */
export const localMediaStore = createHandleMediaStore(async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle("media", { create: true }),
);
