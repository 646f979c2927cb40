import { createDriver } from "@worship/core/stage/drivers/create-driver";
import type { MixerBrand } from "@worship/core/stage/mixer/brands";
import {
  type ParameterKey,
  type ParameterName,
  type ParameterValue,
  parseStripId,
  type StripCounts,
  type StripKind,
} from "@worship/core/stage/mixer/model";
import type { Parameter, ParameterMap } from "@worship/core/stage/mixer/parameter-map";
import type { WireValue } from "@worship/core/stage/mixer/scales";

interface ReceivedWrite {
  readonly key: ParameterKey;
  readonly value: ParameterValue;
  /** Milliseconds since the epoch, with a fraction. */
  readonly timeMs: number;
}

/** The state of a simulated desk, which its protocol handlers share. */
export interface DeskModel {
  readonly brand: MixerBrand;
  readonly parameters: ParameterMap;
  readonly wires: Map<string, WireValue>;
  readonly writes: ReceivedWrite[];
  readonly recalledScenes: string[];
  /** A frequency at which the RTA shows a howl. */
  howlHz: number | null;
  readonly receiveWrite: (address: string, wire: WireValue) => void;
}

/** The desk's side of one client's connection. */
export interface ClientHandler {
  readonly receive: (bytes: Uint8Array) => void;
  readonly pushValue: (parameter: Parameter, wire: WireValue) => void;
  /** Called 20 times a second. */
  readonly sendPeriodicData?: () => void;
}

export interface ClientContext {
  readonly desk: DeskModel;
  readonly send: (bytes: Uint8Array) => void;
  readonly sendDatagram: (bytes: Uint8Array, port: number) => void;
}

// oxfmt-ignore
const NAMES: Partial<Record<StripKind, readonly string[]>> = {
  channel: ["Pastor", "Lead Vox", "Vox 2", "Guitar", "Bass", "Keys", "Madal", "Cajon"],
  bus: ["Singers", "Band"],
  fxReturn: ["Hall"],
};

// oxfmt-ignore
const INITIAL_VALUES: Record<Exclude<ParameterName, "name" | "eqFrequency" | "fxSourceBus" | "fxType">, ParameterValue> = {
  fader: -10, mute: false, pan: 0, busSend: -20, busSendOn: true, fxSend: -30, fxSendOn: true,
  eqOn: true, eqModel: "STD", eqBandOn: true, eqType: "peq", eqGain: 0, eqQ: 2, rtaSource: "channel/1",
  gateOn: false, gateModel: "GATE", gateMode: "GATE", gateThreshold: -50, gateRange: 30, gateAttack: 1,
  gateHold: 50, gateRelease: 200, compOn: true, compModel: "COMP", compThreshold: -20, compRatio: 3,
  compKnee: 2, compGain: 0, compAttack: 10, compHold: 10, compRelease: 150, fxParameter: 0.5,
};

/** The simulated models of the brands that send their whole state. */
const STRIP_COUNTS: Partial<Record<MixerBrand, StripCounts>> = {
  qu: { channel: 16 },
  studiolive: { channel: 32 },
};

function getInitialValue({ strip, name, index }: Parameter): ParameterValue {
  const { kind, stripNumber } = parseStripId(strip);
  if (name === "name") return NAMES[kind]?.[stripNumber - 1] ?? "";
  if (name === "eqFrequency") return [100, 400, 1600, 6400, 10_000, 15_000][index - 1]!;
  // A hall reverb, a stereo delay, a plate reverb and a chorus.
  if (name === "fxType") return [0, 10, 5, 13][index - 1]!;
  return name === "fxSourceBus" ? 12 + index : INITIAL_VALUES[name];
}

export function createDeskModel(brand: MixerBrand): DeskModel {
  const { parameters } = createDriver(brand);
  const wires = new Map<string, WireValue>();
  const writes: ReceivedWrite[] = [];
  for (const parameter of parameters.byKey.values()) {
    const { kind, stripNumber } = parseStripId(parameter.strip);
    if (stripNumber <= (STRIP_COUNTS[brand]?.[kind] ?? Infinity))
      wires.set(parameter.address, parameter.scale.encode(getInitialValue(parameter)));
  }
  const receiveWrite: DeskModel["receiveWrite"] = (address, wire) => {
    const parameter = parameters.byAddress.get(address);
    const value = parameter?.scale.decode(wire);
    if (!parameter || value === undefined) return;
    wires.set(address, wire);
    writes.push({ key: parameter.key, value, timeMs: performance.timeOrigin + performance.now() });
  };
  return { brand, parameters, wires, writes, recalledScenes: [], howlHz: null, receiveWrite };
}

/** Returns `count` slowly moving levels in dBFS. */
export function generateMeterLevels(count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => -22 + 12 * Math.sin(Date.now() / 300 + index * 1.7),
  );
}

/** Returns an RTA frame in dBFS, whose bins rise from about 20 Hz by `binsPerOctave`. */
export function generateRtaLevels(
  { howlHz }: DeskModel,
  binCount: number,
  binsPerOctave: 10 | 12,
): number[] {
  const lowestHz = binsPerOctave === 10 ? 19.53 : 20.7;
  const howlBin = howlHz && Math.round(binsPerOctave * Math.log2(howlHz / lowestHz));
  return Array.from({ length: binCount }, (_, bin) =>
    bin === howlBin
      ? -8
      : -45 - Math.abs(bin - 40) / 3 + 3 * Math.sin(Date.now() / 200 + bin * 0.9),
  );
}
