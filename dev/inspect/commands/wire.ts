import { readFile } from "node:fs/promises";
import { decodeText } from "@worship/core/text/decode-text";
import { runVector } from "../../stage/wire/run-vector";
import type { WireVector } from "../../stage/wire/wire-vector";
import type { InspectCommand } from "../inspect-command";

export const command: InspectCommand = {
  run: async ([filePath]) => {
    if (!filePath) throw new Error("Usage: inspect wire FILE");
    const file = JSON.parse(decodeText(await readFile(filePath)));
    const vectors: WireVector[] | undefined = Array.isArray(file) ? file : file?.vectors;
    if (!Array.isArray(vectors)) throw new Error(`${filePath} has no "vectors" array`);
    const output = await Promise.all(vectors.map(runVector));
    return { output, hasFailure: output.some((result) => "error" in result) };
  },
};
