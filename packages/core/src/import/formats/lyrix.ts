import { mapRecords } from "../import-errors";
import { readSheetSong } from "../sheet/read-sheet";
import type { SongFormat, SourceSong } from "../song-format";

const HEADER_PATTERN = /^-{5,} *\n *([A-Z]{0,3}\d{1,4}[A-Z]?)\s+(\S.*(?:\n[^-\n].*)?)\n-{5,}/i;
const SONG_START_PATTERN = /^(?=-{5,} *\n *[A-Z]{0,3}\d{1,4}[A-Z]?\s.*\n?.*\n-{5})/im;

function readSong(text: string): SourceSong {
  const [header = "", number, title] = HEADER_PATTERN.exec(text) ?? [];
  const metadata = { title, x_hymn_number: number };
  return {
    ...readSheetSong([text.slice(header.length)], { fileStem: "", metadata }),
    sourceText: text,
  };
}

/** A number and title between dashed rules, numbered stanzas, then credits. */
export const lyrixFormat: SongFormat<string> = {
  name: "Lyrix",
  matchesContent: (text) => HEADER_PATTERN.test(text.trimStart()),
  readSongs: (text) => mapRecords(text.trimStart().split(SONG_START_PATTERN), readSong),
};
