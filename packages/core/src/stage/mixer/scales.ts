import { clampNumber, type NumberRange } from "../numbers";
import type { ParameterValue } from "./model";

export type WireValue = number | string;

/** Converts between the model's units and one protocol's wire values. */
export interface Scale {
  readonly encode: (value: ParameterValue) => WireValue;
  /** Returns undefined for a wire value that the scale does not define. */
  readonly decode: (wire: WireValue) => ParameterValue | undefined;
  readonly range?: NumberRange;
  /** The only numbers that the desk accepts, ascending. */
  readonly choices?: readonly number[];
  readonly isInteger?: boolean;
  /** How far the desk's own rounding may move a written wire value. */
  readonly tolerance?: number;
  /** The scale was fitted to a few measurements, so its values are shown as approximate. */
  readonly isApproximate?: boolean;
  /** The sources do not confirm this scale, so it is shown as approximate and never written. */
  readonly isUnconfirmed?: boolean;
}

/** Pairs of model value and wire value, both ascending. */
type ScalePoints = readonly (readonly [value: number, wire: number])[];

export function createNumericScale(
  range: NumberRange,
  encode: (value: number) => number,
  decode: (wire: number) => number,
): Scale {
  return {
    range,
    encode: (value) => encode(clampNumber(Number(value), range.min, range.max)),
    decode: (wire) =>
      typeof wire === "number" && Number.isFinite(wire)
        ? clampNumber(decode(wire), range.min, range.max)
        : undefined,
  };
}

function createRange(start: number, end: number): NumberRange {
  return { min: Math.min(start, end), max: Math.max(start, end) };
}

/** Wire 0 is `start` and wire 1 is `end`. */
export function createLinearScale(start: number, end: number): Scale {
  return createNumericScale(
    createRange(start, end),
    (value) => Math.abs((value - start) / (end - start)),
    (wire) => start + (end - start) * wire,
  );
}

/** Wire 0 is `start` and wire 1 is `end`. */
export function createLogScale(start: number, end: number): Scale {
  return createNumericScale(
    createRange(start, end),
    (value) => Math.abs(Math.log(value / start) / Math.log(end / start)),
    (wire) => start * (end / start) ** wire,
  );
}

/** The wire carries the model value times `factor`. */
export function createUnitScale(min: number, max: number, factor = 1): Scale {
  return createNumericScale(
    { min, max },
    (value) => value * factor,
    (wire) => wire / factor,
  );
}

function interpolatePoints(points: ScalePoints, input: number, inputColumn: 0 | 1): number {
  const outputColumn = inputColumn === 0 ? 1 : 0;
  let upperIndex = 1;
  while (upperIndex < points.length - 1 && points[upperIndex]![inputColumn] < input) upperIndex++;
  const lower = points[upperIndex - 1]!;
  const upper = points[upperIndex]!;
  const fraction = (input - lower[inputColumn]) / (upper[inputColumn] - lower[inputColumn]);
  return lower[outputColumn] + fraction * (upper[outputColumn] - lower[outputColumn]);
}

export function createPiecewiseScale(points: ScalePoints): Scale {
  return createNumericScale(
    { min: points[0]![0], max: points.at(-1)![0] },
    (value) => interpolatePoints(points, value, 0),
    (wire) => interpolatePoints(points, wire, 1),
  );
}

/** Multiplies wire values by `factor` and rounds them, halves away from zero. */
export function quantizeScale(scale: Scale, factor = 1): Scale {
  return {
    ...scale,
    isInteger: true,
    encode: (value) => {
      const wire = Number(scale.encode(value)) * factor;
      return Math.sign(wire) * Math.round(Math.abs(wire));
    },
    decode: (wire) => (typeof wire === "number" ? scale.decode(wire / factor) : undefined),
  };
}

/** Makes `offWire`, and anything below it, stand for -Infinity dB. */
export function addOffPosition(scale: Scale, offWire = 0): Scale {
  return {
    ...scale,
    encode: (value) => (value === -Infinity ? offWire : scale.encode(value)),
    decode: (wire) =>
      typeof wire === "number" && wire <= offWire ? -Infinity : scale.decode(wire),
  };
}

export function markUnconfirmed(scale: Scale): Scale {
  return { ...scale, isUnconfirmed: true };
}

export function findNearestIndex(values: readonly number[], target: number): number {
  return values.reduce(
    (nearest, value, index) =>
      Math.abs(value - target) < Math.abs(values[nearest]! - target) ? index : nearest,
    0,
  );
}

/** The wire carries the index of the nearest of `choices`. */
export function createChoiceScale(choices: readonly number[]): Scale {
  return {
    choices,
    range: { min: choices[0]!, max: choices.at(-1)! },
    isInteger: true,
    encode: (value) => findNearestIndex(choices, Number(value)),
    decode: (wire) => choices[Number(wire)],
  };
}

export function createLookupScale(entries: readonly (readonly [string, WireValue])[]): Scale {
  const wireByLabel = new Map(entries);
  return {
    isInteger: true,
    encode: (value) => {
      const wire = wireByLabel.get(String(value));
      if (wire === undefined) throw new RangeError(`value "${value}" has no wire value`);
      return wire;
    },
    decode: (wire) => entries.find(([, candidate]) => candidate === wire)?.[0],
  };
}

/** The wire carries the label's index. */
export function createEnumScale(labels: readonly string[]): Scale {
  return createLookupScale(labels.map((label, index) => [label, index]));
}

function createSwitchScale(trueWire: 0 | 1): Scale {
  return {
    isInteger: true,
    encode: (value) => (value ? trueWire : 1 - trueWire),
    decode: (wire) => (wire === 0 || wire === 1 ? wire === trueWire : undefined),
  };
}

export const SWITCH_SCALE = createSwitchScale(1);
export const INVERTED_SWITCH_SCALE = createSwitchScale(0);

/** Encoding removes control characters and the characters that delimit the text protocols. */
export function createTextScale(maxLength = Infinity): Scale {
  return {
    encode: (value) =>
      String(value)
        .replace(/[\p{Cc}"^\\]/gu, "")
        .slice(0, maxLength),
    decode: (wire) => String(wire),
  };
}
