import { decodeText } from "../../text/decode-text";
import { assertSongLength } from "../import-limits";
import { ByteReader, readSignature } from "../parsers/bytes";
import { expandSectionCode } from "../parsers/section-codes";
import { formatHymnNumber, type SongFormat, type SourceSong } from "../song-format";

interface Block<Value> {
  readonly type: number;
  readonly values: Value[];
}

// oxfmt-ignore
const BLOCK_TYPES = {
  title: 1, author: 2, copyright: 3, ccli: 5, keys: 11, topic: 29, order: 31, book: 35, number: 36,
};
/** A section's first value is its number or, for the custom type 37, its whole label. */
const SECTION_NAMES = new Map([
  [12, "Verse"],
  [20, "Chorus"],
  [24, "Bridge"],
  [37, ""],
]);

/** Values are tagged as in a Delphi stream. These give the size of the integer or the string's length. */
const INTEGER_SIZES = new Map([
  [2, 1],
  [3, 2],
  [4, 4],
]);
const STRING_LENGTH_SIZES = new Map([
  [6, 1],
  [12, 4],
  [20, 4],
]);
const VALUE_SEPARATOR = "\f";

/** Returns the bytes of each string, and the digits of each integer, up to a value of another type. */
function readValues(reader: ByteReader): number[][] {
  const values: number[][] = [];
  while (reader.remainingCount > 0) {
    const tag = reader.readUnsigned(1);
    const size = INTEGER_SIZES.get(tag) ?? STRING_LENGTH_SIZES.get(tag);
    if (!size) break;
    const number = reader.readUnsigned(size);
    values.push([
      ...(INTEGER_SIZES.has(tag)
        ? new TextEncoder().encode(String(number))
        : reader.readBytes(number)),
    ]);
  }
  return values;
}

function readBlocks(bytes: Uint8Array): Block<string>[] {
  const reader = new ByteReader(bytes);
  const blocks: Block<number[]>[] = [];
  for (let type = reader.readUnsigned(4); type !== 0; type = reader.readUnsigned(4))
    blocks.push({
      type,
      values: readValues(new ByteReader(reader.readBytes(reader.readUnsigned(4)))),
    });
  // The file does not state its encoding, and one short string is too little to detect it from.
  const joinedBytes = blocks.flatMap(({ values }) =>
    values.flatMap((value) => [...value, VALUE_SEPARATOR.charCodeAt(0)]),
  );
  const texts = decodeText(Uint8Array.from(joinedBytes)).split(VALUE_SEPARATOR);
  let textIndex = 0;
  return blocks.map(({ type, values }) => ({
    type,
    values: values.map(() => texts[textIndex++] ?? ""),
  }));
}

function readSong(bytes: Uint8Array): SourceSong {
  assertSongLength(bytes.length);
  const blocks = readBlocks(bytes);
  const getValues = (name: keyof typeof BLOCK_TYPES): string[] =>
    blocks.filter(({ type }) => type === BLOCK_TYPES[name]).flatMap(({ values }) => values);
  return {
    metadata: {
      title: getValues("title")[0],
      artist: getValues("author").join("|"),
      // A list of several keys does not parse, which leaves the key unknown.
      key: getValues("keys")[0],
      copyright: getValues("copyright")[0],
      ccli: getValues("ccli")[0],
      tag: getValues("topic").join(),
      x_hymn_number: formatHymnNumber(getValues("book")[0] ?? "", getValues("number")[0] ?? ""),
      x_order: getValues("order").map(expandSectionCode).join(", "),
    },
    sections: blocks
      .filter(({ type }) => SECTION_NAMES.has(type))
      .map(({ type, values: [name = "", text = ""] }) => ({
        label: `${SECTION_NAMES.get(type)} ${name}`.trim(),
        text,
      })),
  };
}

/** Blocks of a 32-bit type and length. The first holds the version or the title as a short string. */
export const songShowPlusFormat: SongFormat<Uint8Array> = {
  name: "SongShow Plus",
  matchesContent: (bytes) => /^[\x01\x26]\0{3}[^]\0{3}[\x06\x14]/.test(readSignature(bytes, 9)),
  readSongs: (bytes) => [readSong(bytes)],
};
