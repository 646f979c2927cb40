import { assertPlainText } from "../refusals";
import { readSheet } from "../sheet/read-sheet";
import type { SongFormat } from "../song-format";

/**
 * Free text, with chords in brackets, in rows or absent. OnSong, Ultimate Guitar, Planning Center
 * and SongSelect text have no signature and are mixed freely, so one set of rules reads them all.
 */
export const chordSheetFormat: SongFormat<string> = {
  name: "TXT",
  matchesContent: () => true,
  readSongs: (text, { fileStem }) => {
    assertPlainText(text);
    return readSheet(text, { fileStem });
  },
};
