/** A chord and the lyric that follows it, up to the next chord. */
export interface ChartSegment {
  /** The content of the bracket, which may be marks or prose. Empty before a line's first chord. */
  readonly chord: string;
  readonly lyric: string;
}

export interface Directive {
  /** The lower-case long name, such as `"title"` for `{T: …}`. */
  readonly name: string;
  readonly value: string;
}

export type ChartLine =
  | { readonly type: "lyric"; readonly segments: readonly ChartSegment[] }
  /** The second-language text of the preceding lyric line: `{x_translation: …}`. */
  | { readonly type: "translation"; readonly text: string }
  /** An instruction to the band: `{comment: …}`. */
  | { readonly type: "comment"; readonly text: string }
  /** A line of a tab, grid or notation block. */
  | { readonly type: "literal"; readonly text: string }
  /** A `#` line, which is kept but never displayed. */
  | { readonly type: "remark"; readonly text: string }
  /** Any other directive inside the song, including `key` and `transpose`. */
  | ({ readonly type: "directive" } & Directive)
  | { readonly type: "blank" };

export interface ChartSection {
  /** The ChordPro environment, such as `"verse"`, `"chorus"` or `"tab"`. Empty for a plain stanza. */
  readonly kind: string;
  readonly label: string;
  /** A section without lines repeats an earlier section; see resolveRepeats. */
  readonly lines: readonly ChartLine[];
}

export interface ChartWarning {
  readonly code: "unclosed-bracket" | "unopened-bracket" | "unclosed-directive" | "unclosed-block";
  /** One-based line number in the parsed text. */
  readonly lineNumber: number;
}

/** The model between every importer and every view. */
export interface Chart {
  /** Metadata and settings that apply to the whole song. */
  readonly directives: readonly Directive[];
  readonly sections: readonly ChartSection[];
  readonly warnings: readonly ChartWarning[];
}
