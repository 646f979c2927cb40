import { applyCorrections, type ImportCorrection } from "./corrections";
import type { ImportReaders } from "./import-readers";
import type { ImportResult, ImportSource } from "./import-result";
import { importSongFile, importSongText } from "./import-songs";

export interface ImportOptions {
  readonly readers: ImportReaders;
  readonly corrections?: readonly ImportCorrection[];
  readonly signal?: AbortSignal;
}

/** Yields one result for each song and each failed file of `sources`, in order. Never throws. */
export async function* importBatch(
  sources: readonly ImportSource[],
  { corrections = [], signal }: ImportOptions,
): AsyncGenerator<ImportResult> {
  for (const [sourceIndex, source] of sources.entries()) {
    if (signal?.aborted) return;
    const origin = { sourceIndex, name: source.name };
    try {
      const songs =
        "text" in source
          ? importSongText(source.text)
          : importSongFile(source.name, await source.readBytes());
      for (const song of songs) {
        const draft = {
          ...song,
          formatName: "ChordPro",
          sourceText: song.fields.body,
          guessedFields: [],
          changes: [],
          preetiFields: null,
        };
        yield { ...origin, type: "draft", draft: applyCorrections(draft, corrections) };
      }
    } catch (error) {
      yield {
        ...origin,
        type: "failure",
        code: "unsupported-format",
        detail: "",
        message: String(error),
      };
    }
  }
}
