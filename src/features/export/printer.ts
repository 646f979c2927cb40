import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

/** A4 in points. Only iOS reads `margins`; Android takes them from the document's `@page` rule. */
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 42, right: 42, bottom: 42, left: 42 },
};

/** Converts HTML to PDF bytes. Null on a platform that makes PDFs only through its print dialog. */
export const createPdf: ((html: string) => Promise<Uint8Array>) | null = async (html) => {
  const file = new File((await printToFileAsync({ html, ...PAGE_OPTIONS })).uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
};

/** Opens the system's print dialog. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...PAGE_OPTIONS });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog.
    if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error;
  }
}
