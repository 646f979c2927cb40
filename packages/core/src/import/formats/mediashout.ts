import { mapRecords } from "../import-errors";
import { ByteReader, readSignature } from "../parsers/bytes";
import { getList, getText, getValue } from "../parsers/json";
import { convertRtfToText } from "../parsers/rtf";
import { openZip, readZipText } from "../parsers/zip";
import {
  formatHymnNumber,
  joinValues,
  type SongFormat,
  type SourceSection,
  type SourceSong,
} from "../song-format";

/** Section names by `PartType`. */
const PART_NAMES = ["Verse", "Chorus", "Bridge"];
const LYRIC_CUE_TYPE = "1";
/** Where a script's header holds the offset of its ZIP. */
const ZIP_POINTER_OFFSET = 12;

function joinNames(values: readonly unknown[]): string {
  return joinValues(
    values.map((value) => getText(value) || getText(value, "Name")),
    " | ",
  );
}

function readPart(part: unknown): SourceSection {
  const name = PART_NAMES[Number(getText(part, "PartType"))] ?? "Other";
  return {
    label: getText(part, "PartLabel") || `${name} ${getText(part, "PartTypeNumber")}`,
    text: getText(part, "Lyrics"),
  };
}

function readLibrarySong(song: unknown): SourceSong {
  return {
    metadata: {
      title: getText(song, "Title"),
      artist: joinNames(getList(song, "Authors")),
      copyright: joinNames(getList(song, "copyrights")),
      ccli: getText(song, "cclid"),
      x_hymn_number: formatHymnNumber("", getText(song, "SongNumber")),
    },
    sections: getList(song, "LyricParts").map(readPart),
  };
}

export const mediaShoutLibraryFormat: SongFormat<string> = {
  name: "MediaShout",
  matchesContent: (text) => /^\s*\{/.test(text) && text.includes('"LyricParts"'),
  readSongs: (text) =>
    mapRecords(
      getList(JSON.parse(text), "Folders").flatMap((group) => getList(group, "Lyrics")),
      readLibrarySong,
    ),
};

/** A page is named "Verse 1 - first words". Its first text is the lyric, and the next the credit. */
function readPage(page: unknown): SourceSection {
  const rtf = getList(page, "Items")
    .map((item) => getText(item, "Properties", "Text"))
    .find(Boolean);
  return {
    label: getText(page, "Properties", "Name").split(" - ")[0]!,
    text: convertRtfToText(rtf ?? ""),
  };
}

function readCue(cue: unknown): SourceSong {
  const source: unknown = JSON.parse(getText(cue, "Properties", "Source") || "{}");
  return {
    metadata: {
      title: getText(source, "Title") || getText(cue, "Properties", "Name"),
      artist: joinNames(getList(source, "Authors")),
      copyright: joinNames(getList(source, "Copyright")),
      ccli: getText(source, "CcliNumber"),
    },
    sections: getList(cue, "Pages")
      .filter((page) => !getValue(page, "Properties", "IsTitlePage"))
      .map(readPage)
      .filter(({ text }) => text.trim()),
  };
}

/** A .sc7x script: a header, a thumbnail, then a ZIP. */
export const mediaShoutScriptFormat: SongFormat<Uint8Array> = {
  name: "MediaShout script",
  matchesContent: (bytes) => readSignature(bytes, 4) === "sc7x",
  readSongs: async (bytes) => {
    const archive = openZip(
      bytes.subarray(new ByteReader(bytes, ZIP_POINTER_OFFSET).readUnsigned(4)),
    );
    const cues = getList(JSON.parse(await readZipText(archive, "scriptModel.json")), "Cues");
    return mapRecords(
      cues.filter((cue) => getText(cue, "Properties", "Type", "$value") === LYRIC_CUE_TYPE),
      readCue,
    );
  },
};
