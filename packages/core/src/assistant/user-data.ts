import type { Bible } from "../bible/bible";
import { getDirectiveValues } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import type { Instrument } from "../music/instruments";
import { parseReferenceList } from "../bible/parse-reference";
import type { Reference } from "../bible/reference";
import type { SongIndex } from "../search/song-index";
import { getSongDuration, type SongDuration } from "../sets/song-duration";
import type { Song } from "../songs/song";
import type { UiLanguage } from "../text/ui-language";

type SongFacts = Pick<
  Song,
  "id" | "title" | "artist" | "key" | "tempo" | "timeSig" | "language" | "hymnNumber" | "tags"
>;

export interface LibrarySong extends SongFacts, SongDuration {
  readonly linkedReferences: readonly Reference[];
}

export interface SetlistOutline {
  readonly id: string;
  readonly name: string;
  readonly items: readonly { readonly songId: string; readonly keyOverride: string | null }[];
}

export interface EarTrainingTally {
  readonly exercise: string;
  readonly prompt: string;
  readonly attempts: number;
  readonly misses: number;
}

/** Everything of the user's that an answer may draw on. The engine only reads it. */
export interface UserData {
  readonly songsById: ReadonlyMap<string, LibrarySong>;
  readonly songIndex: SongIndex;
  readonly readSongBody: (songId: string) => Promise<string>;
  /** Newest first. */
  readonly setlists: readonly SetlistOutline[];
  readonly earTrainingTallies: readonly EarTrainingTally[];
  readonly instrument: Instrument;
  readonly uiLanguage: UiLanguage;
  /** Translations on the device, with the user's default first. */
  readonly bibles: readonly Bible[];
}

export function createLibrarySong({ body, ...song }: Song): LibrarySong {
  const linkedVerses = /x_verses/i.test(body)
    ? getDirectiveValues(parseChart(body), "x_verses")
    : [];
  return {
    ...song,
    ...getSongDuration({ body, tempo: song.tempo }, null),
    linkedReferences: linkedVerses.flatMap((text) => parseReferenceList(text)),
  };
}

/** Returns the songs of `setlist` in order, each in the key of its set item. */
export function listSetlistSongs(setlist: SetlistOutline, { songsById }: UserData): LibrarySong[] {
  return setlist.items.flatMap(({ songId, keyOverride }) => {
    const song = songsById.get(songId);
    return song ? { ...song, key: keyOverride ?? song.key } : [];
  });
}
