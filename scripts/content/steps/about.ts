import { readFileSync } from "node:fs";
import path from "node:path";
import { type Credit, CREDITS_PATH } from "@worship/core/content/credit";
import { PRIVACY_PAGE_PATH, type PrivacySection } from "@worship/core/content/privacy-page";
import { UI_LANGUAGES } from "@worship/core/text/ui-language";
import { listModules } from "../../list-modules";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";

const CREDITS_DIRECTORY = "content/credits";
const PRIVACY_FILE = "docs/privacy.md";

function parseSections(markdown: string): PrivacySection[] {
  return markdown
    .split(/^## /m)
    .slice(1)
    .map((section) => {
      const [heading = "", ...paragraphs] = section
        .replace(/^- |`/gm, "")
        .trim()
        .split(/[\r\n]+/);
      return { heading, paragraphs };
    });
}

export const step: ContentStep = {
  inputPaths: [CREDITS_DIRECTORY, PRIVACY_FILE],
  buildOutput: async () => {
    const files = listModules<{ credits: Credit[] }>(path.join(PROJECT_ROOT, CREDITS_DIRECTORY));
    const modules = await Promise.all(files.map(({ load }) => load()));
    writeContentFile(
      CREDITS_PATH,
      modules.flatMap(({ credits }) => credits),
    );

    // The file has one top-level heading per language, in the order of UI_LANGUAGES.
    const pages = readFileSync(path.join(PROJECT_ROOT, PRIVACY_FILE), "utf8")
      .split(/^# /m)
      .slice(1);
    writeContentFile(
      PRIVACY_PAGE_PATH,
      Object.fromEntries(
        UI_LANGUAGES.map((language, index) => [language, parseSections(pages[index]!)]),
      ),
    );
  },
};
