import { getSoundingChords } from "../../chart/suggest-capo";
import { detectKey } from "../../music/detect-key";
import { formatKey } from "../../music/key";
import { createTextBlock } from "../answer";
import { listProgressions } from "../language/chord-mentions";
import { sortByScore } from "../sort-by-score";
import {
  arrangeSong,
  drawChords,
  findKeyByRole,
  findTargetKey,
  formatChords,
  getShiftSemitones,
  shortenProgression,
  transposeChords,
} from "./chord-blocks";
import { reportChordCheck } from "./chord-check-skill";
import type { Skill } from "./skill";

export const transposeProgression: Skill = {
  name: "transposeProgression",
  scoreRequest: (request) => {
    const { chords, song, hasConcept } = request;
    const hasProgression = listProgressions(chords).some(({ length }) => length > 1);
    if (getShiftSemitones(request) !== 0) return chords.length > 0 || song ? 77 : 0;
    if (!findKeyByRole(request, "target", "key")) return 0;
    return hasProgression ||
      (findKeyByRole(request, "origin") && chords.length > 2) ||
      (song && hasConcept("transpose", "chord", "up", "down")) ||
      hasConcept("transpose")
      ? 77
      : 0;
  },
  answerRequest: async (request) => {
    const { song, formatPhrase } = request;
    const typed = sortByScore(listProgressions(request.chords), ({ length }) => length)[0] ?? [];
    const arrangement = song && typed.length === 0 ? await arrangeSong(request, song) : null;
    const chords = arrangement ? shortenProgression(getSoundingChords(arrangement)) : typed;
    const keys = request.chords.filter(({ role }) => role !== "chord");
    const statedOrigin =
      findKeyByRole(request, "origin") ?? (keys.length > 1 ? keys[0]!.key : null);
    const origin = arrangement?.keys?.sounding ?? statedOrigin ?? detectKey(chords) ?? keys[0]?.key;
    const target = origin && findTargetKey(request, origin);
    if (!origin || !target) return null;
    const values = { from: formatKey(origin), to: formatKey(target) };
    if (chords.length === 0)
      return getShiftSemitones(request) === 0 && !song
        ? null
        : [createTextBlock(formatPhrase("shiftedKey", values))];
    const transposed = transposeChords(chords, origin, target);
    return [
      createTextBlock(formatPhrase("transposed", { ...values, chords: formatChords(transposed) })),
      ...(request.hasConcept("check") ? ((await reportChordCheck(request)) ?? []) : []),
      drawChords(request, transposed),
    ];
  },
};
