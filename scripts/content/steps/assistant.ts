import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { type Knowledge, KNOWLEDGE_PATH, type Theme } from "@worship/core/assistant/knowledge";
import { trainIntentModel } from "@worship/core/assistant/intent/train-intent-model";
import { isFunctionWord } from "@worship/core/assistant/language/function-words";
import { getLyricLines } from "@worship/core/chart/chart-content";
import { parseChart } from "@worship/core/chart/parse-chart";
import type { MannaTopic } from "@worship/core/devotion/manna";
import { splitSearchTerms } from "@worship/core/search/fold-text";
import doctrines from "@/content/assistant/doctrines.json";
import helpWords from "@/content/assistant/help-words.json";
import lyricTerms from "@/content/assistant/lyric-terms.json";
import mannaExtensions from "@/content/assistant/manna-extensions.json";
import musicArticles from "@/content/assistant/music-articles.json";
import occasions from "@/content/assistant/occasions.json";
import sayings from "@/content/assistant/sayings.json";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";
import { PUBLIC_DOMAIN_DIRECTORY, readWork } from "../study/public-domain-works";

type Extension = Pick<Theme, "phrases" | "songTerms" | "relatedTags">;

const MANNA_DIRECTORY = "content/manna";
const HYMN_DIRECTORY = "content/hymns";
const EXAMPLES_PATH = "content/assistant/example-requests.txt";
/** The code that trains the intent model and defines its features. */
const FEATURE_DIRECTORIES = [
  "packages/core/src/assistant/classifier",
  "packages/core/src/assistant/intent",
  "packages/core/src/assistant/language",
  "packages/core/src/search",
];
const EXTENSIONS: Partial<Record<string, Extension>> = mannaExtensions;

function readMannaThemes(): Theme[] {
  const directory = path.join(PROJECT_ROOT, MANNA_DIRECTORY);
  const occasionPhrases = occasions.flatMap(({ phrases }) =>
    phrases.replace(/\*/g, "").split(", "),
  );
  return readdirSync(directory).flatMap((fileName) => {
    const topics: MannaTopic[] = JSON.parse(readFileSync(path.join(directory, fileName), "utf8"));
    return topics.map(({ id, name, keywords, references }) => {
      const names = Object.values(name).map((text) => splitSearchTerms(text).join(" "));
      const ownKeywords = keywords.filter(
        (keyword) =>
          !occasionPhrases.includes(keyword) &&
          !occasionPhrases.includes(keyword.replace(/s$/, "")),
      );
      const { phrases = "", songTerms = id, relatedTags = "" } = EXTENSIONS[id] ?? {};
      return {
        name,
        phrases: [...new Set([...names, id, ...ownKeywords, phrases])].join(),
        references: references.join(";"),
        songTerms,
        relatedTags,
        isFeeling: fileName === "hardship.json",
      };
    });
  });
}

function listEnglishWords(): string[] {
  const hymnDirectory = path.join(PROJECT_ROOT, HYMN_DIRECTORY);
  const texts = [
    ...readdirSync(hymnDirectory).map((fileName) =>
      getLyricLines(parseChart(readFileSync(path.join(hymnDirectory, fileName), "utf8"))).join(" "),
    ),
    ...Object.values(readWork("henry")).flatMap(({ comments }) => comments.map(({ text }) => text)),
    ...[...musicArticles, ...doctrines.flatMap(({ views }) => views)].map(({ en }) => en),
    // Otherwise read as "minus", पाप and सङ्कट.
    "mins papa sakta",
  ];
  return [...new Set(texts.flatMap(splitSearchTerms))]
    .filter((word) => /^[a-z]{3,}$/.test(word))
    .sort();
}

export const step: ContentStep = {
  inputPaths: [
    "content/assistant",
    MANNA_DIRECTORY,
    HYMN_DIRECTORY,
    PUBLIC_DOMAIN_DIRECTORY,
    ...FEATURE_DIRECTORIES,
  ],
  buildOutput: async () => {
    const englishWords = new Set(listEnglishWords());
    const knowledge: Knowledge = {
      themes: [...occasions, ...readMannaThemes()],
      doctrines,
      musicArticles,
      sayings,
      lyricTerms,
      englishWords: [...englishWords].join(" "),
      helpWords,
      intentModel: trainIntentModel(
        readFileSync(path.join(PROJECT_ROOT, EXAMPLES_PATH), "utf8"),
        (token) => englishWords.has(token.term) || isFunctionWord(token),
      ),
    };
    writeContentFile(KNOWLEDGE_PATH, knowledge);
  },
};
