import { mapRecords } from "../import-errors";
import { getList, getText } from "../parsers/json";
import { expandSectionCode } from "../parsers/section-codes";
import { joinValues, type SongFormat, type SourceSection, type SourceSong } from "../song-format";

/** Section names by `Tag`. */
const SECTION_NAMES = ["Verse", "Chorus", "Pre-Chorus", "Bridge", "Tag", "Intro", "Ending"];
const STRING_OR_NAME_PATTERN = /"[^"\\]*(?:\\[^][^"\\]*)*"?|\b([A-Za-z]\w*)(?=\s*:)/g;

/** VideoPsalm leaves names unquoted and control characters unescaped. */
function convertToJson(text: string): string {
  return text.replace(STRING_OR_NAME_PATTERN, (token, name?: string) =>
    name
      ? `"${name}"`
      : token.replace(/[\u0000-\u001F]/g, (character) => JSON.stringify(character).slice(1, -1)),
  );
}

/** Stored verse numbers repeat, so sections are numbered in order, and equal text shares a label. */
function readSections(song: unknown): SourceSection[] {
  const labelsByText = new Map<string, string>();
  const countsByName = new Map<string, number>();
  return getList(song, "Verses").map((verse) => {
    const text = getText(verse, "Text").replace(/<\/?[a-z][^<>]{0,60}>/gi, "");
    const name = SECTION_NAMES[Number(getText(verse, "Tag"))] ?? "Other";
    if (text.trim() && !labelsByText.has(text)) {
      countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
      labelsByText.set(text, `${name} ${countsByName.get(name)}`);
    }
    return { label: labelsByText.get(text) ?? "", text };
  });
}

/** Returns the sequence only when it names exactly the song's sections. */
function readOrder(song: unknown, sections: readonly SourceSection[]): string {
  const order = (getText(song, "Sequence").match(/\S+/g) ?? []).map((code) =>
    expandSectionCode(/\d/.test(code) ? code : `${code}1`),
  );
  const labels = new Set(sections.map(({ label }) => label).filter(Boolean));
  const isComplete =
    new Set(order).size === labels.size && order.every((label) => labels.has(label));
  return isComplete ? order.join(", ") : "";
}

function readSong(song: unknown): SourceSong {
  const sections = readSections(song);
  return {
    metadata: {
      title: getText(song, "Text"),
      artist: joinValues([getText(song, "Author"), getText(song, "Composer")], "|"),
      key: getText(song, "Key"),
      tempo: getText(song, "Tempo"),
      time: getText(song, "TimeSignature"),
      capo: getText(song, "Capo"),
      copyright: getText(song, "Copyright"),
      ccli: getText(song, "CCLI"),
      tag: getText(song, "Theme").replaceAll("\n", ","),
      x_order: readOrder(song, sections),
    },
    sections,
  };
}

export const videoPsalmFormat: SongFormat<string> = {
  name: "VideoPsalm",
  matchesContent: (text) => /^\s*\{/.test(text) && /[{,]\s*"?Songs"?:\s*\[/.test(text),
  readSongs: (text) => mapRecords(getList(JSON.parse(convertToJson(text)), "Songs"), readSong),
};
