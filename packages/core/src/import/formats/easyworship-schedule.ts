import { mapInTimeSlices } from "../../async/time-slicer";
import { decompressBytes } from "../../compression/decompress-bytes";
import { wrapError } from "../import-errors";
import { assertSongLength, assertTextSize } from "../import-limits";
import { ByteReader, decodeBytes, readSignature } from "../parsers/bytes";
import { convertRtfToText } from "../parsers/rtf";
import { createTextSong, type SongFormat, type SourceSong } from "../song-format";

const SIGNATURE_PATTERN = /^EasyWorship Schedule File Version +([\d.]+)/;
/** The offset of the entry count, by file version. */
const COUNT_OFFSETS = new Map([
  ["1.6", 40],
  ["3", 48],
  ["5", 56],
]);
const ENTRY_OFFSETS = { title: 0, author: 307, copyright: 358, content: 800, type: 820 };
const SONG_ENTRY_TYPE = 1;
const ZLIB_HEADER_LENGTH = 2;
/** After the deflate data: a checksum, a signature, the unpacked length and the method. */
const TRAILER_LENGTH = 14;
const UNPACKED_LENGTH_OFFSET_FROM_END = 6;

function* listSongEntries(bytes: Uint8Array): Generator<ByteReader> {
  const version = SIGNATURE_PATTERN.exec(readSignature(bytes))![1]!;
  const countOffset = COUNT_OFFSETS.get(version);
  if (!countOffset) throw new Error(`schedule version ${version} is unknown`);
  const reader = new ByteReader(bytes, countOffset);
  const entryCount = reader.readUnsigned(4);
  const entryLength = reader.readUnsigned(2);
  for (let index = 0; index < entryCount; index++) {
    const entry = new ByteReader(reader.readBytes(entryLength));
    if (entry.seekTo(ENTRY_OFFSETS.type).readUnsigned(4) === SONG_ENTRY_TYPE) yield entry;
  }
}

async function readSong(entry: ByteReader, bytes: Uint8Array): Promise<SourceSong> {
  const reader = new ByteReader(bytes, entry.seekTo(ENTRY_OFFSETS.content).readUnsigned(4));
  const content = reader.readBytes(reader.readUnsigned(4));
  const unpackedLength = reader
    .seekTo(reader.offset - UNPACKED_LENGTH_OFFSET_FROM_END)
    .readUnsigned(4);
  assertTextSize(unpackedLength);
  const rtfBytes = await decompressBytes(
    "deflate-raw",
    content.subarray(ZLIB_HEADER_LENGTH, -TRAILER_LENGTH),
    unpackedLength,
  );
  const text = convertRtfToText(decodeBytes(rtfBytes));
  assertSongLength(text.length);
  return createTextSong(
    {
      title: entry.seekTo(ENTRY_OFFSETS.title).readPaddedText(50),
      artist: entry.seekTo(ENTRY_OFFSETS.author).readPaddedText(50),
      copyright: entry.seekTo(ENTRY_OFFSETS.copyright).readPaddedText(100),
    },
    text,
  );
}

/** An .ews schedule of EasyWorship 2009 and earlier: fixed-size entries that point to zlib RTF. */
export const easyWorshipScheduleFormat: SongFormat<Uint8Array> = {
  name: "EasyWorship 2009 schedule",
  matchesContent: (bytes) => SIGNATURE_PATTERN.test(readSignature(bytes)),
  readSongs: (bytes) =>
    mapInTimeSlices(listSongEntries(bytes), (entry) =>
      readSong(entry, bytes).catch((error: unknown) => wrapError(error, "damaged-file")),
    ),
};
