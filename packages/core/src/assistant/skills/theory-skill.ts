import * as Interval from "@tonaljs/interval";
import { EAR_PROMPTS } from "../../learn/ear-prompts";
import { type Chord, formatChord } from "../../music/chord";
import { detectKey } from "../../music/detect-key";
import { identifyChord } from "../../music/identify-chord";
import { formatKey, type MusicalKey, parseKey } from "../../music/key";
import { formatNashvilleChord } from "../../music/nashville";
import {
  getPitchClass,
  getSemitonesBetween,
  SEMITONES_PER_OCTAVE,
  transposeNote,
} from "../../music/note";
import { type AnswerBlock, createTextBlock } from "../answer";
import { listProgressions } from "../language/chord-mentions";
import { isInsideSpans } from "../language/tokens";
import { findChordDoubt } from "../music/doubtful-chords";
import { listDiatonicChords } from "../music/scales";
import type { Request } from "../request";
import { drawChords, findKeyByRole, formatChords } from "./chord-blocks";
import {
  type Calculator,
  describeKey,
  describeNamedScale,
  describeSignature,
  findParallelKey,
  findRelativeKey,
  nameHarmoniumKey,
  transposeForInstrument,
} from "./key-calculators";
import type { Skill } from "./skill";

const DEGREE_NAMES = [
  "1 i one tonic",
  "2 ii two",
  "3 iii three",
  "4 iv four subdominant",
  "5 v five dominant",
  "6 vi six",
  "7 vii seven",
].map((names) => names.split(" "));
const DEGREE_PATTERN = /^(b|flat ?)?([1-7]|[iv]+\b|[a-z]{3,})(m\b)?(?:\/([1-7]))?/i;
const ORDINAL_WORDS = ["second", "third", "fourth", "fifth", "sixth", "seventh"];

/** Reads Nashville numbers, Roman numerals and names such as "the four chord". */
function readDegrees(
  { tokens, prompt, chords, quantities, hasConcept, likelySkill }: Request,
  key: MusicalKey,
): { label: string; chord: Chord }[] {
  const diatonicChords = listDiatonicChords(key);
  const degrees = tokens.flatMap(({ text, offset }, index) => {
    if (isInsideSpans(index, [...chords, ...quantities.spans]) || /^\d\d/.test(text)) return [];
    const [label = "", flat, name = "", minor, bass] =
      DEGREE_PATTERN.exec(text + (/^m\b/.exec(prompt.slice(offset + text.length))?.[0] ?? "")) ??
      [];
    const diatonic =
      diatonicChords[DEGREE_NAMES.findIndex((names) => names.includes(name.toLowerCase()))];
    if (!diatonic) return [];
    const isFlat = (Boolean(flat) || tokens[index - 1]?.term === "flat") && !key.isMinor;
    const chord = {
      root: isFlat ? transposeNote(diatonic.root, "-1A") : diatonic.root,
      suffix: minor ?? (isFlat ? "" : diatonic.suffix),
      bass: bass ? diatonicChords[Number(bass) - 1]!.root : null,
    };
    return { label: isFlat && !flat ? `b${label}` : label, chord, index };
  });
  // "I" and "one" are degrees only beside another degree.
  const certain = degrees.filter(
    ({ label, index }) =>
      !/^(?:i|one)$/i.test(label) || degrees.some((other) => Math.abs(other.index - index) === 1),
  );
  return certain.length > 1 ||
    ((hasConcept("chord", "number", "define") || likelySkill === "calculateTheory") &&
      quantities.timeSignatures.length === 0)
    ? certain
    : [];
}

const convertDegrees: Calculator = (request, key) => {
  const degrees = key ? readDegrees(request, key) : [];
  if (degrees.length === 0) return null;
  const chords = degrees.map(({ chord }) => chord);
  const values = {
    key: formatKey(key),
    source: degrees.map(({ label }) => label).join(" "),
    result: formatChords(chords),
  };
  return [createTextBlock(request.formatPhrase("inKey", values)), drawChords(request, chords)];
};

const analyzeProgression: Calculator = (request) => {
  const { hasConcept, formatPhrase } = request;
  const chords = listProgressions(request.chords).flat();
  const statedKey = findKeyByRole(request, "key");
  const key = statedKey ?? detectKey(chords);
  if (!key || chords.length === 0) return null;
  if (hasConcept("number")) {
    const result = chords.map((chord) => formatNashvilleChord(chord, key)).join(" ");
    return [
      createTextBlock(
        formatPhrase("inKey", { key: formatKey(key), source: formatChords(chords), result }),
      ),
    ];
  }
  if (chords.length < 2 || findKeyByRole(request, "target", "key")) return null;
  if (hasConcept("key"))
    return [createTextBlock(formatPhrase("likelyKey", { key: formatKey(key) }))];
  const areNotes =
    chords.length > 2 &&
    chords.every(({ suffix }) => !suffix) &&
    hasConcept("chord", "note") &&
    !hasConcept("play", "transpose");
  const chord =
    areNotes &&
    identifyChord(
      chords.map(({ root }, index) => getPitchClass(root) + index * SEMITONES_PER_OCTAVE),
    );
  if (!chord) return null;
  return [
    createTextBlock(
      formatPhrase("notesMakeChord", { notes: formatChords(chords), chord: formatChord(chord) }),
    ),
    drawChords(request, [chord]),
  ];
};

