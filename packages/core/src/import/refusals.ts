import { ImportError, type ImportErrorCode } from "./import-errors";
import { decodeBytes, readSignature } from "./parsers/bytes";
import { getRootName } from "./parsers/xml";
import { readZipText, type ZipArchive } from "./parsers/zip";

/** A pattern, the remedy's code and the format's name. */
type Refusal = readonly [RegExp, ImportErrorCode, string];

const COMPOUND_FILE_SIGNATURE = "\xD0\xCF\x11\xE0";

/** Matched against the stream names of a Microsoft compound file. */
const COMPOUND_FILE_REFUSALS: readonly Refusal[] = [
  [/EncryptedPackage/, "password-protected", "Microsoft Office"],
  [/PowerPoint Document/, "unsupported-slides", "PowerPoint 97-2003 (.ppt)"],
  [/WordDocument/, "unsupported-document", "Word 97-2003 (.doc)"],
  [/Workbook/, "unsupported-format", "Excel 97-2003 (.xls)"],
  [/^/, "unsupported-document", "Microsoft Office 97-2003"],
];

const SIGNATURE_REFUSALS: readonly Refusal[] = [
  [/^\xFFWPC/, "unsupported-document", "WordPerfect"],
  [/^Rar!\x1A/, "unsupported-archive", "RAR"],
  [/^7z\xBC\xAF/, "unsupported-archive", "7-Zip"],
  [/^\x1F\x8B/, "unsupported-archive", "gzip"],
  [/^[^]{257}ustar[\0 ][0 ]/, "unsupported-archive", "tar"],
  [/^\0[^]{3}ftyp(?:hei|mif1|avif)/, "unsupported-image", "HEIC/AVIF"],
  [/^(?:II\*\0|MM\0\*)/, "unsupported-image", "TIFF"],
  [/^\0[^]{3}ftyp/, "unsupported-media", "MP4"],
  [/^(?:ID3[\x02-\x04]|\xFF[\xF2\xF3\xFB])/, "unsupported-media", "MP3"],
  [/^RIFF[^]{4}(?:WAVE|AVI )/, "unsupported-media", "WAV/AVI"],
  [/^(?:OggS\0|fLaC)/, "unsupported-media", "Ogg/FLAC"],
  [/^MThd\0/, "unsupported-score", "MIDI"],
  [/^\x0FSIBELIUS/, "unsupported-score", "Sibelius"],
  [/^ENIGMA BINARY/, "unsupported-score", "Finale"],
  [/^.FICHIER GUITAR/, "unsupported-score", "Guitar Pro"],
  [/^[^]{4}Standard (?:Jet|ACE) DB/, "unsupported-format", "Microsoft Access (.mdb)"],
  [/^bplist0/, "unsupported-format", "OnSong archive (Apple property list)"],
];

/** Matched against a package's media type and entry paths, one per line. */
const PACKAGE_REFUSALS: readonly Refusal[] = [
  [/^xl\/workbook\./m, "unsupported-format", "Excel (.xlsx)"],
  [/opendocument\.spreadsheet/, "unsupported-format", "OpenDocument (.ods)"],
  [/opendocument\.presentation/, "unsupported-slides", "OpenDocument (.odp)"],
  [/^Index\/Slide.*\.iwa$/m, "unsupported-slides", "Keynote"],
  [/^Index\/Document\.iwa$/m, "unsupported-document", "Pages"],
  [/^application\/epub/, "unsupported-document", "EPUB"],
  [/^[^/\n]+\.mscx$/m, "unsupported-score", "MuseScore"],
  [/^Content\/score\.gpif$/m, "unsupported-score", "Guitar Pro"],
  [/^OnSong\.sqlite3$/m, "unsupported-format", "OnSong backup"],
];

function throwMatchingRefusal(refusals: readonly Refusal[], text: string): void {
  const [, code, name] = refusals.find(([pattern]) => pattern.test(text)) ?? [];
  if (code) throw new ImportError(code, `content is ${name}`, name);
}

/** Throws an ImportError that names the format when `bytes` are a known format without a reader. */
export function assertSupportedBytes(bytes: Uint8Array): void {
  const signature = readSignature(bytes, 264);
  if (signature.startsWith(COMPOUND_FILE_SIGNATURE))
    throwMatchingRefusal(COMPOUND_FILE_REFUSALS, decodeBytes(bytes, "utf-16le"));
  throwMatchingRefusal(SIGNATURE_REFUSALS, signature);
}

/** Throws when `archive` is one document of another program, and not a collection of song files. */
export async function assertSupportedPackage(archive: ZipArchive): Promise<void> {
  const lines = [await readZipText(archive, "mimetype"), ...archive.map(({ path }) => path)];
  throwMatchingRefusal(PACKAGE_REFUSALS, lines.join("\n"));
}

/** A damaged quotation mark leaves a stray control character. Binary data has about 8%. */
const MAX_CONTROL_CHARACTER_RATIO = 0.01;

/** Throws when `text`, which no structured format matched, is binary data, CSV, XML or JSON. */
export function assertPlainText(text: string): void {
  const controlCount = text.length - text.replace(/[\u0001-\u0008\u000E-\u0019]+/g, "").length;
  if (text.includes("\0") || controlCount > MAX_CONTROL_CHARACTER_RATIO * text.length)
    throw new ImportError("unsupported-format", "text has control characters");
  if (/^(?:"[^"\n]*"[,;]+){2}|^(?:[^\s,;"][^,;"\n]*[,;]+){2,12}"\S/.test(text.slice(0, 400)))
    throw new ImportError("unsupported-format", "CSV has no Title and Lyrics columns", "CSV");
  const rootName = getRootName(text);
  if (
    /^\s*<\?xml/.test(text) ||
    (rootName.length > 1 && text.toLowerCase().includes(`</${rootName}>`))
  )
    throw new ImportError(
      "unsupported-format",
      `root element is "${rootName}"`,
      `XML <${rootName}>`,
    );
  if (
    /^\s*(?:\[\s*)*(?:\{\s*"[^"\n]*"\s*:|\[\s*"[^"\n]*"\s*[,\]]|[[{]\s*[\]}]\s*$)/.test(
      text.slice(0, 200),
    )
  )
    throw new ImportError("unsupported-format", "JSON matches no format", "JSON");
}
