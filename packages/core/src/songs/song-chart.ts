import type { Chart, Directive } from "../chart/chart";
import { getDirectiveValue, getDirectiveValues, getLyricLines } from "../chart/chart-content";
import { printChart, printDirective } from "../chart/print-chart";
import { formatKey, parseKey } from "../music/key";
import { parseCommaList } from "../text/comma-list";
import { detectLyricLanguage } from "../text/detect-language";
import type { SongFields } from "./song";
import { parseTempo, parseTimeSignature } from "./song-values";

const CREDIT_DIRECTIVES = ["artist", "author", "lyricist", "composer"];

function getArtist(chart: Chart): string | null {
  const credits = new Set(CREDIT_DIRECTIVES.flatMap((name) => getDirectiveValues(chart, name)));
  // A credit that an earlier one already contains is skipped, so export and import round-trip.
  const distinctCredits = [...credits].filter(
    (credit, index, all) => !all.slice(0, index).join().includes(credit),
  );
  return distinctCredits.join(", ") || getDirectiveValue(chart, "subtitle");
}

/** Returns the directives that represent the song's fields in a ChordPro file. */
function createFieldDirectives(song: Omit<SongFields, "body">): Directive[] {
  const directives = [
    { name: "title", value: song.title },
    { name: "artist", value: song.artist ?? "" },
    { name: "key", value: song.key },
    { name: "tempo", value: String(song.tempo ?? "") },
    { name: "time", value: song.timeSig ?? "" },
    { name: "x_language", value: song.language },
    { name: "x_hymn_number", value: song.hymnNumber ?? "" },
    ...song.tags.map((value) => ({ name: "tag", value })),
  ];
  return directives.filter(({ value }) => value !== "");
}

/** Moves a chart's metadata into song fields. A directive whose value is invalid stays in the body. */
export function convertChartToSong(chart: Chart): SongFields {
  const fields = {
    title: getDirectiveValue(chart, "title") ?? "",
    artist: getArtist(chart),
    key: formatKey(parseKey(getDirectiveValue(chart, "key") ?? "")),
    tempo: parseTempo(getDirectiveValue(chart, "tempo") ?? ""),
    timeSig: parseTimeSignature(getDirectiveValue(chart, "time") ?? ""),
    language:
      getDirectiveValue(chart, "x_language") ??
      detectLyricLanguage(getLyricLines(chart).join("\n")),
    hymnNumber: getDirectiveValue(chart, "x_hymn_number"),
    tags: parseCommaList(getDirectiveValues(chart, "tag").join(",")),
  };
  const movedNames = new Set(createFieldDirectives(fields).map(({ name }) => name));
  const directives = chart.directives.filter(({ name }) => !movedNames.has(name));
  return { ...fields, body: printChart({ ...chart, directives }) };
}

/** Returns a complete ChordPro file: the fields as directives, then the body. */
export function printSong(song: SongFields): string {
  return `${createFieldDirectives(song).map(printDirective).join("\n")}\n\n${song.body}`;
}
