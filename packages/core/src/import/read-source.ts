import { decodeText } from "../text/decode-text";
import { createDraft } from "./create-draft";
import { BINARY_FORMATS, DATABASE_FORMATS, PACKAGE_FORMATS, TEXT_FORMATS } from "./format-table";
import { ImportError, wrapError } from "./import-errors";
import { assertTextSize } from "./import-limits";
import type { ImportOutcome } from "./import-result";
import { readOwnExport } from "./own-export";
import { readSignature } from "./parsers/bytes";
import { isSqliteFile, readDatabase } from "./parsers/sqlite";
import { openZip, type ZipArchive } from "./parsers/zip";
import { assertSupportedBytes, assertSupportedPackage } from "./refusals";
import type { FormatContext, FormatEntry, SongFormat } from "./song-format";

/** The outcomes of a song file, converted on demand, or the entries of a ZIP of such files. */
export type FileContent =
  | { readonly outcomes: Iterable<ImportOutcome> }
  | { readonly archive: ZipArchive };

export function createFailure(error: unknown, formatName: string = ""): ImportOutcome {
  const { code, detail, message } = wrapError(error, "damaged-file", formatName);
  return { type: "failure", code, detail, message };
}

function convertEntry(entry: FormatEntry, formatName: string, fileStem: string): ImportOutcome {
  if (entry === "companion") return { type: "companion" };
  if (entry instanceof ImportError) return createFailure(entry);
  try {
    return { type: "draft", draft: createDraft(entry, formatName, fileStem) };
  } catch (error) {
    return createFailure(error, formatName);
  }
}

/** Yields at least one outcome. Songs before a damaged part of the file are kept. */
function* convertEntries(
  entries: Iterable<FormatEntry>,
  formatName: string,
  fileStem: string,
): Generator<ImportOutcome> {
  let entryCount = 0;
  try {
    for (const entry of entries) {
      entryCount++;
      yield convertEntry(entry, formatName, fileStem);
    }
    if (entryCount === 0) throw new ImportError("empty-file", `${formatName} file has no songs`);
  } catch (error) {
    yield createFailure(error, formatName);
  }
}

async function findFormat<Input>(
  formats: readonly SongFormat<Input>[],
  input: Input,
): Promise<SongFormat<Input> | null> {
  for (const format of formats) {
    const match = format.matchesContent(input);
    // Most formats answer false at once, and an await for each of them would slow a large batch.
    if (match !== false && (await match)) return format;
  }
  return null;
}

/** Reads `input` with the first of `formats` that matches it. Returns null when none does. */
async function readWithFormats<Input>(
  formats: readonly SongFormat<Input>[],
  input: Input,
  context: FormatContext,
): Promise<FileContent | null> {
  const format = await findFormat(formats, input);
  if (!format) return null;
  try {
    const entries = await format.readSongs(input, context);
    return { outcomes: convertEntries(entries, format.name, context.fileStem) };
  } catch (error) {
    throw wrapError(error, "damaged-file", format.name);
  }
}

export async function readText(rawText: string, context: FormatContext): Promise<FileContent> {
  const text = rawText.replace(/^\uFEFF+|[\0\x1A]$/g, "").replace(/\r\r?\n|\r/g, "\n");
  const draft = readOwnExport(rawText) ?? readOwnExport(text);
  if (draft) return { outcomes: [{ type: "draft", draft }] };
  // The last text format matches any text.
  return (await readWithFormats(TEXT_FORMATS, text, context))!;
}

function decodeFile(bytes: Uint8Array): string {
  assertTextSize(bytes.length);
  try {
    return decodeText(bytes);
  } catch (error) {
    throw wrapError(error, "unreadable-file");
  }
}

/** Detects the format of `bytes` and reads them. Throws when the whole file is unusable. */
export async function readBytes(bytes: Uint8Array, context: FormatContext): Promise<FileContent> {
  if (/^PK(?:\x03\x04|\x05\x06)/.test(readSignature(bytes, 4))) {
    const archive = openZip(bytes);
    const content = await readWithFormats(PACKAGE_FORMATS, archive, context);
    if (!content) await assertSupportedPackage(archive);
    return content ?? { archive };
  }
  if (isSqliteFile(bytes)) {
    const content = await readDatabase(bytes, context.readers, (database) =>
      readWithFormats(DATABASE_FORMATS, database, context),
    );
    if (!content) throw new ImportError("unsupported-format", "tables match no format", "SQLite");
    return content;
  }
  assertSupportedBytes(bytes);
  return (
    (await readWithFormats(BINARY_FORMATS, bytes, context)) ?? readText(decodeFile(bytes), context)
  );
}
