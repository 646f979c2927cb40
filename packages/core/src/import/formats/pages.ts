import type { ExtractedText } from "../import-readers";
import { readSignature } from "../parsers/bytes";
import { readSheet } from "../sheet/read-sheet";
import type { FormatEntry, SongFormat } from "../song-format";

/** JPEG, PNG, WebP, GIF and BMP. */
const IMAGE_SIGNATURE_PATTERN = /^(?:\xFF\xD8\xFF|\x89PNG|RIFF[^]{4}WEBP|GIF8[79]a|BM[^]{4}\0{4})/;

/** A PDF that draws its widest letter with extra advance reads "W ho". In English, "W" is no word. */
function joinSplitCapitals(text: string): string {
  return / the /.test(text) ? text.replace(/\bW (?=[a-z])/g, "W") : text;
}

function readPages(
  { text, isRecognized }: ExtractedText,
  fileStem: string,
): Promise<Iterable<FormatEntry>> {
  return readSheet(joinSplitCapitals(text), { fileStem, isRecognized, isPrinted: true });
}

export const pdfFormat: SongFormat<Uint8Array> = {
  name: "PDF",
  matchesContent: (bytes) => /%PDF-\d/.test(readSignature(bytes, 256)),
  readSongs: async (bytes, { readers, signal, fileStem }) =>
    readPages(await readers.readPdf(bytes, signal), fileStem),
};

export const imageFormat: SongFormat<Uint8Array> = {
  name: "OCR",
  matchesContent: (bytes) => IMAGE_SIGNATURE_PATTERN.test(readSignature(bytes, 12)),
  readSongs: async (bytes, { readers, signal, fileStem }) =>
    readPages(await readers.recognizeImage(bytes, signal), fileStem),
};
