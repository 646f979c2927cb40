import { memoizeByText } from "../text/memoize";
import { normalizeNoteName, transposeNote } from "./note";

export interface Chord {
  readonly root: string;
  /** Quality and extensions as written, such as `"m7"` or `"6/9"`. */
  readonly suffix: string;
  readonly bass: string | null;
}

const MAX_CHORD_LENGTH = 32;
/** A letter and its accidental, which may be German: "Fis", "Des", "Es". */
const NOTE = "([A-Ha-h])([#b♯♭]|(?<=[ACDFGacdfg])is|(?<=[DG])es|(?<=[AE])s(?!us)|)";
const ROOT_PATTERN = new RegExp(`^${NOTE}`);
const BASS_PATTERN = new RegExp(`/${NOTE}$`);
const SUFFIX_TOKEN_PATTERN =
  /[Mm]aj(?:or)?|[Mm]in(?:or)?|[Mm]a(?=\d)|mi|[Dd]im|[Aa]ug|[Ss]us|[Aa]dd|MAJ|MIN|DIM|AUG|SUS|ADD|alt|(?:omit|no)(?=\d)|\/(?=[#b]?\d)|1[13]|[2-79]|[mM#b♯♭+\-°ºøΔ△^(),]|o(?=7)/g;

function readNoteName([, letter = "", accidental = ""]: RegExpExecArray): string {
  return normalizeNoteName(letter, accidental.replace("is", "#").replace(/e?s/, "b"));
}

function hasBalancedParentheses(text: string): boolean {
  return text.split("(").length === text.split(")").length;
}

/** Parses one chord symbol: `"C#7/E#"`, `"C6/9"`, `"G2(no3)"`. Returns null for other text. */
export const parseChord = memoizeByText((symbol): Chord | null => {
  const rootMatch = ROOT_PATTERN.exec(symbol);
  if (!rootMatch || symbol.length > MAX_CHORD_LENGTH) return null;
  const bassMatch = BASS_PATTERN.exec(symbol);
  const suffix = symbol.slice(rootMatch[0].length, bassMatch?.index);
  if (suffix.replace(SUFFIX_TOKEN_PATTERN, "") !== "" || !hasBalancedParentheses(suffix))
    return null;
  return {
    root: readNoteName(rootMatch),
    suffix: suffix.replace(/♯/g, "#").replace(/♭/g, "b"),
    bass: bassMatch ? readNoteName(bassMatch) : null,
  };
});

export function formatChord(chord: Chord): string {
  return chord.root + chord.suffix + (chord.bass ? `/${chord.bass}` : "");
}

/** Transposes root and bass by a tonal interval name, so both keep their scale degree. */
export function transposeChord(chord: Chord, interval: string): Chord {
  return {
    root: transposeNote(chord.root, interval),
    suffix: chord.suffix,
    bass: chord.bass && transposeNote(chord.bass, interval),
  };
}
