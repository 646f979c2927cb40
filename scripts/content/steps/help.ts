import path from "node:path";
import { HELP_TOPICS_PATH, type HelpTopic } from "@worship/core/help/help-topic";
import { listModules } from "../../list-modules";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";

const HELP_DIRECTORY = "content/help";

/** The order in which a new user meets the features. Other files follow alphabetically. */
const LEADING_FILE_NAMES = [
  "library",
  "hymnal",
  "import",
  "setlists",
  "performance",
  "band",
  "audience",
  "export",
  "bible",
  "devotion",
  "learn",
  "stage",
];

function getSortIndex(fileName: string): number {
  const index = LEADING_FILE_NAMES.indexOf(fileName);
  return index < 0 ? LEADING_FILE_NAMES.length : index;
}

export const step: ContentStep = {
  inputPaths: [HELP_DIRECTORY],
  buildOutput: async () => {
    const files = listModules<{ topics: HelpTopic[] }>(path.join(PROJECT_ROOT, HELP_DIRECTORY));
    files.sort((first, second) => getSortIndex(first.name) - getSortIndex(second.name));
    const modules = await Promise.all(files.map(({ load }) => load()));
    writeContentFile(
      HELP_TOPICS_PATH,
      modules.flatMap(({ topics }) => topics),
    );
  },
};
