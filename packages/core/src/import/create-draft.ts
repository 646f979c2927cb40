import type { Chart } from "../chart/chart";
import { getChartChords, getDirectiveValue, getLyricLines } from "../chart/chart-content";
import { hasPlayableLines } from "../chart/section-order";
import type { Chord } from "../music/chord";
import { detectKey } from "../music/detect-key";
import { formatKey, getKeyDistance, parseKey } from "../music/key";
import type { SongFields } from "../songs/song";
import { convertChartToSong } from "../songs/song-chart";
import { splitLines } from "../text/lines";
import {
  hasUnsungText,
  isKeyMismatch,
  isSongCollection,
  isUnlikelySong,
  listTextWarnings,
} from "./cleanup/check-song";
import { convertGermanChords } from "./cleanup/german-chords";
import { guessLanguage } from "./cleanup/guess-language";
import { splitHymnNumber } from "./cleanup/hymn-number";
import { applySectionMarks, guessSectionLabels } from "./cleanup/label-sections";
import { containsPreetiWord, convertPreetiText, isPreetiText } from "./cleanup/preeti";
import { createSourceChart, printSourceSections, repairBrackets } from "./cleanup/source-chart";
import { ImportError } from "./import-errors";
import { assertSongLength } from "./import-limits";
import { removeCcliFooter } from "./sheet/page-furniture";
import { convertVoiceCues } from "./sheet/performance-cues";
import { isServiceTitle } from "./sheet/service-sheet";
import { splitArtist, splitTitleSettings } from "./sheet/sheet-title";
import type { DraftWarning, GuessedField, SongDraft } from "./song-draft";
import { joinValues, type SongMetadata, type SourceSong } from "./song-format";

interface CompletedSong {
  readonly fields: SongFields;
  readonly guessedFields: GuessedField[];
  readonly warnings: DraftWarning[];
}

const MAX_GUESSED_TITLE_LENGTH = 80;

/** Returns the key of the written chords. With a capo, some charts state the sounding key instead. */
function resolveKey(chart: Chart, chords: readonly Chord[]): { key: string; isMismatch: boolean } {
  const statedKey = parseKey(getDirectiveValue(chart, "key") ?? "");
  const detectedKey = detectKey(chords);
  if (!statedKey || !detectedKey || !isKeyMismatch(chords, statedKey, detectedKey))
    return { key: formatKey(statedKey ?? detectedKey), isMismatch: false };
  if (String(getKeyDistance(detectedKey, statedKey)) === getDirectiveValue(chart, "capo"))
    return { key: formatKey(detectedKey), isMismatch: false };
  const hasKeyChange = chart.sections.some(({ lines }) =>
    lines.some((line) => line.type === "directive" && line.name === "key"),
  );
  return { key: formatKey(statedKey), isMismatch: !hasKeyChange };
}

