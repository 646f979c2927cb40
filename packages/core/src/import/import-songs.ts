import { decodeText } from "../text/decode-text";
import { createDraft } from "./create-draft";
import { chordSheetFormat } from "./formats/chord-sheet";
import { chordProFormat } from "./formats/chordpro";
import { ImportError } from "./import-error";
import type { SongDraft as CompleteDraft } from "./song-draft";
import type { FormatContext, SourceSong } from "./song-format";

export type SongDraft = Pick<CompleteDraft, "fields" | "warnings">;

/** Converts chord text to drafts. Throws when it holds no song. Superseded by importBatch. */
export function importSongText(text: string, fileStem: string = ""): SongDraft[] {
  if (!text.trim()) throw new ImportError("empty-file", "text is blank");
  const format = chordProFormat.matchesContent(text) ? chordProFormat : chordSheetFormat;
  const songs = format.readSongs(text.replace(/\r\n?/g, "\n"), { fileStem } as FormatContext);
  return [...(songs as Iterable<SourceSong>)].map((song) =>
    createDraft(song, format.name, fileStem),
  );
}

export function importSongFile(fileName: string, bytes: Uint8Array): SongDraft[] {
  return importSongText(decodeText(bytes), fileName.replace(/\.\w+$/, ""));
}
