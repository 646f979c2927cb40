import type { Meter } from "../audio/click-track";
import type { ContentReader } from "../content/content-reader";
import type { LocalizedText } from "../text/ui-language";

export const GLOSSARY_CATEGORIES = [
  "theory",
  "chords",
  "rhythm",
  "playing",
  "worship",
  "sound",
] as const;
export type GlossaryCategory = (typeof GLOSSARY_CATEGORIES)[number];

export type GlossaryExample =
  | { readonly type: "melody"; readonly notes: readonly number[] }
  | { readonly type: "chords"; readonly symbols: string }
  | ({ readonly type: "meter" } & Meter);

export interface GlossaryTerm {
  readonly id: string;
  readonly category: GlossaryCategory;
  readonly title: LocalizedText;
  /** The definition, as plain text. */
  readonly body: LocalizedText;
  /** Synonyms and abbreviations. */
  readonly keywords: readonly string[];
  readonly relatedIds: readonly string[];
  readonly example: GlossaryExample | null;
}

export const GLOSSARY_PATH = "glossary/terms.data";

export function loadGlossary(content: ContentReader): Promise<GlossaryTerm[]> {
  return content.readJson(GLOSSARY_PATH);
}
