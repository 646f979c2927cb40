import { PbfReader } from "pbf";
import { insertChords } from "../../chart/chord-line";
import { decodeBytes, readSignature } from "../parsers/bytes";
import { convertRtfToText } from "../parsers/rtf";
import { expandSectionCode } from "../parsers/section-codes";
import { convertSlideGroup } from "../parsers/slide-groups";
import { joinValues, type SongFormat, type SourceSection, type SourceSong } from "../song-format";

type FieldPath = readonly number[];

// Paths of protocol buffer field numbers, by the message that they start in.
// oxfmt-ignore
const PRESENTATION = {
  name: [3], arrangements: [11], groups: [12], cues: [13], author: [14, 1], artist: [14, 2],
  title: [14, 3], publisher: [14, 4], year: [14, 5], songNumber: [14, 6], key: [22],
};
const ARRANGEMENT = { groupIds: [3, 1] };
const GROUP = { id: [1, 1, 1], name: [1, 2], cueIds: [2, 1] };
const CUE = { id: [1, 1], name: [2], texts: [10, 23, 2, 1, 1, 1, 13] };
const TEXT = { rtf: [5], attributes: [3, 13] };
const ATTRIBUTE = { startIndex: [1, 1], chord: [7] };

const VARINT_WIRE_TYPE = 0;
const BYTES_WIRE_TYPE = 2;

/** Returns the value of every field at `path`. */
function readValues(
  message: Uint8Array,
  [fieldNumber, ...innerPath]: FieldPath,
): (Uint8Array | number)[] {
  const values: (Uint8Array | number)[] = [];
  new PbfReader(message).readFields((number, _, reader) => {
    if (number !== fieldNumber) return;
    if (reader.type === BYTES_WIRE_TYPE) values.push(reader.readBytes());
    else if (reader.type === VARINT_WIRE_TYPE) values.push(reader.readVarint());
  }, null);
  if (innerPath.length === 0) return values;
  return values.flatMap((value) => (typeof value === "number" ? [] : readValues(value, innerPath)));
}

function readMessages(message: Uint8Array, path: FieldPath): Uint8Array[] {
  return readValues(message, path).filter((value) => typeof value !== "number");
}

function readStrings(message: Uint8Array, path: FieldPath): string[] {
  return readValues(message, path).map((value) =>
    typeof value === "number" ? String(value) : decodeBytes(value, "utf-8"),
  );
}

function readString(message: Uint8Array, path: FieldPath): string {
  return readStrings(message, path)[0] ?? "";
}

function readSlideText(text: Uint8Array): string {
  const chords = readMessages(text, TEXT.attributes)
    .map((attribute) => ({
      text: readString(attribute, ATTRIBUTE.chord),
      column: Number(readString(attribute, ATTRIBUTE.startIndex)) || 0,
    }))
    .filter((chord) => chord.text)
    .sort((left, right) => left.column - right.column);
  return insertChords(convertRtfToText(readString(text, TEXT.rtf)), chords);
}

function readCue(cue: Uint8Array): SourceSection {
  return {
    label: readString(cue, CUE.name),
    text: joinValues(readMessages(cue, CUE.texts).map(readSlideText), "\n"),
  };
}

/** The reader does not check lengths, so a truncated file shows as a last field that ends too late. */
function assertComplete(bytes: Uint8Array): void {
  const reader = new PbfReader(bytes);
  reader.readFields(() => undefined, null);
  if (reader.pos > bytes.length) throw new Error(`last field ends at ${reader.pos}, past the file`);
}

function readSong(bytes: Uint8Array): SourceSong {
  assertComplete(bytes);
  const slidesById = new Map(
    readMessages(bytes, PRESENTATION.cues).map((cue) => [readString(cue, CUE.id), readCue(cue)]),
  );
  const groups = readMessages(bytes, PRESENTATION.groups).map((group) => ({
    id: readString(group, GROUP.id),
    name: readString(group, GROUP.name),
    slides: readStrings(group, GROUP.cueIds).flatMap((id) => slidesById.get(id) ?? []),
  }));
  if (groups.length === 0) groups.push({ id: "", name: "", slides: [...slidesById.values()] });
  const labelsById = new Map(groups.map(({ id, name }) => [id, expandSectionCode(name)]));
  const [arrangement] = readMessages(bytes, PRESENTATION.arrangements);
  const readField = (name: keyof typeof PRESENTATION): string =>
    readString(bytes, PRESENTATION[name]);
  return {
    metadata: {
      title: readField("title") || readField("name"),
      artist: joinValues([readField("author"), readField("artist")], "|"),
      key: readField("key"),
      copyright: joinValues([readField("year"), readField("publisher")], " "),
      ccli: readField("songNumber"),
      x_order:
        arrangement &&
        readStrings(arrangement, ARRANGEMENT.groupIds)
          .map((id) => labelsById.get(id))
          .filter(Boolean)
          .join(", "),
    },
    sections: groups.flatMap(({ name, slides }) => convertSlideGroup(name, slides)),
  };
}

/** Protocol buffers that open with the application's version and then a UUID. */
export const proPresenter7Format: SongFormat<Uint8Array> = {
  name: "ProPresenter 7",
  matchesContent: (bytes) =>
    /^(?:\n[^]*)?\x12\x26\n\x24[\da-f]{8}-/i.test(readSignature(bytes, 160)),
  readSongs: (bytes) => [readSong(bytes)],
};
