import { parseSectionHeading } from "../../chart/section-labels";
import { convertRtfToText } from "../parsers/rtf";
import { expandSectionCode } from "../parsers/section-codes";
import type { SongFormat, SourceSection, SourceSong } from "../song-format";

function getProperty(text: string, name: string): string {
  return new RegExp(`#${name}:\\s*"([^"]*)"`, "i").exec(text)?.[1] ?? "";
}

/** Inside a value, "^" stands for an apostrophe and "^^" for a quotation mark. */
function restoreQuotes(text: string): string {
  return text.replaceAll("^^", '"').replaceAll("^", "'");
}

function readCell(cell: string): SourceSection {
  const labels = ["MARKER_NAME", "Hotkey"].map((name) =>
    expandSectionCode(getProperty(cell, name)),
  );
  return {
    label: labels.find(parseSectionHeading) ?? "",
    text: convertRtfToText(restoreQuotes(getProperty(cell, "rtf"))),
  };
}

function readSong(text: string): SourceSong {
  if (!text.trimEnd().endsWith("]")) throw new Error("property list is not closed");
  const [title, artist, copyright, ccli] = ["title", "Author", "Copyright", "CCLI"].map((name) =>
    restoreQuotes(getProperty(text, name)),
  );
  return {
    metadata: { title, artist, copyright, ccli },
    sections: text
      .split(/#Cell\d+:/i)
      .slice(1)
      .map(readCell)
      .filter((cell) => cell.text.trim()),
  };
}

/** Nested `[#name: value]` lists, with one RTF cell per slide. */
export const sundayPlusFormat: SongFormat<string> = {
  name: "SundayPlus",
  matchesContent: (text) => /^\s*\[#\w+:/.test(text),
  readSongs: (text) => [readSong(text)],
};
