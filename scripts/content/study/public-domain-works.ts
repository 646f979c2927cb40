import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, brotliDecompressSync } from "node:zlib";
import type { BookCode } from "@worship/core/bible/books";
import type { PassageText } from "@worship/core/study/study-files";
import { PROJECT_ROOT } from "../../tools";

export const PUBLIC_DOMAIN_DIRECTORY = "content/study";

export interface HenryBook {
  introduction: string;
  readonly headings: PassageText[];
  readonly comments: PassageText[];
}

export interface NaveTopic {
  readonly name: string;
  readonly subtopics: readonly { label: string; references: string[] }[];
  /** Names of other topics. */
  readonly seeAlso: readonly string[];
}

export interface PublicDomainWorks {
  readonly henry: Record<BookCode, HenryBook>;
  readonly nave: readonly NaveTopic[];
}

function getWorkPath(name: keyof PublicDomainWorks): string {
  return path.join(PROJECT_ROOT, PUBLIC_DOMAIN_DIRECTORY, `${name}.json.br`);
}

export function readWork<Name extends keyof PublicDomainWorks>(
  name: Name,
): PublicDomainWorks[Name] {
  return JSON.parse(brotliDecompressSync(readFileSync(getWorkPath(name))).toString());
}

export function writeWork<Name extends keyof PublicDomainWorks>(
  name: Name,
  work: PublicDomainWorks[Name],
): void {
  writeFileSync(getWorkPath(name), brotliCompressSync(JSON.stringify(work)));
}
