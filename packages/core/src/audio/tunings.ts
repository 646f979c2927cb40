export const TUNER_INSTRUMENTS = [
  "guitar",
  "twelveString",
  "bass",
  "fiveStringBass",
  "ukulele",
  "mandolin",
  "banjo",
  "violin",
  "chromatic",
] as const;
export type TunerInstrument = (typeof TUNER_INSTRUMENTS)[number];

export type TuningId =
  | "standard"
  | "halfStepDown"
  | "wholeStepDown"
  | "dropD"
  | "dadgad"
  | "openG"
  | "openD"
  | "highC"
  | "lowG"
  | "baritone"
  | "doubleC"
  | "cross";

export interface Tuning {
  readonly id: TuningId;
  /** Open strings in scientific pitch notation. A unison course is listed once. */
  readonly strings: readonly string[];
}

export const A4_RANGE_HZ = { min: 415, max: 466 } as const;

function defineTuning(id: TuningId, strings: string): Tuning {
  return { id, strings: strings.split(" ") };
}

/** The first tuning of each instrument is its default. */
export const TUNINGS: Record<TunerInstrument, readonly [Tuning, ...Tuning[]]> = {
  guitar: [
    defineTuning("standard", "E2 A2 D3 G3 B3 E4"),
    defineTuning("dropD", "D2 A2 D3 G3 B3 E4"),
    defineTuning("halfStepDown", "Eb2 Ab2 Db3 Gb3 Bb3 Eb4"),
    defineTuning("wholeStepDown", "D2 G2 C3 F3 A3 D4"),
    defineTuning("dadgad", "D2 A2 D3 G3 A3 D4"),
    defineTuning("openG", "D2 G2 D3 G3 B3 D4"),
    defineTuning("openD", "D2 A2 D3 F#3 A3 D4"),
  ],
  twelveString: [
    defineTuning("standard", "E2 E3 A2 A3 D3 D4 G3 G4 B3 E4"),
    defineTuning("halfStepDown", "Eb2 Eb3 Ab2 Ab3 Db3 Db4 Gb3 Gb4 Bb3 Eb4"),
    defineTuning("wholeStepDown", "D2 D3 G2 G3 C3 C4 F3 F4 A3 D4"),
  ],
  bass: [
    defineTuning("standard", "E1 A1 D2 G2"),
    defineTuning("dropD", "D1 A1 D2 G2"),
    defineTuning("halfStepDown", "Eb1 Ab1 Db2 Gb2"),
  ],
  fiveStringBass: [
    defineTuning("standard", "B0 E1 A1 D2 G2"),
    defineTuning("highC", "E1 A1 D2 G2 C3"),
  ],
  ukulele: [
    defineTuning("standard", "G4 C4 E4 A4"),
    defineTuning("lowG", "G3 C4 E4 A4"),
    defineTuning("baritone", "D3 G3 B3 E4"),
  ],
  mandolin: [defineTuning("standard", "G3 D4 A4 E5"), defineTuning("cross", "G3 D4 G4 D5")],
  banjo: [
    defineTuning("openG", "G4 D3 G3 B3 D4"),
    defineTuning("doubleC", "G4 C3 G3 C4 D4"),
    defineTuning("openD", "F#4 D3 F#3 A3 D4"),
  ],
  violin: [defineTuning("standard", "G3 D4 A4 E5"), defineTuning("cross", "A3 E4 A4 E5")],
  chromatic: [{ id: "standard", strings: [] }],
};
