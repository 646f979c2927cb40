import type { ChartSegment, ChartWarning } from "./chart";

interface ParsedLyricLine {
  readonly segments: ChartSegment[];
  readonly warningCode: ChartWarning["code"] | null;
}

/** Splitting on this yields lyrics at even indexes and bracket contents at odd indexes. */
const BRACKET_PATTERN = /\[([^[\]]+)\]/;

/** Splits `"A[G]mazing"` into segments. An unmatched bracket stays in the lyric and is reported. */
export function parseLyricLine(text: string): ParsedLyricLine {
  const pieces = text.split(BRACKET_PATTERN);
  const segments: ChartSegment[] = [];
  let warningCode: ParsedLyricLine["warningCode"] = null;
  for (let index = 0; index < pieces.length; index += 2) {
    const lyric = pieces[index]!;
    if (lyric.includes("[")) warningCode = "unclosed-bracket";
    else if (lyric.includes("]")) warningCode ??= "unopened-bracket";
    if (index > 0) segments.push({ chord: pieces[index - 1]!, lyric });
    else if (lyric) segments.push({ chord: "", lyric });
  }
  return { segments, warningCode };
}
