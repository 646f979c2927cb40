/** The codes and keywords that presentation programs use, by section name. */
// oxfmt-ignore
const SECTION_CODES: Record<string, readonly string[]> = {
  Verse: ["", "v", "verse", "vers", "strophe", "teil"],
  Chorus: ["c", "ch", "r", "chorus", "refrain"],
  "Pre-Chorus": ["p", "pc", "prechorus", "prerefrain"],
  Bridge: ["b", "br", "bridge"],
  Intro: ["i", "intro"],
  Ending: ["e", "end", "ending"],
  Tag: ["t", "tag"],
  Other: ["o", "other"],
};

const NAME_BY_CODE = new Map(
  Object.entries(SECTION_CODES).flatMap(([name, codes]) =>
    codes.map((code) => [code, name] as const),
  ),
);

/** Expands `"v1"`, `"C"` or `"2"` to a label such as `"Verse 1"`. Other text is only trimmed. */
export function expandSectionCode(code: string): string {
  const text = code.trim();
  const [, letters, number = ""] = /^([a-z-]*) ?(\d+[a-z]?)?$/i.exec(text) ?? [];
  if (!text || letters === undefined) return text;
  const name = NAME_BY_CODE.get(letters.toLowerCase().replace("-", ""));
  return name ? `${name} ${number.toLowerCase()}`.trim() : text;
}

/** Converts an order such as `"v1 c v2"` or `"Vers 1,Refrain"` to an `x_order` value. */
export function expandSectionOrder(order: string): string {
  return order
    .split(order.includes(",") ? "," : /\s/)
    .map(expandSectionCode)
    .filter(Boolean)
    .join(", ");
}
