import path from "node:path";
import { HELP_TOPICS_PATH, type HelpTopic } from "@worship/core/help/help-topic";
import { listModules } from "../../list-modules";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";

const HELP_DIRECTORY = "content/help";

export const step: ContentStep = {
  inputPaths: [HELP_DIRECTORY],
  buildOutput: async () => {
    const files = listModules<{ topics: HelpTopic[] }>(path.join(PROJECT_ROOT, HELP_DIRECTORY));
    const modules = await Promise.all(files.map(({ load }) => load()));
    writeContentFile(
      HELP_TOPICS_PATH,
      modules.flatMap(({ topics }) => topics),
    );
  },
};
