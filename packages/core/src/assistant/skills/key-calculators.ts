import { formatChord } from "../../music/chord";
import {
  createKey,
  findEnharmonicKey,
  formatKey,
  listSignatureAccidentals,
  type MusicalKey,
  transposeKey,
} from "../../music/key";
import { getPitchClass } from "../../music/note";
import { type AnswerBlock, createTextBlock } from "../answer";
import { createLexicon, createNamedLexicon } from "../language/lexicon";
import { findNamedScale, listDiatonicChords, listScaleNotes } from "../music/scales";
import type { Request } from "../request";
import { drawChords, formatChords } from "./chord-blocks";

/** Answers one kind of question, or returns null when the request is of another kind. */
export type Calculator = (request: Request, key: MusicalKey | null) => AnswerBlock[] | null;

const COUNT_WORDS = ["no", "one", "two", "three", "four", "five", "six"];
const SARGAM_NAMES = ["Sa", "Re", "Ga", "Ma", "Pa", "Dha", "Ni"];
const HARMONIUM_KEYS = {
  white: ["C", "D", "E", "F", "G", "A", "B"],
  black: ["C#", "Eb", "F#", "Ab", "Bb"],
};

const findKeyColors = createNamedLexicon({
  white: "सेतो, सफेद, seto, safed",
  black: "कालो, काली, काला, kalo, kali, kaali",
});
// oxfmt-ignore
const findKeyIndexes = createLexicon([
  [0, "1, पहिलो, पहली, एक, pahilo, pehli, ek"], [1, "2, दोस्रो, दूसरी, दुई, दो, dosro, dusri"], [2, "3, तेस्रो, तीसरी, तीन, tesro, teesri"],
  [3, "4, चौथो, चौथी, चार, char"], [4, "5, पाँचौं, पाँचवीं, पाँच, panch"], [5, "6"], [6, "7"],
]);
/** The semitones by which an instrument's part is written above concert pitch. */
const findWrittenOffsets = createLexicon([
  [2, "trumpet, clarinet, cornet, tenor|soprano sax|saxophone"],
  [9, "alto|baritone sax|saxophone"],
  [7, "french horn"],
]);

function getRelativeKey(key: MusicalKey): MusicalKey {
  return { tonic: listScaleNotes(key)[key.isMinor ? 2 : 5]!, isMinor: !key.isMinor };
}

/** Respells a key that would need more than seven accidentals: D# is written as Eb. */
function getWrittenKey(key: MusicalKey): MusicalKey {
  return findEnharmonicKey(key) ? key : createKey(getPitchClass(key.tonic), key.isMinor);
}

export const findRelativeKey: Calculator = ({ hasConcept, formatPhrase }, key) => {
  if (!key || !hasConcept("relative")) return null;
  const relative = getRelativeKey(key);
  return [
    createTextBlock(
      formatPhrase("relativeKey", { key: formatKey(key), relative: formatKey(relative) }),
    ),
  ];
};

export const findParallelKey: Calculator = ({ hasConcept, formatPhrase }, key) => {
  if (!key || !hasConcept("parallel")) return null;
  const parallel = formatKey({ tonic: key.tonic, isMinor: !key.isMinor });
  return [createTextBlock(formatPhrase("parallelKey", { key: formatKey(key), parallel }))];
};

