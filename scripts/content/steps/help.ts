import path from "node:path";
import {
  HELP_TOPICS_PATH,
  type HelpSection,
  type HelpTopic,
  type SectionedHelpTopic,
} from "@worship/core/help/help-topic";
import { listModules } from "../../list-modules";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";

const HELP_DIRECTORY = "content/help";

/** In the order in which a new user meets the features. Other files follow alphabetically. */
const SECTIONS_BY_FILE_NAME: Record<string, HelpSection> = {
  library: "library",
  hymnal: "library",
  import: "library",
  setlists: "setlists",
  performance: "performance",
  band: "performance",
  audience: "performance",
  export: "setlists",
  bible: "bible",
  devotion: "bible",
  learn: "learn",
  stage: "stage",
};
const LEADING_FILE_NAMES = Object.keys(SECTIONS_BY_FILE_NAME);

function getSortIndex(fileName: string): number {
  const index = LEADING_FILE_NAMES.indexOf(fileName);
  return index < 0 ? LEADING_FILE_NAMES.length : index;
}

export const step: ContentStep = {
  inputPaths: [HELP_DIRECTORY],
  buildOutput: async () => {
    const files = listModules<{ topics: HelpTopic[] }>(path.join(PROJECT_ROOT, HELP_DIRECTORY));
    files.sort((first, second) => getSortIndex(first.name) - getSortIndex(second.name));
    const topicsByFile = await Promise.all(
      files.map(async ({ name, load }) => {
        const section = SECTIONS_BY_FILE_NAME[name] ?? "general";
        return (await load()).topics.map((topic): SectionedHelpTopic => ({ ...topic, section }));
      }),
    );
    writeContentFile(HELP_TOPICS_PATH, topicsByFile.flat());
  },
};
