import * as v from "valibot";
import { isIsoDate } from "../sets/service-dates";
import type { SetItem, Setlist } from "../sets/setlist";
import { type Song, SONG_LIMITS } from "../songs/song";
import { MAX_NOTES_LENGTH } from "../text/form-schemas";

export const SET_FILE_EXTENSION = "worshipset";

const FORMAT_NAME = "worship-music-bible-set";
const FORMAT_VERSION = 1;
const MAX_ITEM_COUNT = 2000;
const SIGNATURE_BYTE_COUNT = 128;

export interface SetFile {
  /** An ISO 8601 timestamp in UTC, which orders two files of one setlist. */
  readonly exportedAt: string;
  readonly setlist: Setlist;
  readonly items: readonly SetItem[];
  readonly songs: readonly Song[];
}

export type SetFileErrorCode = "set-file-damaged" | "set-file-too-new";

export class SetFileError extends Error {
  readonly code: SetFileErrorCode;

  constructor(code: SetFileErrorCode, message: string) {
    super(message);
    this.name = "SetFileError";
    this.code = code;
  }
}

const idSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(200));
const textSchema = v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ format: v.literal(FORMAT_NAME), version: v.pipe(countSchema, v.minValue(1)) }),
);

const songSchema = v.object({
  id: idSchema,
  title: textSchema,
  artist: v.nullable(textSchema),
  key: textSchema,
  tempo: v.nullable(
    v.pipe(countSchema, v.minValue(SONG_LIMITS.minTempo), v.maxValue(SONG_LIMITS.maxTempo)),
  ),
  timeSig: v.nullable(textSchema),
  body: v.pipe(v.string(), v.maxLength(SONG_LIMITS.bodyLength)),
  language: textSchema,
  hymnNumber: v.nullable(textSchema),
  tags: v.array(textSchema),
  source: v.picklist(["import", "manual", "hymnal"]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const itemSchema = v.object({
  id: idSchema,
  setlistId: idSchema,
  position: countSchema,
  type: v.picklist(["song", "verse", "segment"]),
  songId: v.nullable(idSchema),
  verseRef: v.nullable(textSchema),
  translationId: v.nullish(idSchema, null),
  label: textSchema,
  durationSec: countSchema,
  isDurationEstimated: v.boolean(),
  keyOverride: v.nullable(textSchema),
  notes: textSchema,
  servingPeople: v.array(textSchema),
});

const setlistSchema = v.object({
  id: idSchema,
  name: textSchema,
  serviceDate: v.nullable(v.pipe(v.string(), v.check(isIsoDate))),
  startTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  notes: textSchema,
  createdAt: timestampSchema,
});

const contentSchema = v.object({
  exportedAt: timestampSchema,
  setlist: setlistSchema,
  items: v.pipe(v.array(itemSchema), v.maxLength(MAX_ITEM_COUNT)),
  songs: v.pipe(v.array(songSchema), v.maxLength(MAX_ITEM_COUNT)),
});

function hasConsistentIds({ setlist, items, songs }: SetFile): boolean {
  const songIds = new Set(songs.map(({ id }) => id));
  const recordIds = [setlist, ...items, ...songs].map(({ id }) => id);
  return (
    new Set(recordIds).size === recordIds.length &&
    items.every(
      ({ setlistId, type, songId }) =>
        setlistId === setlist.id && (type === "song" ? songIds.has(songId ?? "") : songId === null),
    )
  );
}

export function serializeSetFile(setFile: SetFile): string {
  // Parsing drops properties that are not part of the format.
  const content = v.parse(contentSchema, setFile);
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...content }, null, 2);
}

export function isSetFile(bytes: Uint8Array): boolean {
  const prefix = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return prefix.includes(`"${FORMAT_NAME}"`);
}

/** Validates a set file's text. Throws a SetFileError when it is damaged or from a newer release. */
export function parseSetFile(text: string): SetFile {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) throw new SetFileError("set-file-damaged", v.summarize(envelope.issues));
  const { version } = envelope.output;
  if (version > FORMAT_VERSION)
    throw new SetFileError("set-file-too-new", `version ${version} exceeds ${FORMAT_VERSION}`);
  const content = v.safeParse(contentSchema, envelope.output, { abortEarly: true });
  if (!content.success) throw new SetFileError("set-file-damaged", v.summarize(content.issues));
  if (!hasConsistentIds(content.output))
    throw new SetFileError("set-file-damaged", "an id is repeated or refers to no record");
  return content.output;
}
