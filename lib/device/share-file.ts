import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sanitizeFileName } from "@worship/core/text/file-name";
import type { OutgoingFile } from "./outgoing-file";

/** Opens the share sheet for `file`, written to the cache directory. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, sanitizeFileName(name));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
