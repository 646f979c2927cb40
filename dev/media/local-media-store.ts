import { Directory, Paths } from "expo-file-system";
import { createDirectoryMediaStore } from "@/release/media/directory-media-store";

/** Stores files in the app's documents directory. */
export const localMediaStore = createDirectoryMediaStore(async () => {
  const directory = new Directory(Paths.document, "media");
  directory.create({ idempotent: true });
  return directory;
});
