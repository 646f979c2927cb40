import { ByteReader, readSignature } from "../parsers/bytes";
import type { SongFormat, SourceSection, SourceSong } from "../song-format";

const BLOCK_COUNT_OFFSET = 56;
/** From schema 2, a style byte follows each line. */
const BLOCK_SCHEMA_OFFSET = 62;
const FIRST_BLOCK_OFFSET = 82;
const BLOCK_SEPARATOR_LENGTH = 2;
/** Section names by block type. */
const SECTION_NAMES = ["Verse", "Chorus", "Bridge"];

/** The length is one byte, or 255 followed by two bytes. */
function readString(reader: ByteReader): string {
  const shortLength = reader.readUnsigned(1);
  return reader.readPaddedText(shortLength < 255 ? shortLength : reader.readUnsigned(2));
}

function readSong(bytes: Uint8Array, title: string): SourceSong {
  const reader = new ByteReader(bytes);
  const blockCount = reader.seekTo(BLOCK_COUNT_OFFSET).readUnsigned(4);
  const styleLength = reader.seekTo(BLOCK_SCHEMA_OFFSET).readUnsigned(2) >= 2 ? 1 : 0;
  const countsByName = new Map<string, number>();
  const sections: SourceSection[] = [];
  reader.seekTo(FIRST_BLOCK_OFFSET);
  while (sections.length < blockCount) {
    if (sections.length > 0) reader.readBytes(BLOCK_SEPARATOR_LENGTH);
    const lineCount = reader.readUnsigned(4);
    const lines: string[] = [];
    while (lines.length < lineCount) {
      lines.push(readString(reader));
      reader.readBytes(styleLength);
    }
    const name = SECTION_NAMES[reader.readUnsigned(4)] ?? "Other";
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
    sections.push({ label: `${name} ${countsByName.get(name)}`, text: lines.join("\n") });
  }
  return {
    metadata: { title, artist: readString(reader), copyright: readString(reader) },
    sections,
  };
}

/** The program stores no title: it shows the file name as it stands. */
export const wordsOfWorshipFormat: SongFormat<Uint8Array> = {
  name: "Words of Worship",
  matchesContent: (bytes) => readSignature(bytes, 19) === "WoW File\nSong Words",
  readSongs: (bytes, { fileStem }) => [readSong(bytes, fileStem)],
};
