import { readFileSync } from "node:fs";
import path from "node:path";
import {
  GLOSSARY_CATEGORIES,
  type GlossaryCategory,
  type GlossaryExample,
  type GlossaryTerm,
} from "@worship/core/learn/glossary";
import { parseMidiNote } from "@worship/core/music/pitch";
import * as v from "valibot";
import { PROJECT_ROOT } from "../../tools";

export const GLOSSARY_DIRECTORY = "content/glossary";

const text = v.pipe(v.string(), v.trim(), v.nonEmpty());
const splitOn = (separator: string): v.GenericSchema<string, string[]> =>
  v.pipe(
    text,
    v.transform((value) => value.split(separator)),
  );
const titleAndBody = v.pipe(splitOn(" | "), v.length(2));

/** The `field: value` lines of one entry. docs/learn.md describes the format. */
const entrySchema = v.strictObject({
  id: text,
  en: titleAndBody,
  ne: titleAndBody,
  hi: titleAndBody,
  see: splitOn(" "),
  also: v.optional(splitOn(", ")),
  melody: v.optional(splitOn(" ")),
  chords: v.optional(text),
  meter: v.optional(v.pipe(splitOn(" at "), v.length(2))),
});

function createExample({
  melody,
  chords,
  meter,
}: v.InferOutput<typeof entrySchema>): GlossaryExample | null {
  if (melody) return { type: "melody", notes: melody.map(parseMidiNote) };
  if (chords) return { type: "chords", symbols: chords };
  return meter
    ? { type: "meter", beatsPerBar: Number(meter[0]), beatsPerMinute: Number(meter[1]) }
    : null;
}

function parseEntry(entryText: string, category: GlossaryCategory): GlossaryTerm {
  const fields = entryText.split(/\r?\n/).map((line) => line.split(/: (.*)/));
  const result = v.safeParse(entrySchema, Object.fromEntries(fields));
  if (!result.success)
    throw new Error(
      `Invalid entry in ${category}.txt:\n${entryText}\n${v.summarize(result.issues)}`,
    );
  const { id, en, ne, hi, see, also = [] } = result.output;
  return {
    id,
    category,
    title: { en: en[0]!, ne: ne[0]!, hi: hi[0]! },
    body: { en: en[1]!, ne: ne[1]!, hi: hi[1]! },
    keywords: also,
    relatedIds: see,
    example: createExample(result.output),
  };
}

/** Reads every term in teaching order, and makes each cross-link mutual. */
export function readGlossary(): GlossaryTerm[] {
  const terms = GLOSSARY_CATEGORIES.flatMap((category) =>
    readFileSync(path.join(PROJECT_ROOT, GLOSSARY_DIRECTORY, `${category}.txt`), "utf8")
      .trim()
      .split(/(?:\r?\n){2,}/)
      .map((entryText) => parseEntry(entryText, category)),
  );
  return terms.map((term) => {
    const backlinkIds = terms
      .filter(({ relatedIds }) => relatedIds.includes(term.id))
      .map(({ id }) => id);
    return { ...term, relatedIds: [...new Set([...term.relatedIds, ...backlinkIds])] };
  });
}
