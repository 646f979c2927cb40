import { mapRecords } from "../import-errors";
import { expandSectionCode } from "../parsers/section-codes";
import type { SongFormat, SourceSong } from "../song-format";

function readSong(text: string): SourceSong {
  const getValues = (name: string): string[] =>
    new RegExp(`^${name} ?=(.*)$`, "im").exec(text)?.[1]?.split("/t") ?? [];
  const labels = getValues("Fields");
  return {
    metadata: {
      title: getValues("Title").join("/t"),
      artist: getValues("Author").join("|"),
      copyright: getValues("Copyright").join(" | "),
      key: getValues("Keys")[0],
      tag: getValues("Themes").join(),
      ccli: /^\w*/.exec(text)?.[0],
    },
    sections: getValues("Words").map((words, index) => ({
      label: expandSectionCode(labels[index] ?? ""),
      text: words.replaceAll("/n", "\n"),
    })),
  };
}

/** INI text with one `[S A<song number>]` block per song. "/t" divides values and "/n" lines. */
export const songSelectUsrFormat: SongFormat<string> = {
  name: "SongSelect USR",
  matchesContent: (text) => /^\[S\sA?\d+\]/im.test(text) && /^(?:Words|Title) ?=/im.test(text),
  readSongs: (text) => mapRecords(text.split(/^\[S\s/im).slice(1), readSong),
};
