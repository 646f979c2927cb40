import { expandSectionCode } from "../parsers/section-codes";
import { findElements, findText, getNodeText, getRootName, parseXml } from "../parsers/xml";
import type { SongFormat, SourceSong } from "../song-format";

function readSong(text: string): SourceSong {
  const song = parseXml(text);
  return {
    metadata: {
      title: findText(song, "title"),
      artist: findText(song, "author"),
      copyright: findText(song, "copyright"),
      ccli: findText(song, "ccli_number"),
    },
    sections: findElements(song, "verse").map((verse) => ({
      label: expandSectionCode(verse.attributes.id ?? ""),
      text: getNodeText(verse).trim(),
    })),
  };
}

export const presentationManagerFormat: SongFormat<string> = {
  name: "Presentation Manager",
  matchesContent: (text) => getRootName(text) === "song" && /<attributes>/i.test(text),
  readSongs: (text) => [readSong(text)],
};
