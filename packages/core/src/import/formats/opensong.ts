import { parseDotChordText } from "../parsers/dot-chords";
import { expandSectionOrder } from "../parsers/section-codes";
import {
  findElement,
  findText,
  findTexts,
  getNodeText,
  getRootName,
  parseXml,
} from "../parsers/xml";
import { formatHymnNumber, joinValues, type SongFormat, type SourceSong } from "../song-format";

function readSong(text: string): SourceSong {
  const song = parseXml(text);
  return {
    metadata: {
      title: findText(song, "title"),
      artist: findText(song, "author"),
      key: findText(song, "key"),
      tempo: findText(song, "tempo"),
      time: findText(song, "time_sig") || findText(song, "timesig"),
      capo: findText(song, "capo"),
      copyright: findText(song, "copyright"),
      ccli: findText(song, "ccli"),
      tag: joinValues(findTexts(song, "theme", "alttheme")),
      x_hymn_number: formatHymnNumber("", findText(song, "hymn_number")),
      x_order: expandSectionOrder(findText(song, "presentation")),
    },
    sections: parseDotChordText(getNodeText(findElement(song, "lyrics"))),
  };
}

export const openSongFormat: SongFormat<string> = {
  name: "OpenSong",
  matchesContent: (text) => getRootName(text) === "song" && /<(?:lyrics|title)\b/i.test(text),
  readSongs: (text) => [readSong(text)],
};
