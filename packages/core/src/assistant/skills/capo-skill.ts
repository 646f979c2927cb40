import { getSoundingChords } from "../../chart/suggest-capo";
import { MAX_CAPO_FRET } from "../../music/capo";
import { detectKey } from "../../music/detect-key";
import {
  convertToMode,
  formatKey,
  getKeyDistance,
  type MusicalKey,
  parseKey,
  transposeKey,
} from "../../music/key";
import { createTextBlock } from "../answer";
import { listProgressions } from "../language/chord-mentions";
import { createLexicon } from "../language/lexicon";
import { isInsideSpans } from "../language/tokens";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";
import {
  arrangeSong,
  findKeyByRole,
  formatChords,
  getShiftSemitones,
  removeRepeatedChords,
  transposeChords,
} from "./chord-blocks";
import type { Skill } from "./skill";

interface CapoSetting {
  readonly shapes: MusicalKey;
  readonly sounding: MusicalKey;
}

/** Open-chord keys, each with its difficulty in frets: G shapes at fret 3 beat A shapes at fret 1. */
const OPEN_KEYS = Object.entries({ G: 0, C: 1, D: 1, A: 3, E: 4, Em: 0, Am: 0, Dm: 3 });
const MAX_COMFORTABLE_FRET = 7;
const OPTION_COUNT = 2;

// oxfmt-ignore
const findFretWords = createLexicon([
  [1, "one, first, पहिलो, पहले"], [2, "two, second, दुई, दोस्रो, दूसरे, dui"], [3, "three, third, तीन, तेस्रो, तीसरे"],
  [4, "four, fourth, चार, चौथो, चौथे, char"], [5, "five, fifth, पाँच, पाँचौं, panch"], [6, "six, sixth"], [7, "seven, seventh, सात"],
]);

/** Returns the number next to "capo" or "fret". */
function findFret({ tokens, concepts, quantities }: Request): number | null {
  const numbers = [
    ...tokens.flatMap(({ term }, start) =>
      /^\d+$/.test(term) ? { value: Number(term), start } : [],
    ),
    ...findFretWords(tokens, () => true),
  ];
  const markers = concepts.filter(({ value }) => value === "capo" || value === "fret");
  const fret = numbers.find(
    ({ value, start }) =>
      value <= MAX_CAPO_FRET &&
      !isInsideSpans(start, quantities.spans) &&
      markers.some((marker) => Math.abs(marker.start - start) <= 3),
  );
  return fret?.value ?? null;
}

function listOpenSettings(sounding: MusicalKey): CapoSetting[] {
  const options = OPEN_KEYS.map(([name, cost]) => ({ shapes: parseKey(name)!, cost })).filter(
    ({ shapes }) =>
      shapes.isMinor === sounding.isMinor &&
      getKeyDistance(shapes, sounding) <= MAX_COMFORTABLE_FRET,
  );
  return sortByScore(options, ({ shapes, cost }) => -cost - getKeyDistance(shapes, sounding))
    .slice(0, OPTION_COUNT)
    .map(({ shapes }) => ({ shapes, sounding }));
}

/** Solves for whichever of fret, shapes and sounding key the request leaves out. */
function solveCapo(request: Request): CapoSetting[] {
  const { chords, song, hasConcept } = request;
  const fret = findFret(request);
  const plainKeys = listProgressions(chords).flatMap((progression) =>
    progression.length > 1
      ? (detectKey(progression) ?? [])
      : chords.find(({ chord }) => chord === progression[0])!.key,
  );
  const namedKeys = chords
    .filter(({ role }) => role !== "chord" && role !== "shape")
    .map(({ key }) => key);
  let shapes = findKeyByRole(request, "shape");
  const otherKeys = [...namedKeys, ...plainKeys];
  let sounding: MusicalKey | null;
  if (fret !== null) {
    const asksForShapes =
      !shapes &&
      namedKeys.length > 0 &&
      (hasConcept("shape", "chord") || /what (?:do|should) i play/i.test(request.prompt));
    shapes ??= asksForShapes ? null : (plainKeys[0] ?? namedKeys[0] ?? null);
    sounding = shapes ? transposeKey(shapes, fret) : (namedKeys[0] ?? parseKey(song?.key ?? ""));
    shapes ??= sounding && transposeKey(sounding, -fret);
  } else {
    sounding = otherKeys[0] ?? parseKey(song?.key ?? "") ?? shapes;
    shapes ??= otherKeys[1] ?? null;
  }
  if (!sounding) return [];

  const shift = getShiftSemitones(request);
  const target = transposeKey(sounding, shift);
  if (!shapes) return listOpenSettings(target);
  const setting = { shapes: convertToMode(shapes, target.isMinor), sounding: target };
  if (getKeyDistance(setting.shapes, target) <= MAX_COMFORTABLE_FRET) return [setting];
  // Shapes that were only inferred from a list of chords yield to a playable fret.
  return shift === 0 && (fret !== null || findKeyByRole(request, "shape") || chords.length <= 2)
    ? [setting, ...listOpenSettings(target).slice(0, 1)]
    : listOpenSettings(target);
}

export const calculateCapo: Skill = {
  name: "calculateCapo",
  canAnswer: ({ chords, song }) => chords.length > 0 || song !== null,
  scoreRequest: ({ hasConcept, chords, song }) => {
    if (hasConcept("capo")) return 92;
    if (hasConcept("easyToPlay") && !song) return 0;
    const hasShapesAndKey =
      chords.some(({ role }) => role === "shape") && (chords.length > 1 || song !== null);
    const hasKey =
      chords.some(({ role }) => role === "key") || (song !== null && chords.length === 0);
    const asksForOpenShapes = chords.length === 1 && hasConcept("openChords");
    return hasShapesAndKey ||
      asksForOpenShapes ||
      (hasKey &&
        hasConcept("easier", "shape", "barre") &&
        (hasConcept("chord", "guitar", "play", "shape") ||
          (hasConcept("barre") && chords.length > 0)))
      ? 84
      : 0;
  },
  answerRequest: async (request) => {
    const { formatPhrase, song, chords } = request;
    const settings = solveCapo(request);
    if (settings.length === 0) return null;
    const lines = settings.map(({ shapes, sounding }) => {
      const fret = getKeyDistance(shapes, sounding);
      return formatPhrase(fret === 0 ? "noCapo" : "capo", {
        fret,
        shapes: formatKey(shapes),
        key: formatKey(sounding),
      });
    });

    const { shapes, sounding } = settings[0]!;
    const typed = listProgressions(chords).find(({ length }) => length > 1);
    const typedKey = typed && detectKey(typed);
    const songChords =
      song && !typed ? getSoundingChords(await arrangeSong(request, song, sounding)) : [];
    const soundingChords = removeRepeatedChords(
      typedKey
        ? transposeChords(typed, typedKey, convertToMode(sounding, typedKey.isMinor))
        : songChords,
    );
    if (soundingChords.length > 0 && getKeyDistance(shapes, sounding) > 0)
      lines[0] += ` ${formatPhrase("capoChords", { shapes: formatChords(transposeChords(soundingChords, sounding, shapes)), sounding: formatChords(soundingChords) })}`;
    return lines.map(createTextBlock);
  },
};
