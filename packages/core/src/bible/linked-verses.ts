import { splitLines } from "../text/lines";
import { parseDirective } from "../chart/directives";
import { printDirective } from "../chart/print-chart";
import { parseReferenceList } from "./parse-reference";
import { encodeReference } from "./reference";

const DIRECTIVE_NAME = "x_verses";

function readDirectiveValue(line: string): string | null {
  const content = /^\s*\{([^{}]*)\}\s*$/.exec(line)?.[1];
  const directive = content === undefined ? null : parseDirective(content);
  return directive?.name === DIRECTIVE_NAME ? directive.value : null;
}

function normalizeEntries(value: string): string[] {
  const references = parseReferenceList(value);
  if (references.length > 0) return references.map(encodeReference);
  return value.includes(";") ? value.split(";").flatMap(normalizeEntries) : [value.trim()];
}

/** Lists a song body's `x_verses` as stored references. An entry that is not one is kept as written. */
export function getLinkedVerses(body: string): string[] {
  const values = splitLines(body).flatMap((line) => readDirectiveValue(line) ?? []);
  return [...new Set(values.flatMap(normalizeEntries).filter(Boolean))];
}

/** Returns `body` with one `x_verses` directive that lists `entries`. Other lines are unchanged. */
export function setLinkedVerses(body: string, entries: readonly string[]): string {
  const otherLines = splitLines(body).filter((line) => readDirectiveValue(line) === null);
  const directive = printDirective({
    name: DIRECTIVE_NAME,
    value: [...new Set(entries)].join("; "),
  });
  return (entries.length > 0 ? [directive, ...otherLines] : otherLines).join("\n");
}
