import { crc32 } from "@exodus/bytes/crc.js";
import { decompressBytes } from "../../compression/decompress-bytes";
import { ImportError } from "../import-errors";
import { assertFileSize, assertTextSize, MAX_ARCHIVE_ENTRY_COUNT } from "../import-limits";
import { ByteReader, decodeBytes } from "./bytes";
import { parseDocument, type XmlElement } from "./xml";

// fflate's own ZIP readers expose neither the encryption flag nor the checksum, and cannot go on
// after a corrupt entry. So the central directory is read here, and fflate only inflates.

interface ZipEntry {
  readonly path: string;
  /** The unpacked size. */
  readonly byteCount: number;
  readonly readBytes: (options?: { ignoreChecksum: boolean }) => Promise<Uint8Array>;
}

export type ZipArchive = readonly ZipEntry[];

const DIRECTORY_END_SIGNATURE = 0x06054b50;
const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const DIRECTORY_END_LENGTH = 22;
const ZIP64_LOCATOR_LENGTH = 20;
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

function findDirectory(bytes: Uint8Array): { entryCount: number; offset: number } {
  const reader = new ByteReader(bytes);
  const lastOffset = bytes.length - DIRECTORY_END_LENGTH;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); offset--) {
    if (reader.seekTo(offset).readUnsigned(4) !== DIRECTORY_END_SIGNATURE) continue;
    const locatorOffset = Math.max(0, offset - ZIP64_LOCATOR_LENGTH);
    if (reader.seekTo(locatorOffset).readUnsigned(4) === ZIP64_LOCATOR_SIGNATURE) {
      reader.seekTo(reader.seekTo(locatorOffset + 8).readUnsigned(8) + 32);
      return { entryCount: reader.readUnsigned(8), offset: reader.readUnsigned(8) };
    }
    return {
      entryCount: reader.seekTo(offset + 10).readUnsigned(2),
      offset: reader.seekTo(offset + 16).readUnsigned(4),
    };
  }
  throw new Error("ZIP has no end-of-directory record");
}

/** Returns a reader at the values of the ZIP64 field among an entry's `extraFields`. */
function findZip64Values(extraFields: Uint8Array): ByteReader {
  const reader = new ByteReader(extraFields);
  while (reader.remainingCount >= 4) {
    const fieldId = reader.readUnsigned(2);
    const fieldLength = reader.readUnsigned(2);
    if (fieldId === ZIP64_FIELD_ID) break;
    reader.offset += fieldLength;
  }
  return reader;
}

function readDirectoryEntry(directory: ByteReader, archiveBytes: Uint8Array): ZipEntry {
  const header = new ByteReader(directory.readBytes(46));
  if (header.readUnsigned(4) !== DIRECTORY_ENTRY_SIGNATURE)
    throw new Error(`ZIP directory entry before offset ${directory.offset} has no signature`);
  const isEncrypted = (header.seekTo(8).readUnsigned(2) & 1) === 1;
  const method = header.readUnsigned(2);
  const checksum = header.seekTo(16).readUnsigned(4);
  const path = decodeBytes(directory.readBytes(header.seekTo(28).readUnsigned(2)), "utf-8");
  const zip64Values = findZip64Values(directory.readBytes(header.readUnsigned(2)));
  directory.readBytes(header.readUnsigned(2));
  const readSize = (offset: number): number => {
    const size = header.seekTo(offset).readUnsigned(4);
    return size === ZIP64_PLACEHOLDER ? zip64Values.readUnsigned(8) : size;
  };
  const byteCount = readSize(24);
  const compressedCount = readSize(20);
  const localHeaderOffset = readSize(42);

  const readBytes: ZipEntry["readBytes"] = async (options) => {
    assertFileSize(byteCount);
    if (isEncrypted) throw new ImportError("password-protected", `entry "${path}" is encrypted`);
    if (method !== STORED_METHOD && method !== DEFLATE_METHOD)
      throw new ImportError("unsupported-archive", `compression method is ${method}`, "ZIPX");
    const reader = new ByteReader(archiveBytes, localHeaderOffset + 26);
    const nameAndExtraLength = reader.readUnsigned(2) + reader.readUnsigned(2);
    reader.offset += nameAndExtraLength;
    const storedBytes = reader.readBytes(compressedCount);
    const bytes =
      method === STORED_METHOD
        ? storedBytes
        : await decompressBytes("deflate-raw", storedBytes, byteCount);
    if (bytes.length !== byteCount || (!options?.ignoreChecksum && crc32(bytes) !== checksum))
      throw new Error(`entry "${path}" does not match its size or checksum`);
    return bytes;
  };
  return { path: path.replaceAll("\\", "/"), byteCount, readBytes };
}

/** Lists the entries of a ZIP file without unpacking any. */
export function openZip(bytes: Uint8Array): ZipArchive {
  const { entryCount, offset } = findDirectory(bytes);
  if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new ImportError(
      "too-many-entries",
      `entryCount ${entryCount} exceeds ${MAX_ARCHIVE_ENTRY_COUNT}`,
    );
  }
  const directory = new ByteReader(bytes, offset);
  return Array.from({ length: entryCount }, () => readDirectoryEntry(directory, bytes));
}

export function findZipEntry(archive: ZipArchive, path: string): ZipEntry | undefined {
  return archive.find((entry) => entry.path === path);
}

/** Returns the UTF-8 text of the entry at `path`, or an empty string when there is none. */
export async function readZipText(archive: ZipArchive, path: string): Promise<string> {
  const entry = findZipEntry(archive, path);
  assertTextSize(entry?.byteCount ?? 0);
  return entry ? decodeBytes(await entry.readBytes(), "utf-8") : "";
}

/** Parses the XML entry at `path`. A missing entry gives an empty document. */
export async function readZipXml(archive: ZipArchive, path: string): Promise<XmlElement> {
  return parseDocument(await readZipText(archive, path), "xml");
}
