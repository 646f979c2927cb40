export const INSTRUMENTS = ["guitar", "ukulele", "bass", "mandolin", "piano"] as const;
export type Instrument = (typeof INSTRUMENTS)[number];
export type FrettedInstrument = Exclude<Instrument, "piano">;

/** MIDI note numbers of the open strings, in the left-to-right order of a chord diagram. */
export const STANDARD_TUNINGS: Record<FrettedInstrument, readonly number[]> = {
  guitar: [40, 45, 50, 55, 59, 64],
  ukulele: [67, 60, 64, 69],
  bass: [28, 33, 38, 43],
  mandolin: [55, 62, 69, 76],
};
