import { formatKey, parseKey } from "../music/key";
import type { SongFields } from "../songs/song";
import { printSong } from "../songs/song-chart";
import { parseTempo, parseTimeSignature } from "../songs/song-values";
import { getDirectiveValue, getDirectiveValues } from "../chart/chart-content";
import { assertSongLength } from "./import-limits";
import { OWN_FORMAT_NAME, type SongDraft } from "./song-draft";

const EXPORT_SIGNATURE = "{title: ";

/** Returns the song when `text` is exactly what printSong writes for it, and null otherwise. */
export function readOwnExport(text: string): SongDraft | null {
  const headerLength = text.indexOf("\n\n");
  if (!text.startsWith(EXPORT_SIGNATURE) || headerLength < 0) return null;
  const header = {
    directives: [...text.slice(0, headerLength).matchAll(/^\{(\w+): (.*)\}$/gm)].map(
      ([, name = "", value = ""]) => ({ name, value }),
    ),
  };
  const fields: SongFields = {
    title: getDirectiveValue(header, "title") ?? "",
    artist: getDirectiveValue(header, "artist"),
    key: formatKey(parseKey(getDirectiveValue(header, "key") ?? "")),
    tempo: parseTempo(getDirectiveValue(header, "tempo") ?? ""),
    timeSig: parseTimeSignature(getDirectiveValue(header, "time") ?? ""),
    language: getDirectiveValue(header, "x_language") ?? "",
    hymnNumber: getDirectiveValue(header, "x_hymn_number"),
    tags: getDirectiveValues(header, "tag"),
    body: text.slice(headerLength + 2),
  };
  if (!fields.language || printSong(fields) !== text) return null;
  // Several exports joined into one file are ordinary ChordPro.
  if (/^\{(?:new_song|ns)\}\s*\{title: /m.test(fields.body)) return null;
  assertSongLength(fields.body.length, fields.title);
  return {
    fields,
    formatName: OWN_FORMAT_NAME,
    sourceText: text,
    warnings: [],
    guessedFields: [],
    changes: [],
    preetiFields: null,
  };
}
