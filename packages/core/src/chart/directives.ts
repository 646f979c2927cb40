import type { Directive } from "./chart";

// oxfmt-ignore
const DIRECTIVE_ALIASES = new Map(Object.entries({
  t: "title", st: "subtitle", su: "subtitle", a: "artist", k: "key", bpm: "tempo",
  c: "comment", ci: "comment", comment_italic: "comment", comment_box: "comment",
  comment_bold: "comment", highlight: "comment", ns: "new_song",
  soc: "start_of_chorus", eoc: "end_of_chorus", sov: "start_of_verse", eov: "end_of_verse",
  sob: "start_of_bridge", eob: "end_of_bridge", sot: "start_of_tab", eot: "end_of_tab",
  sog: "start_of_grid", eog: "end_of_grid", sop: "start_of_part", eop: "end_of_part",
  flow: "x_order", number: "x_hymn_number", tags: "tag", keywords: "tag", topic: "tag",
}));

/** Directives that describe the whole song wherever they appear in the text. */
// oxfmt-ignore
export const METADATA_DIRECTIVES: ReadonlySet<string> = new Set([
  "title", "subtitle", "artist", "author", "composer", "lyricist", "album", "year", "copyright",
  "ccli", "ccli_license", "footer", "duration", "tag",
  "x_order", "x_verses", "x_language", "x_hymn_number", "x_translation_language",
]);

/** Environments whose lines are not lyrics. */
export const LITERAL_SECTION_KINDS: ReadonlySet<string> = new Set([
  "tab",
  "grid",
  "abc",
  "ly",
  "svg",
]);

const NAME_PATTERN = /^[A-Za-z+][\w.+-]*(?=$|[\s:])/;

/** Parses the text between a directive's braces. Text without a valid name becomes a comment. */
export function parseDirective(content: string): Directive {
  const text = content.trim();
  const writtenName = NAME_PATTERN.exec(text)?.[0];
  if (!writtenName) return { name: "comment", value: text };
  const name = writtenName.toLowerCase();
  const value = text.slice(writtenName.length).trimStart().replace(/^:/, "").trim();
  // "{cb}" is a column break without a value, and a boxed comment with one.
  if (name === "cb" && value) return { name: "comment", value };
  const isMetaWrapper = name === "meta" && NAME_PATTERN.test(value) && !/^meta\b/i.test(value);
  return isMetaWrapper
    ? parseDirective(value)
    : { name: DIRECTIVE_ALIASES.get(name) ?? name, value };
}
