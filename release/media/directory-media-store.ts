import { type Directory, File } from "expo-file-system";
import type { MediaStore } from "@/lib/media/media-store";

/** Android's document providers append no extension for this type. */
const BINARY_MIME_TYPE = "application/octet-stream";

/** URIs that end in the file's name. Cloud providers such as Google Drive use opaque ids instead. */
const PATH_URI_PATTERN = /^(file:|content:\/\/com\.android\.externalstorage\.)/;

/** Only `info()` has an opaque URI's display name, in listing order, which must not have changed. */
function readDisplayNames(directory: Directory, uris: readonly string[]): string[] {
  const names = directory.info().files ?? [];
  const currentUris = directory.list().map(({ uri }) => uri);
  if (names.length !== uris.length || currentUris.join() !== uris.join()) {
    throw new Error(`The listing of ${directory.uri} changed while it was read`);
  }
  return names;
}

function listFilesByName(directory: Directory): Map<string, File> {
  const entries = directory.list();
  const names = PATH_URI_PATTERN.test(directory.uri)
    ? entries.map(({ name }) => name)
    : readDisplayNames(
        directory,
        entries.map(({ uri }) => uri),
      );
  return new Map(
    entries.flatMap((entry, index) =>
      entry instanceof File ? [[names[index]!, entry] as const] : [],
    ),
  );
}

/** A MediaStore over a directory. Files are found by listing, because a content URI has no child paths. */
export function createDirectoryMediaStore(openDirectory: () => Promise<Directory>): MediaStore {
  const findFile = async (name: string): Promise<File | undefined> =>
    listFilesByName(await openDirectory()).get(name);
  return {
    put: async (name, bytes) => {
      // Not every document provider truncates a file that is opened for writing.
      (await findFile(name))?.delete();
      (await openDirectory()).createFile(name, BINARY_MIME_TYPE).write(bytes);
    },
    get: async (name) => (await findFile(name))?.bytes() ?? null,
    list: async () => [...listFilesByName(await openDirectory()).keys()],
    remove: async (name) => (await findFile(name))?.delete(),
  };
}
