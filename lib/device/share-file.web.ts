import { sanitizeFileName } from "@worship/core/text/file-name";
import type { OutgoingFile } from "./outgoing-file";

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads `file`, because expo-sharing cannot share local files in a browser. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = sanitizeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
