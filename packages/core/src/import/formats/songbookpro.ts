import { getChartChords } from "../../chart/chart-content";
import { parseChart } from "../../chart/parse-chart";
import { detectKey } from "../../music/detect-key";
import { convertToMode, createKey, formatKey, getKeyDistance } from "../../music/key";
import { getPitchClass, SEMITONES_PER_OCTAVE } from "../../music/note";
import { formatDuration } from "../../text/duration";
import { mapRecords } from "../import-errors";
import { getList, getText, getValue } from "../parsers/json";
import { findZipEntry, readZipText, type ZipArchive } from "../parsers/zip";
import { createTextSong, formatHymnNumber, type SongFormat, type SourceSong } from "../song-format";

/**
 * `keyIndex` counts semitones from A. How it stores a minor key is not documented, so the chords
 * decide the mode, and the key is left to detection when the index is outside one octave.
 */
function readKey(keyIndex: unknown, content: string): string {
  if (typeof keyIndex !== "number" || keyIndex < 0 || keyIndex >= SEMITONES_PER_OCTAVE) return "";
  const key = createKey(getPitchClass("A") + Math.floor(keyIndex), false);
  const detectedKey = detectKey(getChartChords(parseChart(content)));
  const isMinorForm =
    detectedKey?.isMinor &&
    [key, convertToMode(key, true)].some((form) => getKeyDistance(form, detectedKey) === 0);
  return isMinorForm ? "" : formatKey(key);
}

function readSong(song: unknown): SourceSong {
  const content = getText(song, "content");
  const durationSeconds = Number(getText(song, "Duration"));
  return createTextSong(
    {
      title: getText(song, "name"),
      subtitle: getText(song, "subTitle"),
      artist: getText(song, "author"),
      key: readKey(getValue(song, "key"), content),
      tempo: getText(song, "TempoInt"),
      time: getText(song, "timeSig"),
      capo: getText(song, "Capo"),
      duration: durationSeconds > 0 ? formatDuration(durationSeconds) : "",
      copyright: getText(song, "Copyright"),
      x_hymn_number: formatHymnNumber("", getText(song, "SongNumber")),
    },
    content,
  );
}

/** A set or backup, whose dataFile.txt is a version line followed by JSON. */
export const songbookProFormat: SongFormat<ZipArchive> = {
  name: "SongbookPro",
  matchesContent: (archive) => findZipEntry(archive, "dataFile.txt") !== undefined,
  readSongs: async (archive) => {
    const text = await readZipText(archive, "dataFile.txt");
    const songs = getList(JSON.parse(text.slice(text.indexOf("{"))), "songs");
    return mapRecords(
      songs.filter((song) => !getValue(song, "Deleted")),
      readSong,
    );
  },
};