export const describeSignature: Calculator = (
  { hasConcept, formatPhrase, prompt, chords },
  namedKey,
) => {
  const [, count = "", accidental] =
    /\b(\d|no|one|two|three|four|five|six) (sharp|flat)/.exec(prompt.toLowerCase()) ?? [];
  const fifths = (Number(count) || COUNT_WORDS.indexOf(count)) * (accidental === "flat" ? -1 : 1);
  const key =
    accidental && chords.length === 0
      ? createKey(fifths * 7, false)
      : hasConcept("signature") && namedKey && getWrittenKey(namedKey);
  if (!key || !hasConcept("signature", "key")) return null;
  const alteredNotes = listScaleNotes(key).filter(({ length }) => length > 1);
  const isFlat = alteredNotes[0]?.endsWith("b");
  const notes = listSignatureAccidentals(isFlat ? -alteredNotes.length : alteredNotes.length);
  const phrase = notes.length === 0 ? "noAccidentals" : isFlat ? "flats" : "sharps";
  return [
    createTextBlock(
      formatPhrase(phrase, { key: formatKey(key), count: notes.length, notes: notes.join(" ") }),
    ),
  ];
};

export const describeKey: Calculator = (request, key) => {
  const { hasConcept, formatPhrase, chords, tokens, song } = request;
  if (!key || chords.length !== 1 || formatChord(chords[0]!.chord) !== formatKey(key)) return null;
  const asksForChords =
    hasConcept("chord") &&
    (hasConcept("key") ||
      (chords[0]!.role === "key" && !hasConcept("note")) ||
      tokens.some(({ term }) => /^(?:chords|family)$/.test(term)));
  if (
    asksForChords &&
    !(song && (request.songMentions.length > 0 || /\b(?:this|it)\b/i.test(request.prompt)))
  ) {
    const diatonicChords = listDiatonicChords(key);
    const text = formatPhrase("keyChords", {
      key: formatKey(key),
      chords: formatChords(diatonicChords),
    });
    return [createTextBlock(text), drawChords(request, diatonicChords)];
  }
  const asksForScale = hasConcept("scale") || (hasConcept("key") && hasConcept("note"));
  if (!asksForScale || hasConcept("song", "set", "transpose", "up", "down")) return null;
  const omittedDegrees = /pentatonic/i.test(request.prompt) ? (key.isMinor ? [2, 6] : [4, 7]) : [];
  const notes = listScaleNotes(key).filter((_, index) => !omittedDegrees.includes(index + 1));
  return [
    createTextBlock(formatPhrase("scaleNotes", { key: formatKey(key), notes: notes.join(" ") })),
  ];
};

export const describeNamedScale: Calculator = ({ tokens, prompt, chords, formatPhrase }, key) => {
  if (!key || chords.length !== 1) return null;
  const sargam = /sargam|सरगम|sa re ga|सा रे ग/i.test(prompt) && {
    name: key.tonic,
    notes: listScaleNotes({ ...key, isMinor: false }).map(
      (note, index) => `${note} (${SARGAM_NAMES[index]})`,
    ),
  };
  const scale =
    sargam ||
    findNamedScale(
      key.tonic,
      tokens.map(({ term }) => term),
    );
  return (
    scale && [
      createTextBlock(
        formatPhrase("scaleNotes", { key: scale.name, notes: scale.notes.join(" ") }),
      ),
    ]
  );
};

export const transposeForInstrument: Calculator = (
  { findBestMatch, formatPhrase, hasConcept },
  key,
) => {
  const offset = key && !hasConcept("bible", "song") && findBestMatch(findWrittenOffsets)?.value;
  if (!offset) return null;
  return [
    createTextBlock(
      formatPhrase("writtenKey", {
        key: formatKey(key),
        written: formatKey(transposeKey(key, offset)),
      }),
    ),
  ];
};

/** Harmonium players name a key by its colour and number, such as "pahilo kalo" for C#. */
export const nameHarmoniumKey: Calculator = ({ tokens, hasConcept, formatPhrase }) => {
  const [color] = hasConcept("key", "piano") ? findKeyColors(tokens, () => true) : [];
  if (!color) return null;
  const number = findKeyIndexes(tokens, () => true).find(
    ({ start }) => Math.abs(start - color.start) === 1,
  );
  const key = number && HARMONIUM_KEYS[color.value][number.value];
  return key ? [createTextBlock(formatPhrase("harmoniumKey", { key }))] : null;
};
