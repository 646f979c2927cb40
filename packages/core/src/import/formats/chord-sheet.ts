import { assertPlainText } from "../refusals";
import { readSheet } from "../sheet/read-sheet";
import type { SongFormat } from "../song-format";

/** A long rule between blank lines, as between the songs of a set. */
const PAGE_RULE_PATTERN = /\n\n[-=_*]{20,} *\n\n/g;

/**
 * Free text, with chords in brackets, in rows or absent. OnSong, Ultimate Guitar, Planning Center
 * and SongSelect text have no signature and are mixed freely, so one set of rules reads them all.
 */
export const chordSheetFormat: SongFormat<string> = {
  name: "TXT",
  matchesContent: () => true,
  readSongs: (text, { fileStem }) => {
    assertPlainText(text);
    return readSheet(text.replace(PAGE_RULE_PATTERN, "\n\f"), { fileStem });
  },
};
