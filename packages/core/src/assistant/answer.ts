import { formatReferenceCode } from "../bible/reference";
import type { Instrument } from "../music/instruments";
import type { UiLanguage } from "../text/ui-language";
import type { Subject } from "./subject";

export interface SongEntry {
  readonly id: string;
  readonly title: string;
  readonly detail: string;
}

interface RouteLink {
  readonly label: string;
  readonly route: string;
}

/** Every `reference` is in its stored form, such as `"JHN 3:16"`, and resolves. */
export type AnswerBlock =
  | { readonly type: "text"; readonly text: string; readonly credit?: string }
  | {
      readonly type: "quote";
      readonly reference: string;
      readonly translationId: string;
      readonly citation: string;
      readonly text: string;
    }
  | { readonly type: "references"; readonly references: readonly string[] }
  | {
      readonly type: "outline";
      readonly entries: readonly { readonly reference: string; readonly text: string }[];
      readonly credit: string;
    }
  /** `label` is a reference that does not resolve, and `text` says so. */
  | { readonly type: "unverified"; readonly label: string; readonly text: string }
  /** With a `setName`, the songs are a draft that can be saved as a setlist. */
  | { readonly type: "songs"; readonly songs: readonly SongEntry[]; readonly setName?: string }
  | { readonly type: "plan"; readonly title: string; readonly days: readonly string[][] }
  | { readonly type: "chords"; readonly instrument: Instrument; readonly chords: readonly string[] }
  /** One link per day of an ear-training plan. */
  | { readonly type: "drills"; readonly days: readonly RouteLink[] }
  | ({ readonly type: "link" } & RouteLink)
  | { readonly type: "suggestions"; readonly prompts: readonly string[] };

export type BlockOfType<Type extends AnswerBlock["type"]> = Extract<AnswerBlock, { type: Type }>;

export interface Answer {
  /** The name of the skill that answered, or `"crisis"` or `"decline"`. */
  readonly skill: string;
  readonly language: UiLanguage;
  readonly blocks: readonly AnswerBlock[];
  /** The request as understood, including earlier turns that it refines. */
  readonly prompt: string;
  /** What "it" or "this" means in a follow-up. */
  readonly subject: Subject | null;
  /** The song ids and references left out because an earlier answer showed them. */
  readonly skippedIds?: readonly string[];
}

export function selectBlocks<Type extends AnswerBlock["type"]>(
  blocks: readonly AnswerBlock[],
  type: Type,
): BlockOfType<Type>[] {
  return blocks.filter((block): block is BlockOfType<Type> => block.type === type);
}

export function createTextBlock(text: string): AnswerBlock {
  return { type: "text", text };
}

function formatBlock(block: AnswerBlock, language: UiLanguage): string {
  const formatCodes = (codes: readonly string[]): string =>
    codes.map((code) => formatReferenceCode(code, language)).join("; ");
  switch (block.type) {
    case "text":
      return block.credit ? `${block.text}\n— ${block.credit}` : block.text;
    case "quote":
      return `“${block.text}” — ${block.citation}`;
    case "references":
      return formatCodes(block.references);
    case "outline":
      return block.entries
        .map(({ reference, text }) => `${formatCodes([reference])} · ${text}`)
        .concat(`— ${block.credit}`)
        .join("\n");
    case "unverified":
      return block.text;
    case "songs":
      return block.songs
        .map(({ title, detail }, index) => `${index + 1}. ${title} (${detail})`)
        .join("\n");
    case "plan":
      return block.days.map((codes, index) => `${index + 1}. ${formatCodes(codes)}`).join("\n");
    case "drills":
      return block.days.map(({ label }) => label).join("\n");
    case "link":
      return `→ ${block.label}`;
    case "suggestions":
      return block.prompts.map((prompt) => `• ${prompt}`).join("\n");
    case "chords":
      return "";
  }
}

/** Returns the answer as plain text. */
export function formatAnswer({ blocks, language }: Pick<Answer, "blocks" | "language">): string {
  return blocks
    .map((block) => formatBlock(block, language))
    .filter(Boolean)
    .join("\n\n");
}
