import { mapInTimeSlices } from "@worship/core/async/time-slicer";
import { createDuplicateIndex, type DuplicateMatch } from "@worship/core/import/duplicates";
import type { SongFields } from "@worship/core/songs/song";
import { getSongs, listSongSummaries } from "../songs/song-repository";
import type { SqlReader } from "../storage/database";
import { getProposedFields, getReviewJobs, listJobIds } from "./job-repository";
import { splitIntoPages } from "../storage/split-into-pages";

type IdentifiedFields = SongFields & { readonly id: string };

/** Returns the earlier song that `song`, read from the file `fileId`, repeats. */
export type DuplicateFinder = (
  song: IdentifiedFields,
  fileId: string,
) => Promise<DuplicateMatch<IdentifiedFields> | null>;

/**
 * Returns a finder over the library, the drafts under review and the songs that it is asked about.
 * Songs of one file are not compared, since their collection already holds them as separate songs.
 */
export async function loadDuplicateFinder(reader: SqlReader): Promise<DuplicateFinder> {
  const index = createDuplicateIndex<IdentifiedFields>([]);
  for (const songIds of splitIntoPages((await listSongSummaries(reader)).map(({ id }) => id))) {
    await mapInTimeSlices(await getSongs(reader, songIds), index.add);
  }
  const [interruptedJob] = await reader.query<{ fileId: string }>(
    "SELECT fileId FROM importJobs WHERE status = 'parsing'",
  );
  const currentFile = { id: interruptedJob?.fileId, songs: [] as IdentifiedFields[] };
  for (const jobIds of splitIntoPages(await listJobIds(reader, ["clean", "check"]))) {
    for (const { id, fileId, draft } of await getReviewJobs(reader, jobIds)) {
      const song = { ...getProposedFields(draft), id };
      if (fileId === currentFile.id) currentFile.songs.push(song);
      else index.add(song);
    }
  }

  return async (song, fileId) => {
    if (fileId !== currentFile.id) await mapInTimeSlices(currentFile.songs.splice(0), index.add);
    currentFile.id = fileId;
    const match = index.find(song);
    if (!match) currentFile.songs.push(song);
    return match;
  };
}
