import { parseChart } from "../chart/parse-chart";
import { parseCommaList } from "../text/comma-list";
import type { SongFields } from "./song";
import { convertChartToSong } from "./song-chart";

/** Moves directives typed in the body, such as `{key: G}`, to their fields. Filled fields win. */
export function mergeBodyMetadata(song: SongFields): SongFields {
  const chart = parseChart(song.body);
  const fromBody = convertChartToSong(chart);
  if (parseChart(fromBody.body).directives.length === chart.directives.length) return song;
  return {
    ...song,
    body: fromBody.body,
    artist: song.artist ?? fromBody.artist,
    key: song.key || fromBody.key,
    tempo: song.tempo ?? fromBody.tempo,
    timeSig: song.timeSig ?? fromBody.timeSig,
    hymnNumber: song.hymnNumber ?? fromBody.hymnNumber,
    tags: parseCommaList([...song.tags, ...fromBody.tags].join()),
  };
}
