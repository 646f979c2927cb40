import { readFileSync } from "node:fs";
import path from "node:path";
import { type DailyVerse, getDailyVersesPath } from "@worship/core/devotion/daily-verse";
import { MANNA_GROUPS, MANNA_TOPICS_PATH, type MannaTopic } from "@worship/core/devotion/manna";
import { padTwoDigits } from "@worship/core/text/duration";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";

const DAILY_VERSES_DIRECTORY = "content/daily-verses";
const MANNA_DIRECTORY = "content/manna";
const MONTH_COUNT = 12;

function readItems<Item>(directory: string, name: string): Item[] {
  return JSON.parse(readFileSync(path.join(PROJECT_ROOT, directory, `${name}.json`), "utf8"));
}

export const step: ContentStep = {
  inputPaths: [DAILY_VERSES_DIRECTORY, MANNA_DIRECTORY],
  buildOutput: async () => {
    for (let month = 1; month <= MONTH_COUNT; month++) {
      const verses = readItems<DailyVerse>(DAILY_VERSES_DIRECTORY, padTwoDigits(month));
      writeContentFile(getDailyVersesPath(month), verses);
    }
    const topics: MannaTopic[] = MANNA_GROUPS.flatMap((group) =>
      readItems<Omit<MannaTopic, "group">>(MANNA_DIRECTORY, group).map((topic) => ({
        ...topic,
        group,
      })),
    );
    writeContentFile(MANNA_TOPICS_PATH, topics);
  },
};
