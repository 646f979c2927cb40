import { File } from "expo-file-system";

/** Reads a picker's result, which on a phone is a file in the cache directory. */
export async function readPickedUri(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
