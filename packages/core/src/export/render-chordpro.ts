import { arrangeChart } from "../chart/arrange-chart";
import { resolveChartKeys } from "../chart/chart-keys";
import { parseChart } from "../chart/parse-chart";
import { printChart } from "../chart/print-chart";
import { formatKey, type MusicalKey } from "../music/key";
import type { SongFields } from "../songs/song";
import { printSong } from "../songs/song-chart";

/** Header directives that hold only for the written key. */
const KEY_DEPENDENT_DIRECTIVES = new Set(["key", "capo", "transpose"]);

/** Renders a ChordPro file with chord symbols in `soundingKey`. A null key leaves the song as it is. */
export function renderChordPro(song: SongFields, soundingKey: MusicalKey | null): string {
  const chart = parseChart(song.body);
  const key = formatKey(soundingKey);
  const settings = { songKey: song.key, keyOverride: key };
  const keys = resolveChartKeys(chart, settings);
  if (!key || !keys || formatKey(keys.written) === key) return printSong(song);
  const flipEnharmonic = formatKey(keys.sounding) !== key;
  const { sections } = arrangeChart(chart, { ...settings, flipEnharmonic });
  const directives = chart.directives.filter(({ name }) => !KEY_DEPENDENT_DIRECTIVES.has(name));
  return printSong({ ...song, key, body: printChart({ directives, sections }) });
}
