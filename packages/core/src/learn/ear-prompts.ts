import type { LocalizedText } from "../text/ui-language";

/** Exercise and prompt ids are stored in each EarTrainingResult, so they must not change. */
export const EAR_EXERCISES = ["interval", "chord", "degree", "progression"] as const;
export type EarExercise = (typeof EAR_EXERCISES)[number];

export interface EarPrompt {
  readonly id: string;
  readonly name: LocalizedText;
  /** Semitones above the root or tonic; for a progression, the scale degree of each chord. */
  readonly steps: readonly number[];
}

function definePrompt(
  id: string,
  steps: readonly number[],
  en: string,
  ne: string = en,
  hi: string = ne,
): EarPrompt {
  return { id, steps, name: { en, ne, hi } };
}

function defineProgression(id: string): EarPrompt {
  const numbers = id.split("-");
  return definePrompt(
    id,
    numbers.map((number) => parseInt(number, 10)),
    numbers.join(" – "),
  );
}

export const EAR_PROMPTS: Record<EarExercise, readonly EarPrompt[]> = {
  interval: [
    definePrompt("minor 2nd", [0, 1], "Minor 2nd", "माइनर सेकेन्ड", "माइनर सेकंड"),
    definePrompt("major 2nd", [0, 2], "Major 2nd", "मेजर सेकेन्ड", "मेजर सेकंड"),
    definePrompt("minor 3rd", [0, 3], "Minor 3rd", "माइनर थर्ड"),
    definePrompt("major 3rd", [0, 4], "Major 3rd", "मेजर थर्ड"),
    definePrompt("perfect 4th", [0, 5], "Perfect 4th", "पर्फेक्ट फोर्थ", "परफ़ेक्ट फ़ोर्थ"),
    definePrompt("tritone", [0, 6], "Tritone", "ट्राइटोन"),
    definePrompt("perfect 5th", [0, 7], "Perfect 5th", "पर्फेक्ट फिफ्थ", "परफ़ेक्ट फ़िफ़्थ"),
    definePrompt("minor 6th", [0, 8], "Minor 6th", "माइनर सिक्स्थ"),
    definePrompt("major 6th", [0, 9], "Major 6th", "मेजर सिक्स्थ"),
    definePrompt("minor 7th", [0, 10], "Minor 7th", "माइनर सेभेन्थ", "माइनर सेवंथ"),
    definePrompt("major 7th", [0, 11], "Major 7th", "मेजर सेभेन्थ", "मेजर सेवंथ"),
    definePrompt("octave", [0, 12], "Octave", "अक्टेभ", "ऑक्टेव"),
  ],
  chord: [
    definePrompt("major", [0, 4, 7], "Major", "मेजर"),
    definePrompt("minor", [0, 3, 7], "Minor", "माइनर"),
    definePrompt("diminished", [0, 3, 6], "Diminished", "डिमिनिस्ड", "डिमिनिश्ड"),
    definePrompt("augmented", [0, 4, 8], "Augmented", "अग्मेन्टेड", "ऑगमेंटेड"),
    definePrompt("sus2", [0, 2, 7], "Sus2"),
    definePrompt("sus4", [0, 5, 7], "Sus4"),
    definePrompt("dominant 7th", [0, 4, 7, 10], "Dominant 7th", "डोमिनेन्ट सेभेन्थ", "डॉमिनेंट सेवंथ"),
    definePrompt("major 7th", [0, 4, 7, 11], "Major 7th", "मेजर सेभेन्थ", "मेजर सेवंथ"),
    definePrompt("minor 7th", [0, 3, 7, 10], "Minor 7th", "माइनर सेभेन्थ", "माइनर सेवंथ"),
  ],
  degree: [
    definePrompt("1", [0], "1 · Do", "1 · सा"),
    definePrompt("2", [2], "2 · Re", "2 · रे"),
    definePrompt("3", [4], "3 · Mi", "3 · ग"),
    definePrompt("4", [5], "4 · Fa", "4 · म"),
    definePrompt("5", [7], "5 · Sol", "5 · प"),
    definePrompt("6", [9], "6 · La", "6 · ध"),
    definePrompt("7", [11], "7 · Ti", "7 · नि"),
  ],
  progression: [
    "1-4-5-1",
    "1-5-6m-4",
    "1-6m-4-5",
    "1-4-6m-5",
    "1-2m-5-1",
    "1-3m-4-5",
    "6m-4-1-5",
    "4-5-6m-1",
  ].map(defineProgression),
};

export const BEGINNER_PROMPT_IDS: Record<EarExercise, readonly string[]> = {
  interval: ["major 2nd", "major 3rd", "perfect 5th", "octave"],
  chord: ["major", "minor", "diminished", "sus4"],
  degree: ["1", "2", "3", "5"],
  progression: ["1-4-5-1", "1-5-6m-4", "1-6m-4-5", "6m-4-1-5"],
};
