import { getPitchClass, getSemitonesBetween, normalizeNoteName, wrapPitchClass } from "./note";

export interface MusicalKey {
  readonly tonic: string;
  readonly isMinor: boolean;
}

export const MAX_TRANSPOSE_SEMITONES = 11;

/** Default tonic spellings, indexed by pitch class. */
const MAJOR_TONICS = ["C", "Db", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B"];
const MINOR_TONICS = ["C", "C#", "D", "Eb", "E", "F", "F#", "G", "G#", "A", "Bb", "B"];

/** Pairs of keys that sound the same and both have a signature of at most seven accidentals. */
const ENHARMONIC_KEY_PAIRS = [
  ["Db", "C#"],
  ["F#", "Gb"],
  ["B", "Cb"],
  ["Ebm", "D#m"],
  ["G#m", "Abm"],
  ["Bbm", "A#m"],
];

const KEY_PATTERN =
  /^([A-H])[ -]?(#|♯|♭|sharp|flat|b)?[ -]?(major|maj|dur|minor|min|moll|mi|m|-)?$/i;

/** Parses a key as people type it: `"G"`, `"f#m"`, `"B flat major"`. Returns null for other text. */
export function parseKey(text: string): MusicalKey | null {
  const match = KEY_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, letter = "", accidentalText = "", mode = ""] = match;
  const accidental = accidentalText.toLowerCase().replace("sharp", "#").replace("flat", "b");
  const isMinor = mode === "m" || /^(mi|mo|-)/i.test(mode) || text.trim().endsWith("-");
  return { tonic: normalizeNoteName(letter, accidental), isMinor };
}

/** Returns the key's name, such as `"F#m"`, or an empty string for an unknown key. */
export function formatKey(key: MusicalKey | null): string {
  if (!key) return "";
  return key.isMinor ? `${key.tonic}m` : key.tonic;
}

/** Returns the key on `pitchClass` in its default spelling. */
export function createKey(pitchClass: number, isMinor: boolean): MusicalKey {
  const tonics = isMinor ? MINOR_TONICS : MAJOR_TONICS;
  return { tonic: tonics[wrapPitchClass(pitchClass)]!, isMinor };
}

/** Returns the twelve keys of one mode, starting at C. */
export function listKeys(isMinor: boolean): MusicalKey[] {
  return MAJOR_TONICS.map((_, pitchClass) => createKey(pitchClass, isMinor));
}

/** Transposes to the default spelling of the target key. Whole octaves keep the given spelling. */
export function transposeKey(key: MusicalKey, semitones: number): MusicalKey {
  if (wrapPitchClass(semitones) === 0) return key;
  return createKey(getPitchClass(key.tonic) + semitones, key.isMinor);
}

/** Returns the other spelling of `key` (Gb for F#), or null when it has none. */
export function findEnharmonicKey(key: MusicalKey): MusicalKey | null {
  const name = formatKey(key);
  const pair = ENHARMONIC_KEY_PAIRS.find((names) => names.includes(name));
  return parseKey(pair?.find((otherName) => otherName !== name) ?? "");
}

/** Returns the upward distance between two tonics, 0..11 semitones. */
export function getKeyDistance(from: MusicalKey, to: MusicalKey): number {
  return getSemitonesBetween(from.tonic, to.tonic);
}

/** Returns `key` when it has the requested mode, else its relative key: G as minor is Em. */
export function convertToMode(key: MusicalKey, isMinor: boolean): MusicalKey {
  if (key.isMinor === isMinor) return key;
  return createKey(getPitchClass(key.tonic) + (isMinor ? -3 : 3), isMinor);
}

/** Returns a signature's notes in order. `alteration` counts its sharps, or its flats when negative. */
export function listSignatureAccidentals(alteration: number): string[] {
  const order = alteration > 0 ? "F# C# G# D# A# E# B#" : "Bb Eb Ab Db Gb Cb Fb";
  return order.split(" ").slice(0, Math.abs(alteration));
}
