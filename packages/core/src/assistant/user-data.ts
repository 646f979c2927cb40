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
  /** The distinct major and minor triads of the chart, such as `"G"` and `"Em"`. */
  readonly triads: readonly string[];
}

export interface SetlistOutline {
  readonly id: string;
  readonly name: string;
  /** The date of a service that has taken place, as YYYY-MM-DD. */
  readonly pastDate?: string | null;
  readonly items: readonly {
    readonly songId: string;
    readonly keyOverride: string | null;
    readonly durationSec?: number;
  }[];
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

const TRIAD_PATTERN = /(?<=\[)[A-G][#b]?(?:m(?!aj))?(?=[\]\d/]|maj|sus|add)/g;

export function createLibrarySong({ body, ...song }: Song): LibrarySong {
  const linkedVerses = /x_verses/i.test(body)
    ? getDirectiveValues(parseChart(body), "x_verses")
    : [];
  return {
    ...song,
    ...getSongDuration({ body, tempo: song.tempo }, null),
    triads: [...new Set(body.match(TRIAD_PATTERN))],
    linkedReferences: linkedVerses.flatMap((text) => parseReferenceList(text)),
  };
}

/** Returns the songs of `setlist` in order, each with the key and length of its set item. */
export function listSetlistSongs(setlist: SetlistOutline, { songsById }: UserData): LibrarySong[] {
  return setlist.items.flatMap(({ songId, keyOverride, durationSec }) => {
    const song = songsById.get(songId);
    return song
      ? { ...song, key: keyOverride ?? song.key, durationSec: durationSec ?? song.durationSec }
      : [];
  });
}
