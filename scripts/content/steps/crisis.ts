import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { CRISIS_MODEL_PATH } from "@worship/core/assistant/crisis/crisis-model";
import { CRISIS_KINDS } from "@worship/core/assistant/crisis/crisis-rules";
import { trainCrisisModel } from "@worship/core/assistant/crisis/train-crisis-model";
import { BOOKS } from "@worship/core/bible/books";
import { getLyricLines } from "@worship/core/chart/chart-content";
import { parseChart } from "@worship/core/chart/parse-chart";
import { splitSearchTerms } from "@worship/core/search/fold-text";
import { containsDevanagari } from "@worship/core/text/devanagari";
import { transliterateDevanagari } from "@worship/core/text/romanize";
import { type LocalizedText, UI_LANGUAGES, type UiLanguage } from "@worship/core/text/ui-language";
import { PROJECT_ROOT } from "../../tools";
import { createKjvConverter } from "../bible/convert-kjv";
import { createWebConverter } from "../bible/convert-web";
import { type ContentStep, writeContentFile } from "../content-step";

const EXAMPLE_DIRECTORY = "content/crisis";
const REQUESTS_PATH = "content/assistant/example-requests.txt";
const HYMN_DIRECTORY = "content/hymns";
const SUMMARY_DIRECTORY = "content/chapter-summaries";
const REFLECTION_DIRECTORY = "content/daily-verses";
/** Training takes every nth text of these kinds, which would otherwise outnumber the examples. */
const SAMPLING_INTERVALS = { summary: 7, verse: 40 };

function readLines(filePath: string): string[] {
  return readFileSync(path.join(PROJECT_ROOT, filePath), "utf8")
    .split("\n")
    .filter((line) => line !== "" && !line.startsWith("# "));
}

function readDirectory(directory: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory))
    .sort()
    .map((fileName) => readFileSync(path.join(PROJECT_ROOT, directory, fileName), "utf8"));
}

function sampleTexts(texts: readonly string[], interval: number): string[] {
  return texts.filter((_, index) => index % interval === 0);
}

/** Spells Devanagari roughly as people type it. Hindi also drops inherent vowels inside a word. */
function romanizeText(text: string, language: UiLanguage): string {
  const silentVowelPattern =
    language === "hi"
      ? /(?<=[aeiou][^aeiou ]+)a\b|(?<=[aeiou][^aeiou ]h?)a(?=[^aeiou ]h?(?:aa|[eiou]))/g
      : /(?<=[aeiou][^aeiou ]h?)a\b/g;
  return transliterateDevanagari(text).replace(silentVowelPattern, "").replace(/aa/g, "a");
}

/** Reads no pinned source, so that the model is the same on every machine. */
export const step: ContentStep = {
  inputPaths: [
    EXAMPLE_DIRECTORY,
    REQUESTS_PATH,
    HYMN_DIRECTORY,
    SUMMARY_DIRECTORY,
    REFLECTION_DIRECTORY,
    ...["classifier", "crisis", "language"].map((name) => `packages/core/src/assistant/${name}`),
    "packages/core/src/search",
  ],
  buildOutput: async () => {
    const examples = [...CRISIS_KINDS, "none" as const].flatMap((label) =>
      UI_LANGUAGES.flatMap((language) =>
        readLines(`${EXAMPLE_DIRECTORY}/${label}/${language}.txt`).map((text) => ({
          label,
          language,
          text,
        })),
      ),
    );
    const romanizedExamples = examples
      .filter(({ text }) => containsDevanagari(text))
      .map(({ label, language, text }) => ({ label, text: romanizeText(text, language) }));
    const summaries = readDirectory(SUMMARY_DIRECTORY).flatMap((json) =>
      Object.values<LocalizedText>(JSON.parse(json)),
    );
    const reflections = readDirectory(REFLECTION_DIRECTORY)
      .flatMap((json): { reflection: LocalizedText }[] => JSON.parse(json))
      .map(({ reflection }) => reflection);
    const verses = BOOKS.flatMap(createWebConverter(createKjvConverter()))
      .flat()
      .map(({ text }) => text);
    const hymnLines = readDirectory(HYMN_DIRECTORY).flatMap((chart) =>
      getLyricLines(parseChart(chart)),
    );
    const harmlessTexts = [
      ...new Set(hymnLines),
      ...reflections.flatMap(Object.values<string>),
      ...sampleTexts(summaries.flatMap(Object.values<string>), SAMPLING_INTERVALS.summary),
      ...sampleTexts(verses, SAMPLING_INTERVALS.verse),
    ];
    const englishTexts = [
      // The crisis examples hold misspellings, which must keep matching as typos.
      ...examples
        .filter(({ label, language }) => label === "none" && language === "en")
        .map(({ text }) => text),
      ...[...summaries, ...reflections].map(({ en }) => en),
      ...hymnLines,
      ...verses,
    ];
    writeContentFile(
      CRISIS_MODEL_PATH,
      trainCrisisModel({
        examples: [...examples, ...romanizedExamples],
        requests: readLines(REQUESTS_PATH),
        harmlessTexts,
        englishWords: new Set(englishTexts.flatMap(splitSearchTerms)),
      }),
    );
  },
};
