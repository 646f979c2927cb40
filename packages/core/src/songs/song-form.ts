import * as v from "valibot";
import { parseCommaList } from "../text/comma-list";
import {
  createOptionalSchema,
  optionalTextSchema,
  requiredTextSchema,
  textSchema,
} from "../text/form-schemas";
import { SONG_LIMITS, type SongFields } from "./song";
import { parseTempo, parseTimeSignature } from "./song-values";

/** Validates the song editor's text inputs and converts them to SongFields. */
export const songFormSchema = v.object({
  title: requiredTextSchema,
  artist: optionalTextSchema,
  key: v.string(),
  tempo: createOptionalSchema(parseTempo, "invalid-tempo"),
  timeSig: createOptionalSchema(parseTimeSignature, "invalid-time-signature"),
  hymnNumber: optionalTextSchema,
  language: requiredTextSchema,
  tags: v.pipe(textSchema, v.transform(parseCommaList)),
  body: v.pipe(v.string(), v.maxLength(SONG_LIMITS.bodyLength, "body-too-long")),
});

export type SongFormValues = v.InferInput<typeof songFormSchema>;

export function createSongFormValues(song: SongFields): SongFormValues {
  return {
    title: song.title,
    artist: song.artist ?? "",
    key: song.key,
    tempo: song.tempo === null ? "" : String(song.tempo),
    timeSig: song.timeSig ?? "",
    hymnNumber: song.hymnNumber ?? "",
    language: song.language,
    tags: song.tags.join(", "),
    body: song.body,
  };
}
