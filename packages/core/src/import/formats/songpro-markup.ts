import type { SongFormat, SourceSection, SourceSong } from "../song-format";

const ATTRIBUTE_PATTERN = /^[@!](\w+) ?=(.*)$/gm;

function readSong(text: string): SourceSong {
  const { title, artist, key, tempo, time, capo, year, album } = Object.fromEntries(
    [...text.matchAll(ATTRIBUTE_PATTERN)].map(([, name = "", value]) => [
      name.toLowerCase(),
      value,
    ]),
  );
  const [preamble = "", ...blocks] = text.replace(ATTRIBUTE_PATTERN, "").split(/^#/m);
  const sections = blocks.map((block): SourceSection => {
    const [label = "", ...lines] = block.split("\n");
    return { label, text: lines.join("\n").replace(/^> ?(.*)$/gm, "{comment: $1}") };
  });
  return {
    metadata: { title, artist, key, tempo, time, capo, year, album },
    sections: [{ label: "", text: preamble }, ...sections],
    sourceText: text,
  };
}

/** `@title=` attributes, `# Verse 1` labels, `>` comments and bracket chords. */
export const songProMarkupFormat: SongFormat<string> = {
  name: "SongPro markup",
  matchesContent: (text) => /^@(?:title|artist) ?=/im.test(text),
  readSongs: (text) => [readSong(text)],
};
