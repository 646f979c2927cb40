import type { MediaStore } from "@/lib/media/media-store";

/** A MediaStore over a directory of the browser's File System API. */
export function createHandleMediaStore(
  openDirectory: () => Promise<FileSystemDirectoryHandle>,
): MediaStore {
  const listFileNames = async (): Promise<string[]> => {
    const names: string[] = [];
    for await (const handle of (await openDirectory()).values()) {
      if (handle.kind === "file") names.push(handle.name);
    }
    return names;
  };
  return {
    put: async (name, bytes) => {
      const handle = await (await openDirectory()).getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(new Uint8Array(bytes));
      await stream.close();
    },
    get: async (name) => {
      if (!(await listFileNames()).includes(name)) return null;
      const handle = await (await openDirectory()).getFileHandle(name);
      return new Uint8Array(await (await handle.getFile()).arrayBuffer());
    },
    list: listFileNames,
    remove: async (name) => {
      if ((await listFileNames()).includes(name)) await (await openDirectory()).removeEntry(name);
    },
  };
}
