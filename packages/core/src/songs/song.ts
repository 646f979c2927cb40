export type SongSource = "import" | "manual" | "hymnal";

/** The fields of a song that the user edits. */
export interface SongFields {
  readonly title: string;
  readonly artist: string | null;
  /** The key that `body` is written in. An empty string means unknown. */
  readonly key: string;
  readonly tempo: number | null;
  readonly timeSig: string | null;
  /** ChordPro text without the directives that the other fields hold. */
  readonly body: string;
  /** A BCP 47 language code. */
  readonly language: string;
  /** Series and number, such as `"Bhajan 397"`. */
  readonly hymnNumber: string | null;
  readonly tags: readonly string[];
}

export interface Song extends SongFields {
  readonly id: string;
  readonly source: SongSource;
  /** ISO 8601 timestamps in UTC. */
  readonly createdAt: string;
  readonly updatedAt: string;
}

/** The fields that a song list shows, filters and sorts by. */
export type SongSummary = Omit<Song, "body" | "timeSig">;

export const SONG_LIMITS = { bodyLength: 100_000, minTempo: 20, maxTempo: 400 } as const;

export const EMPTY_SONG_FIELDS: SongFields = {
  title: "",
  artist: null,
  key: "",
  tempo: null,
  timeSig: null,
  body: "",
  language: "en",
  hymnNumber: null,
  tags: [],
};
