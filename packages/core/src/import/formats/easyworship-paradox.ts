import { ImportError, mapRecords } from "../import-errors";
import { ByteReader, decodeBytes, readSignature } from "../parsers/bytes";
import { convertRtfToText } from "../parsers/rtf";
import { createTextSong, requireCompanion, type SongFormat, type SourceSong } from "../song-format";

interface ParadoxField {
  readonly offset: number;
  readonly length: number;
}

const FORMAT_NAME = "EasyWorship 2009";
const HEADER_LENGTH = 2048;
const HEADER_OFFSETS = {
  recordLength: 0,
  blockKilobytes: 5,
  firstBlock: 14,
  fieldCount: 33,
  codePage: 106,
  fields: 120,
};
const TABLE_NAME_LENGTH = 261;
/** A memo field ends with a 4-byte position, a 4-byte length and a 2-byte revision. */
const MEMO_POINTER_LENGTH = 10;
const SINGLE_MEMO_BLOCK_TYPE = 2;

/** The Windows code page of the text, by the DOS code page in the header. */
// oxfmt-ignore
const WINDOWS_CODE_PAGES = new Map([
  [737, 1253], [775, 1257], [852, 1250], [855, 1251], [857, 1254], [862, 1255], [866, 1251],
  [869, 1253], [874, 874],
]);

function readFields(bytes: Uint8Array): Map<string, ParadoxField> {
  const reader = new ByteReader(bytes, HEADER_OFFSETS.fieldCount);
  const fieldCount = reader.readUnsigned(2);
  const typesAndLengths = reader.seekTo(HEADER_OFFSETS.fields).readBytes(2 * fieldCount);
  // One pointer for the table and one per field precede the names.
  const namesOffset = reader.offset + 4 * (fieldCount + 1) + TABLE_NAME_LENGTH;
  const names = decodeBytes(bytes.subarray(namesOffset, HEADER_LENGTH)).split("\0", fieldCount);
  const fields = new Map<string, ParadoxField>();
  let offset = 0;
  names.forEach((name, index) => {
    const length = typesAndLengths[2 * index + 1]!;
    fields.set(name, { offset, length });
    offset += length;
  });
  return fields;
}

/** Blocks form a linked list. Each starts with its next and previous block and its last record's offset. */
function* listRecords(bytes: Uint8Array): Generator<Uint8Array> {
  const reader = new ByteReader(bytes);
  const recordLength = reader.seekTo(HEADER_OFFSETS.recordLength).readUnsigned(2);
  const blockLength = 1024 * reader.seekTo(HEADER_OFFSETS.blockKilobytes).readUnsigned(1);
  const visitedBlocks = new Set<number>();
  let blockNumber = reader.seekTo(HEADER_OFFSETS.firstBlock).readUnsigned(2);
  while (blockNumber !== 0) {
    if (visitedBlocks.has(blockNumber) || recordLength === 0)
      throw new Error(`block ${blockNumber} is linked twice or has empty records`);
    visitedBlocks.add(blockNumber);
    blockNumber = reader.seekTo(HEADER_LENGTH + (blockNumber - 1) * blockLength).readUnsigned(2);
    const lastRecordOffset = reader.seekTo(reader.offset + 2).readUnsigned(2);
    // An empty block stores a negative offset.
    if (lastRecordOffset >= blockLength) continue;
    for (let offset = 0; offset <= lastRecordOffset; offset += recordLength)
      yield reader.readBytes(recordLength);
  }
}

/** A short memo lies in its field, a long one in a block of its own, and others share a block. */
function readMemo(field: Uint8Array, memoBytes: Uint8Array): Uint8Array {
  const pointer = new ByteReader(field, field.length - MEMO_POINTER_LENGTH);
  const position = pointer.readUnsigned(4);
  const length = pointer.readUnsigned(4);
  if (position === 0) return field.subarray(0, length);
  const slotIndex = position % 256;
  const blockOffset = position - slotIndex;
  const reader = new ByteReader(memoBytes, blockOffset);
  if (reader.readUnsigned(1) === SINGLE_MEMO_BLOCK_TYPE)
    return reader.seekTo(blockOffset + 9).readBytes(length);
  const slotOffset = 16 * reader.seekTo(blockOffset + 12 + 5 * slotIndex).readUnsigned(1);
  return reader.seekTo(blockOffset + slotOffset).readBytes(length);
}

function readSong(
  record: Uint8Array,
  fields: ReadonlyMap<string, ParadoxField>,
  memoBytes: Uint8Array,
  encoding: string,
): SourceSong {
  const getField = (name: string): Uint8Array => {
    const { offset = 0, length = 0 } = fields.get(name) ?? {};
    return record.subarray(offset, offset + length);
  };
  const [title, artist, copyright, ccli] = ["Title", "Author", "Copyright", "Song Number"]
    .map(getField)
    .map((field) => new ByteReader(field).readPaddedText(field.length, encoding));
  const rtf = decodeBytes(readMemo(getField("Words"), memoBytes), encoding);
  return createTextSong({ title, artist, copyright, ccli }, convertRtfToText(rtf, encoding));
}

/** Songs.DB, a Paradox table whose lyrics are RTF memos in Songs.MB. */
export const easyWorshipParadoxFormat: SongFormat<Uint8Array> = {
  name: FORMAT_NAME,
  matchesContent: (bytes) => /^[^]{2}\0\x08[\0\x02][\x01-\x20]/.test(readSignature(bytes, 6)),
  readSongs: async (bytes, context) => {
    const fields = readFields(bytes);
    if (!fields.has("Words"))
      throw new ImportError("unsupported-format", "table has no Words field", "Paradox");
    const memoBytes = await requireCompanion(context, /songs.*\.mb$/i, "Songs.MB").readBytes();
    const codePage = new ByteReader(bytes, HEADER_OFFSETS.codePage).readUnsigned(2);
    const encoding = `windows-${WINDOWS_CODE_PAGES.get(codePage) ?? 1252}`;
    return mapRecords(listRecords(bytes), (record) =>
      readSong(record, fields, memoBytes, encoding),
    );
  },
};

/** Songs.MB starts with a header block: type 0, one unit long. */
export const easyWorshipMemoFormat: SongFormat<Uint8Array> = {
  name: FORMAT_NAME,
  matchesContent: (bytes) => readSignature(bytes, 3) === "\0\x01\0" && bytes.length % 4096 === 0,
  readSongs: (_, context) => {
    requireCompanion(context, /songs.*\.db$/i, "Songs.DB");
    return ["companion"];
  },
};
