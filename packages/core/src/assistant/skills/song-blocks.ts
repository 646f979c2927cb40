import { formatDuration } from "../../text/duration";
import { type AnswerBlock, createTextBlock, type SongEntry } from "../answer";
import type { Request } from "../request";
import type { LibrarySong } from "../user-data";
import type { NoMatch } from "./skill";

export function createSongEntry(song: LibrarySong, reason: string = ""): SongEntry {
  const duration = (song.isDurationEstimated ? "~" : "") + formatDuration(song.durationSec);
  const details = [
    song.hymnNumber,
    song.key,
    song.tempo && `${song.tempo} bpm`,
    song.timeSig,
    duration,
    reason,
  ];
  return { id: song.id, title: song.title, detail: details.filter(Boolean).join(" · ") };
}

export function reportNoSong(
  { userData, formatPhrase, skippedIds }: Request,
  footer: readonly AnswerBlock[] = [],
): AnswerBlock[] | NoMatch {
  if (skippedIds.length > 0) return [createTextBlock(formatPhrase("noMoreResults")), ...footer];
  const blocks: AnswerBlock[] =
    userData.songsById.size === 0
      ? [
          createTextBlock(formatPhrase("emptyLibrary")),
          { type: "link", label: formatPhrase("openLibrary"), route: "/" },
        ]
      : [
          createTextBlock(formatPhrase("noSong")),
          { type: "link", label: formatPhrase("importSongs"), route: "/import" },
        ];
  return { isNoMatch: true, blocks: [...blocks, ...footer] };
}

/** Lists `songs` under `heading`, or says that the library has none. `footer` follows either. */
export function listSongs(
  request: Request,
  heading: string,
  songs: readonly SongEntry[],
  footer: readonly AnswerBlock[] = [],
): AnswerBlock[] | NoMatch {
  return songs.length > 0
    ? [createTextBlock(heading), { type: "songs", songs }, ...footer]
    : reportNoSong(request, footer);
}
