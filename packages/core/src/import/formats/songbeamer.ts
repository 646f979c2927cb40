import { insertChords, type PositionedChord } from "../../chart/chord-line";
import { printDirective } from "../../chart/print-chart";
import { parseSectionHeading } from "../../chart/section-labels";
import { decodeBase64, decodeBytes } from "../parsers/bytes";
import { groupByField } from "../parsers/json";
import { expandSectionCode } from "../parsers/section-codes";
import { joinValues, type SongFormat, type SourceSection, type SourceSong } from "../song-format";

const HEADER_PATTERN = /^#([\w()]+)=(.*)$/;
const DIVIDER_PATTERN = /^\s*--[-A]?\s*$/;
const STYLE_TAG_PATTERN =
  /<\/?(?:[a-z]|[a-z]+[ =:][^<>]{0,40}|wordwrap|align|valign|linespacing)>/gi;
const OTHER_LABEL_PATTERN =
  /^(?:\$\$M=(.+)|((?:misc|part|teil|zwischenspiel|pre-bridge|pre-coda|schluss|unbekannt|unknown|unbenannt)(?: \w{1,2})?))$/i;

/** SongBeamer writes "<" for a flat and "=" for a natural. */
function normalizeAccidentals(text: string): string {
  return text.replaceAll("<", "b").replaceAll("=", "");
}

/** Decodes "column,line,chord" records, grouped by line index. Columns may be fractions. */
function decodeChords(base64Text: string): Map<string, PositionedChord[]> {
  const chords = decodeBytes(decodeBase64(base64Text))
    .split("\r")
    .map((record) => {
      const [column, lineIndex, text = ""] = record.split(",");
      return {
        lineIndex,
        column: Math.max(0, Math.ceil(Number(column)) || 0),
        text: normalizeAccidentals(text),
      };
    })
    .filter(({ text }) => text)
    .sort((left, right) => left.column - right.column);
  return groupByField(chords, "lineIndex");
}

function parseLabel(text: string): string | undefined {
  const [, customLabel, keyword] = OTHER_LABEL_PATTERN.exec(text) ?? [];
  const label = customLabel ?? keyword ?? parseSectionHeading(text)?.label;
  return label && expandSectionCode(label);
}

/** With several languages, each slide gives every line once per language, the main one first. */
function readSections(
  lines: readonly string[],
  chordsByLine: ReadonlyMap<string, PositionedChord[]>,
  languageCount: number,
): SourceSection[] {
  const sections = [
    { label: "", text: insertChords("", chordsByLine.get("-1") ?? []) },
    { label: "", text: "" },
  ];
  let slideLineCount = 0;
  lines.forEach((line, lineIndex) => {
    const label = slideLineCount === 0 ? parseLabel(line.trim()) : undefined;
    if (label || DIVIDER_PATTERN.test(line)) {
      // A label holds until the next one, across slides.
      if (label || (line.includes("---") && !sections[sections.length - 1]!.label))
        sections.push({ label: label ?? "", text: "" });
      slideLineCount = 0;
      return;
    }
    const [prefix = "", languageNumber] = /^#(?:#(\d)|[CHN]) ?/.exec(line) ?? [];
    const lyric = line.slice(prefix.length).replace(STYLE_TAG_PATTERN, "");
    const isTranslation = languageNumber
      ? languageNumber !== "1"
      : slideLineCount++ % languageCount > 0;
    const text = isTranslation
      ? lyric.trim() && printDirective({ name: "x_translation", value: lyric.trim() })
      : insertChords(lyric, chordsByLine.get(String(lineIndex)) ?? []);
    if (text) sections[sections.length - 1]!.text += `${text}\n`;
  });
  return sections;
}

function readSong(text: string): SourceSong {
  const lines = text.split("\n");
  const bodyIndex = lines.findIndex((line) => /^\s*[^\s#]/.test(line));
  const header = new Map(
    lines.slice(0, bodyIndex).map((line) => {
      const [, name = "", value = ""] = HEADER_PATTERN.exec(line.trimStart()) ?? [];
      return [name.toLowerCase(), value];
    }),
  );
  // Chord line indexes start after the first divider, and count labels and later dividers.
  const bodyLines =
    bodyIndex < 0 ? [] : lines.slice(bodyIndex + Number(DIVIDER_PATTERN.test(lines[bodyIndex]!)));
  return {
    metadata: {
      title: header.get("title"),
      artist: joinValues([header.get("author"), header.get("melody")], " | "),
      key: normalizeAccidentals(header.get("key") ?? ""),
      tempo: header.get("tempo") ?? header.get("speed"),
      capo: header.get("capo"),
      copyright: header.get("(c)"),
      ccli: header.get("ccli"),
      tag: header.get("categories"),
      x_hymn_number: /\d/.test(header.get("songbook") ?? "")
        ? header.get("songbook")!.replace("/", " ")
        : "",
      x_order: header.get("verseorder")?.split(",").map(expandSectionCode).join(", "),
    },
    sections: readSections(
      bodyLines,
      decodeChords(header.get("chords") ?? ""),
      Number(header.get("langcount")) || 1,
    ),
  };
}

/** `#Name=value` lines, then sections divided by "---" and slides by "--". */
export const songBeamerFormat: SongFormat<string> = {
  name: "SongBeamer",
  matchesContent: (text) => /^#(?:LangCount|Title|Editor)=/im.test(text),
  readSongs: (text) => [readSong(text)],
};
