import type { SongUsage } from "@worship/core/history/usage-report";
import { getSongs } from "../songs/song-repository";
import type { SqlReader } from "../storage/database";

/** One row per song and service, however often the service repeats the song. */
const SONG_SERVICES_SQL = `
  SELECT DISTINCT songId, setlistId, serviceDate
  FROM setItems JOIN setlists ON setlists.id = setlistId WHERE songId IS NOT NULL`;

/** Returns the dates of the services up to `lastDate` that used the song, ascending. */
export async function listSongServiceDates(
  reader: SqlReader,
  songId: string,
  lastDate: string,
): Promise<string[]> {
  const rows = await reader.query<{ serviceDate: string }>(
    `${SONG_SERVICES_SQL} AND songId = ? AND serviceDate <= ? ORDER BY serviceDate`,
    [songId, lastDate],
  );
  return rows.map(({ serviceDate }) => serviceDate);
}

/** Returns the songs used from `firstDate` to `lastDate` inclusive, most used first. */
export async function listSongUsages(
  reader: SqlReader,
  firstDate: string,
  lastDate: string,
): Promise<SongUsage[]> {
  const rows = await reader.query<{ songId: string; dates: string }>(
    `SELECT songId, group_concat(serviceDate) AS dates
     FROM (${SONG_SERVICES_SQL} AND serviceDate BETWEEN ? AND ?) GROUP BY songId`,
    [firstDate, lastDate],
  );
  const datesBySongId = new Map(rows.map(({ songId, dates }) => [songId, dates.split(",").sort()]));
  const songs = await getSongs(reader, [...datesBySongId.keys()]);
  return songs
    .map((song) => ({ song, serviceDates: datesBySongId.get(song.id)! }))
    .sort((left, right) => right.serviceDates.length - left.serviceDates.length);
}
