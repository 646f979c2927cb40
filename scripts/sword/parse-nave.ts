import { encodeReference } from "@worship/core/bible/reference";
import { extractParagraphs } from "../content/study/markup-text";
import { parseOsisReference } from "../content/study/osis-reference";
import type { NaveTopic } from "../content/study/public-domain-works";

const ENTRY_PATTERN = /<entryFree n="([^"]+)">([\s\S]*?)<\/entryFree>/g;

function parseSubtopic(markup: string): NaveTopic["subtopics"][number] {
  const [labelMarkup = ""] = markup.split("<ref osisRef");
  const label = extractParagraphs(labelMarkup)
    .join(" ")
    .replace(/^(→|\d+\.)\s*/, "");
  const references = [...markup.matchAll(/osisRef="([^"]+)"/g)]
    .flatMap(([, osis]) => parseOsisReference(osis!) ?? [])
    .map(encodeReference);
  return { label, references };
}

/** Parses the `mod2imp` export of the SWORD module Nave. References that do not exist are dropped. */
export function parseNave(moduleExport: string): NaveTopic[] {
  return [...moduleExport.matchAll(ENTRY_PATTERN)].map(([, name = "", markup = ""]) => ({
    name,
    subtopics: markup
      .split(/<lb\/>|<item>/)
      .map(parseSubtopic)
      .filter(({ references }) => references.length > 0),
    seeAlso: [...markup.matchAll(/target="Nave:([^"]+)"/g)].map(([, target]) => target!),
  }));
}