/** Reads a file name such as "Title - Artist", "Title (G)" or, for a song in G, "Title in G". */
function parseFileStem(fileStem: string, key: string, lyricLines: readonly string[]): SongMetadata {
  const { title } = splitTitleSettings(
    fileStem.replace(fileStem.includes(" ") ? /_/g : /[_-]/g, " ").trim(),
  );
  const [, bareTitle, titleKey] = /^(.+?)(?<! I)(?: in)? ([A-G][#b]?m?)$/.exec(title) ?? [];
  return splitArtist(bareTitle && titleKey === key ? bareTitle : title, lyricLines);
}

/** The title falls back to the file name and then to the first line. Either name may hold the number. */
function resolveTitle(
  stated: SongFields,
  fileStem: string,
  lyricLines: readonly string[],
): Pick<SongFields, "title" | "artist" | "hymnNumber"> {
  const { title: fileTitle = "", artist: fileArtist = null } = parseFileStem(
    fileStem,
    stated.key,
    lyricLines,
  );
  const lineTitle = (lyricLines[0] ?? "")
    .slice(0, MAX_GUESSED_TITLE_LENGTH)
    .replace(/[\s,;:.।]+$/, "");
  const isNepali = stated.language === "ne";
  const fromFile = splitHymnNumber(fileTitle, isNepali);
  const fromTitle = splitHymnNumber(stated.title, isNepali);
  const isOtherNumber =
    stated.hymnNumber !== null && !` ${fromTitle?.hymnNumber}`.endsWith(` ${stated.hymnNumber}`);
  const numberedTitle = isOtherNumber ? null : fromTitle;
  // A bare number before a file name is often its position in a set.
  const fileNumber = fromFile && /^\D/.test(fromFile.hymnNumber) ? fromFile.hymnNumber : null;
  return {
    title:
      (numberedTitle?.title ?? stated.title) ||
      (fromFile?.title ?? fileTitle) ||
      lineTitle ||
      fileTitle,
    artist: stated.artist ?? (stated.title ? null : fileArtist),
    hymnNumber: numberedTitle?.hymnNumber ?? stated.hymnNumber ?? fileNumber,
  };
}

/** Fills in what `sourceChart` does not state, and reports each guess and doubt. */
function completeSong(sourceChart: Chart, fileStem: string): CompletedSong {
  const { chart, hasGuessedChorus } = applySectionMarks(sourceChart);
  // A stated order would leave out a stanza that got a label of its own.
  const hasOrder = getDirectiveValue(chart, "x_order") && chart.sections.some(({ kind }) => kind);
  const guessedSections = hasOrder ? null : guessSectionLabels(chart.sections);
  const stated = convertChartToSong({ ...chart, sections: guessedSections ?? chart.sections });
  const lyricLines = getLyricLines(chart);
  const chords = getChartChords(chart);
  const statedLanguage = getDirectiveValue(chart, "x_language");
  const language = statedLanguage ?? guessLanguage(lyricLines.join("\n"));
  const { key, isMismatch } = resolveKey(chart, chords);
  const fields = {
    ...stated,
    ...resolveTitle({ ...stated, key, language }, fileStem, lyricLines),
    key,
    language,
  };

  const guessedFields: GuessedField[] = (["title", "artist", "key", "hymnNumber"] as const).filter(
    (name) => fields[name] !== stated[name],
  );
  if (!statedLanguage) guessedFields.push("language");
  if (guessedSections || hasGuessedChorus) guessedFields.push("sections");

  const warnings = listTextWarnings(chart, fields);
  const hasSongStructure = chords.length > 0 || sourceChart.sections.some(({ kind }) => kind);
  if (isMismatch) warnings.push({ code: "key-mismatch", lineNumber: 0 });
  const isUntitledLine = lyricLines.length === 1 && !stated.title;
  const isNote =
    !hasSongStructure &&
    (isUntitledLine || isServiceTitle(lyricLines[0] ?? "") || isUnlikelySong(lyricLines));
  if (
    isNote ||
    isServiceTitle(fields.title) ||
    isSongCollection(chart, lyricLines) ||
    hasUnsungText([stated.title, ...lyricLines])
  )
    warnings.push({ code: "unlikely-song", lineNumber: 0 });
  return { fields, guessedFields, warnings };
}

function convertPreetiSong(metadata: SongMetadata, text: string, fileStem: string): SongFields {
  const [title, artist] = [metadata.title, metadata.artist].map((value = "") =>
    containsPreetiWord(value) ? convertPreetiText(value) : value,
  );
  const chart = createSourceChart({ ...metadata, title, artist }, convertPreetiText(text));
  return completeSong(chart, fileStem).fields;
}

function printSourceText({ metadata, sections }: SourceSong): string {
  const header = joinValues([metadata.title, metadata.artist], "\n");
  const stanzas = sections.map(({ label, text }) => joinValues([label, text], "\n"));
  return [header, ...stanzas].filter(Boolean).join("\n\n");
}

/** Applies the rules that all formats share. Throws an ImportError for an empty or oversized song. */
export function createDraft(song: SourceSong, formatName: string, fileStem: string): SongDraft {
  assertSongLength(
    song.sections.reduce((length, { text }) => length + text.length, 0),
    song.metadata.title,
  );
  const metadata = { ...song.metadata };
  const changes = [...(song.changes ?? [])];
  // A SongSelect footer survives in the lyrics when a song passes through other programs.
  const sections = song.sections.map(({ label, text }) => ({
    label,
    text: removeCcliFooter(splitLines(text), { metadata, changes }).join("\n"),
  }));
  const text = convertVoiceCues(printSourceSections(sections));
  const isPreeti = isPreetiText(text);
  let chart = createSourceChart(metadata, text);
  // In Preeti, brackets are vowel signs.
  if (chart.warnings.length > 0 && !isPreeti)
    chart = createSourceChart(metadata, repairBrackets(text, changes));
  if (!chart.sections.some(hasPlayableLines)) {
    const title = getDirectiveValue(chart, "title") ?? "";
    throw new ImportError(
      title ? "empty-song" : "empty-file",
      "song has no lyric or chord lines",
      title,
    );
  }
  const { fields, guessedFields, warnings } = completeSong(
    isPreeti ? chart : convertGermanChords(chart, changes),
    fileStem,
  );
  assertSongLength(fields.body.length, fields.title);
  if (song.isRecognized) warnings.push({ code: "recognized-text", lineNumber: 0 });
  if (song.isNotes && !warnings.some(({ code }) => code === "unlikely-song"))
    warnings.push({ code: "unlikely-song", lineNumber: 0 });
  return {
    fields,
    formatName,
    sourceText: song.sourceText ?? printSourceText(song),
    warnings,
    guessedFields: [...new Set([...(song.guessedFields ?? []), ...guessedFields])],
    changes,
    preetiFields: isPreeti ? convertPreetiSong(metadata, text, fileStem) : null,
  };
}
