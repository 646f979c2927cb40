import type { MediaStore } from "@/lib/media/media-store";

async function openMediaDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle("media", { create: true });
}

async function listFileNames(): Promise<string[]> {
  return Array.fromAsync((await openMediaDirectory()).keys());
}

/** Stores files in the origin-private file system, because expo-file-system has no web support. */
export const localMediaStore: MediaStore = {
  put: async (name, bytes) => {
    const handle = await (await openMediaDirectory()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
  },
  get: async (name) => {
    if (!(await listFileNames()).includes(name)) return null;
    const handle = await (await openMediaDirectory()).getFileHandle(name);
    return new Uint8Array(await (await handle.getFile()).arrayBuffer());
  },
  list: listFileNames,
  remove: async (name) => {
    if ((await listFileNames()).includes(name))
      await (await openMediaDirectory()).removeEntry(name);
  },
};
