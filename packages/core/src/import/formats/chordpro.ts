import { convertChordsOverLyrics, hasChordLines } from "../../chart/chords-over-lyrics";
import { parseChart } from "../../chart/parse-chart";
import type { SongFormat } from "../song-format";

/** ChordPro with directives. `{new_song}` separates the songs of one file. */
export const chordProFormat: SongFormat = {
  id: "chordpro",
  matchesText: (text) => /^[ \t\u00A0]*\{ ?[a-z_]+(?:[:\s][^\n\r]*)?\}/im.test(text),
  parseCharts: (text) =>
    text
      .split(/^\{(?:new_song|ns)\}/im)
      .map((songText) =>
        parseChart(hasChordLines(songText) ? convertChordsOverLyrics(songText) : songText),
      ),
};
