import { Directory, File, Paths } from "expo-file-system";
import type { MediaStore } from "@/lib/media/media-store";

function openMediaDirectory(): Directory {
  const directory = new Directory(Paths.document, "media");
  directory.create({ idempotent: true });
  return directory;
}

/** Stores files in the app's documents directory. */
export const localMediaStore: MediaStore = {
  put: async (name, bytes) => new File(openMediaDirectory(), name).write(bytes),
  get: async (name) => {
    const file = new File(openMediaDirectory(), name);
    return file.exists ? file.bytes() : null;
  },
  list: async () =>
    openMediaDirectory()
      .list()
      .map(({ name }) => name),
  remove: async (name) => {
    const file = new File(openMediaDirectory(), name);
    if (file.exists) file.delete();
  },
};