const relateTwoKeys: Calculator = (request) => {
  const { chords, hasConcept, formatPhrase, language } = request;
  const [from, to] = chords;
  if (!from || !to || chords.length > 2) return null;
  const names = { from: formatKey(from.key), to: formatKey(to.key) };
  if (hasConcept("modulate")) {
    const [tonic, second, , fourth, fifth] = listDiatonicChords(to.key);
    const path = [
      from.chord,
      to.key.isMinor ? fourth! : second!,
      { ...fifth!, suffix: "7" },
      tonic!,
    ];
    return [
      createTextBlock(formatPhrase("modulation", { ...names, chords: formatChords(path) })),
      drawChords(request, path),
    ];
  }
  const count = getSemitonesBetween(from.key.tonic, to.key.tonic) || SEMITONES_PER_OCTAVE;
  if (count === SEMITONES_PER_OCTAVE && from.key.tonic !== to.key.tonic)
    return [createTextBlock(formatPhrase("enharmonic", names))];
  if (from.role === "chord" && to.role === "key" && !hasConcept("transpose", "play")) {
    const isDiatonic = listDiatonicChords(to.key).some(
      (chord) => formatChord(chord) === names.from,
    );
    const values = {
      chord: formatChord(from.chord),
      key: names.to,
      degree: formatNashvilleChord(from.chord, to.key),
    };
    return [
      createTextBlock(
        formatPhrase(
          isDiatonic
            ? "diatonicChord"
            : findChordDoubt(from.chord, to.key)
              ? "outsideKey"
              : "borrowedChord",
          values,
        ),
      ),
    ];
  }
  const namesTwoKeys = from.role === "key" && to.role === "key";
  if (
    !hasConcept("interval") &&
    !namesTwoKeys &&
    !(hasConcept("transpose", "what") && from.role === "origin")
  )
    return null;
  const name = EAR_PROMPTS.interval[count - 1]!.name[language];
  return [
    createTextBlock(
      formatPhrase("interval", { ...names, name, count, inverse: SEMITONES_PER_OCTAVE - count }),
    ),
  ];
};

const applyInterval: Calculator = ({ prompt, chords, hasConcept, formatPhrase, language }) => {
  const text = ORDINAL_WORDS.reduce(
    (result, word, index) => result.replace(word, `${index + 2}th`),
    prompt.toLowerCase(),
  );
  const [, quality, size] = /(?:(major|minor|perfect) )?([2-7])(?:nd|rd|th)\b/.exec(text) ?? [];
  const isAsked =
    chords.length > 0
      ? hasConcept("up", "down", "interval")
      : quality && hasConcept("interval", "define");
  if (!size || !isAsked || hasConcept("chord", "fret", "ear")) return null;
  const interval = size + (/[45]/.test(size) ? "P" : quality === "minor" ? "m" : "M");
  const count = Interval.semitones(interval);
  const from = chords[0]?.chord.root ?? "C";
  const to = transposeNote(from, hasConcept("down") ? `-${interval}` : interval);
  return [
    createTextBlock(
      formatPhrase("intervalSize", {
        name: EAR_PROMPTS.interval[count - 1]!.name[language],
        count,
        from,
        to,
      }),
    ),
  ];
};

const CALCULATORS = [
  findParallelKey,
  findRelativeKey,
  describeNamedScale,
  transposeForInstrument,
  nameHarmoniumKey,
  describeSignature,
  relateTwoKeys,
  applyInterval,
  convertDegrees,
  analyzeProgression,
  describeKey,
];

function calculateAnswer(request: Request): AnswerBlock[] | null {
  const key =
    findKeyByRole(request, "key") ?? request.chords[0]?.key ?? parseKey(request.song?.key ?? "");
  for (const calculate of CALCULATORS) {
    const blocks = calculate(request, key);
    if (blocks) return blocks;
  }
  return null;
}

export const calculateTheory: Skill = {
  name: "calculateTheory",
  scoreRequest: (request) =>
    request.quantities.minutes === null && calculateAnswer(request) ? 78 : 0,
  answerRequest: calculateAnswer,
};
