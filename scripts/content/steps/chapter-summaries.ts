import { readFileSync } from "node:fs";
import path from "node:path";
import { BOOKS } from "@worship/core/bible/books";
import { STUDY_PATHS } from "@worship/core/study/study-files";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";

const SUMMARIES_DIRECTORY = "content/chapter-summaries";

export const step: ContentStep = {
  inputPaths: [SUMMARIES_DIRECTORY],
  buildOutput: async () => {
    for (const { code } of BOOKS) {
      const json = readFileSync(
        path.join(PROJECT_ROOT, SUMMARIES_DIRECTORY, `${code}.json`),
        "utf8",
      );
      writeContentFile(STUDY_PATHS.getSummariesPath(code), JSON.parse(json));
    }
  },
};
