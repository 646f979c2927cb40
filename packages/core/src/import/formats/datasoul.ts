import { findElement, findText, getNodeText, getRootName, parseXml } from "../parsers/xml";
import { createTextSong, type SongFormat, type SourceSong } from "../song-format";

function readSong(text: string): SourceSong {
  const song = parseXml(text);
  // The song is stored up to three times; the first version here has the most chords.
  const lyrics = ["chordscomplete", "chordssimplified", "text"]
    .map((name) => getNodeText(findElement(song, name)))
    .find((version) => version.trim());
  return createTextSong(
    {
      title: findText(song, "title"),
      artist: findText(song, "songauthor"),
      copyright: findText(song, "copyright"),
    },
    (lyrics ?? "").replace(/^== *\n/gm, "").replace(/^=== *$/gm, ""),
  );
}

/** "===" divides stanzas and "==" slides. */
export const datasoulFormat: SongFormat<string> = {
  name: "Datasoul",
  matchesContent: (text) =>
    getRootName(text) === "song" && /<(?:SongAuthor|ChordsComplete)\b/i.test(text),
  readSongs: (text) => [readSong(text)],
};
