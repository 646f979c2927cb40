import type { ArrangedLine, ArrangedSection } from "../chart/arrange-chart";
import { getLyricText } from "../chart/chart-content";

/** Returns `section` for a singer: its words and comments, without chords or tablature. */
export function removeChords(section: ArrangedSection): ArrangedSection {
  const lines = section.lines.flatMap((line): ArrangedLine[] => {
    if (line.type !== "lyric") return line.type === "literal" ? [] : [line];
    const lyric = getLyricText(line.segments);
    return lyric ? [{ type: "lyric", segments: [{ chord: "", symbol: "", lyric }] }] : [];
  });
  return { ...section, lines };
}
