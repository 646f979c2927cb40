import { readFileSync } from "node:fs";
import type { Subject } from "@worship/core/assistant/subject";
import type { EarTrainingTally, UserData } from "@worship/core/assistant/user-data";
import type { Instrument } from "@worship/core/music/instruments";
import type { Song } from "@worship/core/songs/song";
import { decodeText } from "@worship/core/text/decode-text";
import { createTestSong } from "../testing/sample-songs";
import { createUserData } from "./test-library";

export interface FixtureSong extends Pick<
  Song,
  "title" | "language" | "key" | "tempo" | "timeSig" | "tags" | "hymnNumber"
> {
  readonly durationSec: number;
  readonly firstLine?: string;
  readonly chords?: readonly string[];
}

export interface Fixture {
  readonly instrument?: Instrument;
  readonly library: readonly FixtureSong[];
  readonly setlists?: readonly { readonly title: string; readonly songs: readonly string[] }[];
  readonly earResults?: readonly EarTrainingTally[];
}

export interface PromptItem {
  readonly id: string;
  readonly prompt: string;
  readonly context?: {
    readonly type: Subject["type"];
    readonly ref?: string;
    readonly title?: string;
  } | null;
  readonly skill?: string;
  readonly expect?: Readonly<Record<string, unknown>>;
}

interface PromptFile {
  readonly fixture: Fixture;
  readonly items: readonly PromptItem[];
}

export function readPromptFile(filePath: string | undefined): PromptFile {
  if (!filePath)
    throw new Error("FILE is missing. Expected a JSON file with `fixture` and `items`");
  const file: Partial<PromptFile> = JSON.parse(decodeText(readFileSync(filePath)));
  if (!Array.isArray(file.items)) throw new Error(`FILE "${filePath}" has no \`items\` array`);
  return { fixture: file.fixture ?? { library: [] }, items: file.items };
}

/** The id of each song and setlist is its title. */
export function createFixtureUserData({
  library,
  setlists = [],
  earResults = [],
  instrument = "guitar",
}: Fixture): UserData {
  const songs = library.map(({ durationSec, firstLine, chords = [], ...fields }) =>
    createTestSong({
      ...fields,
      id: fields.title,
      artist: null,
      body: `{duration: ${durationSec}}\n${firstLine ?? fields.title}\n${chords.map((chord) => `[${chord}]`).join(" ")}`,
    }),
  );
  return createUserData(songs, {
    instrument,
    earTrainingTallies: earResults,
    setlists: setlists.map(({ title, songs: titles }) => ({
      id: title,
      name: title,
      items: titles.map((songId) => ({ songId, keyOverride: null })),
    })),
  });
}
