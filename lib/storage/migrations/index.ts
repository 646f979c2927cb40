import { SONGS_AND_SETLISTS } from "./001-songs-and-setlists";

/** Entry N upgrades `user_version` N to N + 1. Append only: never edit a released entry. */
export const MIGRATIONS: readonly string[] = [SONGS_AND_SETLISTS];
