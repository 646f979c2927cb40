/** `aux` is a stereo or auxiliary input; `bus` is a monitor mix. */
export const STRIP_KINDS = ["channel", "aux", "fxReturn", "fxSend", "bus", "dca", "main"] as const;

export type StripKind = (typeof STRIP_KINDS)[number];

/** Strips are numbered from 1. */
export type StripId = `${StripKind}/${number}`;

/**
 * Levels are in dB, with -Infinity for off. Pan is -100 to 100, frequencies are in Hz and times in
 * ms. `busSend*`, `fx*` and the EQ band parameters take an index from 1.
 */
export type NumericParameterName =
  | "fader"
  | "pan"
  | "busSend"
  | "fxSend"
  | "fxSourceBus"
  | "fxType"
  | "fxParameter"
  | `eq${"Frequency" | "Gain" | "Q"}`
  | `gate${"Threshold" | "Range" | "Attack" | "Hold" | "Release"}`
  | `comp${"Threshold" | "Ratio" | "Knee" | "Gain" | "Attack" | "Hold" | "Release"}`;

export type Processor = "eq" | "gate" | "comp";
export type SwitchParameterName = "mute" | `${Processor | "busSend" | "fxSend" | "eqBand"}On`;
type TextParameterName = "name" | "eqType" | "gateMode" | "rtaSource" | `${Processor}Model`;

export type ParameterName = NumericParameterName | SwitchParameterName | TextParameterName;
export type ParameterValue = number | boolean | string;

/** The index is 0 for a parameter that takes none. */
export type ParameterKey = `${StripId}/${ParameterName}/${number}`;

export const EQ_TYPES = ["lowCut", "lowShelf", "peq", "veq", "highShelf", "highCut"] as const;

export type EqType = (typeof EQ_TYPES)[number];

export const MAIN_STRIP: StripId = "main/1";

export function createStripId(kind: StripKind, stripNumber: number): StripId {
  return `${kind}/${stripNumber}`;
}

export function parseStripId(strip: StripId): { kind: StripKind; stripNumber: number } {
  const [kind, stripNumber] = strip.split("/");
  return { kind: kind as StripKind, stripNumber: Number(stripNumber) };
}

export function createParameterKey(strip: StripId, name: ParameterName, index = 0): ParameterKey {
  return `${strip}/${name}/${index}`;
}

export interface MixerIdentity {
  readonly model?: string;
  readonly name?: string;
  readonly firmware?: string;
}

export type StripCounts = Partial<Record<StripKind, number>>;

/** Levels in dBFS; element 0 belongs to strip 1. */
export type MeterLevels = Partial<Record<StripKind, readonly number[]>>;

export interface Spectrum {
  /** Ascending bin centres. */
  readonly frequenciesHz: readonly number[];
  readonly levelsDb: ArrayLike<number>;
}
