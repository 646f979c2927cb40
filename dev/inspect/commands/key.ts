import { readFile } from "node:fs/promises";
import { extractChords } from "@worship/core/music/chord-text";
import { detectKey } from "@worship/core/music/detect-key";
import { formatKey } from "@worship/core/music/key";
import * as v from "valibot";
import type { InspectCommand } from "../inspect-command";

const chartFileSchema = v.object({ charts: v.array(v.object({ chords: v.array(v.string()) })) });

/** `key FILE`, where FILE holds `{"charts": [{"chords": ["G", "C"]}]}`. */
export const command: InspectCommand = {
  run: async ([file]) => {
    if (!file) throw new Error("key needs a FILE argument");
    const { charts } = v.parse(chartFileSchema, JSON.parse(await readFile(file, "utf8")));
    return {
      output: charts.map(({ chords }) => formatKey(detectKey(chords.flatMap(extractChords)))),
    };
  },
};
