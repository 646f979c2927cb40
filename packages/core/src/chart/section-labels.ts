/** Section names in English, Nepali, Hindi, German, Polish and Spanish, by section kind. */
// oxfmt-ignore
const SECTION_NAMES: Record<string, readonly string[]> = {
  verse: ["verse", "vers", "strophe", "stanza", "verso", "estrofa", "पद", "अन्तरा", "अंतरा"],
  chorus: ["chorus", "refrain", "refren", "coro", "कोरस", "स्थायी", "टेक"],
  pre_chorus: ["pre-chorus", "pre chorus", "prechorus", "pre-refrain"],
  post_chorus: ["post-chorus", "post chorus", "postchorus"],
  bridge: ["bridge", "puente", "ब्रिज"],
  intro: ["introduction", "intro"],
  outro: ["outro", "outtro", "ending", "coda"],
  instrumental: ["instrumental", "instr", "interlude", "turnaround", "solo", "breakdown", "riff"],
  tag: ["tag", "vamp"],
};

const KIND_BY_NAME = new Map(
  Object.entries(SECTION_NAMES).flatMap(([kind, names]) =>
    names.map((name) => [name, kind] as const),
  ),
);

/** A name, then optionally a number, a repeat count and a remark: "Last Chorus 2a x2 (soft)". */
const LABEL_PATTERN = new RegExp(
  `^(?:(?:first|second|final|last|half|full|short|soft|alt|[1-9](?:st|nd|rd|th)) )?(${[...KIND_BY_NAME.keys()].join("|")})` +
    String.raw`(?:[ -]?[\d०-९]{1,2}(?:-?[a-z])?| [a-d]| [ivx]{1,4}| (?:one|two|three|four|five))?` +
    String.raw`(?: \*\w{1,3}|[ -]?[x×] ?\d|[ -]\d[x×]| (?:soft|quiet|loud|slow)| ?\([^()[\]]*\)){0,3}$`,
  "i",
);
const MAX_LABEL_LENGTH = 48;

export interface SectionHeading {
  readonly kind: string;
  readonly label: string;
}

/** Recognises a heading such as `Verse 1`, `[Chorus]` or `Bridge (2x):`. Returns null for other text. */
export function parseSectionHeading(text: string): SectionHeading | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  let label = text.trim();
  if (label.endsWith(":")) label = label.slice(0, -1).trimEnd();
  const isEnclosed =
    (label.startsWith("[") && label.endsWith("]")) ||
    (label.startsWith("(") && label.endsWith(")"));
  if (isEnclosed) label = label.slice(1, -1).replace(/:$/, "").trim();
  // "Verse: 1" and "1 Verse" are "Verse 1".
  if (/\d/.test(label))
    label = label
      .replace(/: (?=\(?[x×]?\d[x×]?\)?$)/i, " ")
      .replace(/^(\d)\.? ([a-z -]+)$/i, "$2 $1");
  const kind = KIND_BY_NAME.get(LABEL_PATTERN.exec(label)?.[1]?.toLowerCase() ?? "");
  return kind ? { kind, label } : null;
}

/** Returns the section's label, or the English name of its kind: `"Pre-Chorus"` for `pre_chorus`. */
export function getSectionName({ kind, label }: SectionHeading): string {
  if (label || !Object.keys(SECTION_NAMES).includes(kind)) return label;
  return kind.replace("_", "-").replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}
