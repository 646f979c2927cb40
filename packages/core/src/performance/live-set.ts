import * as v from "valibot";
import { MAX_TRANSPOSE_SEMITONES } from "../music/key";
import type { Song } from "../songs/song";

/** firestore.rules repeats these two limits. */
const MAX_ID_LENGTH = 128;
const MAX_SCROLL_POS = 10_000;

const idSchema = v.pipe(v.string(), v.maxLength(MAX_ID_LENGTH));

const songSchema: v.GenericSchema<unknown, Song> = v.object({
  id: idSchema,
  title: v.string(),
  artist: v.nullable(v.string()),
  key: v.string(),
  tempo: v.nullable(v.pipe(v.number(), v.safeInteger())),
  timeSig: v.nullable(v.string()),
  body: v.string(),
  language: v.string(),
  hymnNumber: v.nullable(v.string()),
  tags: v.array(v.string()),
  source: v.picklist(["import", "manual", "hymnal"]),
  createdAt: v.string(),
  updatedAt: v.string(),
});

export const liveItemSchema = v.object({
  id: idSchema,
  type: v.picklist(["song", "verse", "segment"]),
  label: v.string(),
  durationSec: v.pipe(v.number(), v.finite(), v.minValue(0)),
  keyOverride: v.nullable(v.string()),
  notes: v.string(),
  servingPeople: v.pipe(v.array(v.string()), v.readonly()),
  song: v.nullable(songSchema),
  /** A verse travels as its reference. Each device reads the text from its own Bible. */
  verseRef: v.nullable(idSchema),
  translationId: v.nullish(idSchema, null),
});

export const liveSetSchema = v.object({
  id: idSchema,
  name: v.string(),
  serviceDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  items: v.array(liveItemSchema),
});

export const positionSchema = v.object({
  /** A set item's id, an unplanned item's id, or empty before the first item. */
  currentItemId: idSchema,
  /** The index of a section in sung order, or of a verse, plus the fraction of it that has passed. */
  scrollPos: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_SCROLL_POS)),
  transposeSemis: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(-MAX_TRANSPOSE_SEMITONES),
    v.maxValue(MAX_TRANSPOSE_SEMITONES),
  ),
});

export type LiveItem = v.InferOutput<typeof liveItemSchema>;
export type LiveSet = v.InferOutput<typeof liveSetSchema>;
export type Position = v.InferOutput<typeof positionSchema>;

export const START_POSITION: Position = { currentItemId: "", scrollPos: 0, transposeSemis: 0 };

type UnplannedTarget =
  | { readonly type: "song"; readonly songId: string }
  | { readonly type: "verse"; readonly translationId: string; readonly verseRef: string };

/** Returns an item id that names its own content, so that a device without the set resolves it. */
export function formatUnplannedId(target: UnplannedTarget): string {
  return target.type === "song"
    ? `song/${target.songId}`
    : `verse/${target.translationId}/${target.verseRef}`;
}

/** Returns null for the id of a set item. */
export function parseUnplannedId(itemId: string): UnplannedTarget | null {
  const [, songId, translationId, verseRef] = /^song\/(.+)$|^verse\/(.+)\/(.+)$/.exec(itemId) ?? [];
  if (songId) return { type: "song", songId };
  return translationId && verseRef ? { type: "verse", translationId, verseRef } : null;
}

export function createLiveItem(
  fields: Pick<LiveItem, "id" | "type" | "label"> & Partial<LiveItem>,
): LiveItem {
  return {
    durationSec: 0,
    keyOverride: null,
    notes: "",
    servingPeople: [],
    song: null,
    verseRef: null,
    translationId: null,
    ...fields,
  };
}

export interface ItemNeighbors {
  /** -1 for an unplanned item. */
  readonly index: number;
  readonly previous: LiveItem | null;
  readonly next: LiveItem | null;
}

/** An unplanned item sits after `lastPlannedItemId`, the set item that was shown before it. */
export function findNeighbors(
  items: readonly LiveItem[],
  currentItemId: string,
  lastPlannedItemId: string,
): ItemNeighbors {
  const index = items.findIndex(({ id }) => id === currentItemId);
  if (index >= 0)
    return { index, previous: items[index - 1] ?? null, next: items[index + 1] ?? null };
  const plannedIndex = items.findIndex(({ id }) => id === lastPlannedItemId);
  return { index, previous: items[plannedIndex] ?? null, next: items[plannedIndex + 1] ?? null };
}
