import { listOrdinals } from "../numbers";
import {
  createParameterKey,
  createStripId,
  type ParameterKey,
  type ParameterName,
  type StripId,
  type StripKind,
} from "./model";
import type { Scale } from "./scales";

/** One row of a driver's address table. */
export interface ParameterRow {
  readonly name: ParameterName;
  /** Follows the strip's prefix. */
  readonly path: string | ((index: number, stripNumber: number) => string);
  readonly scale: Scale;
  /** The number of bands or sends, for a parameter that takes an index. */
  readonly count?: number;
  /** The row applies only while another parameter of its strip has this value. */
  readonly condition?: { readonly name: ParameterName; readonly value: string };
}

/** Settings of the whole desk are rows of the main strip, in a table with no prefix. */
export interface StripTable {
  readonly kind: StripKind;
  readonly count: number;
  readonly getPrefix?: (stripNumber: number) => string;
  readonly rows: readonly ParameterRow[];
}

export interface Parameter extends Pick<ParameterRow, "name" | "scale" | "condition"> {
  readonly key: ParameterKey;
  readonly strip: StripId;
  readonly index: number;
  readonly address: string;
}

/** Everything that a desk offers. The screens show a control only when its key is here. */
export interface ParameterMap {
  readonly strips: readonly StripId[];
  readonly byKey: ReadonlyMap<ParameterKey, Parameter>;
  readonly byAddress: ReadonlyMap<string, Parameter>;
}

export function buildParameterMap(tables: readonly StripTable[]): ParameterMap {
  const strips = new Set<StripId>();
  const byKey = new Map<ParameterKey, Parameter>();
  const byAddress = new Map<string, Parameter>();
  for (const table of tables) {
    for (const stripNumber of listOrdinals(table.count)) {
      const strip = createStripId(table.kind, stripNumber);
      const prefix = table.getPrefix?.(stripNumber) ?? "";
      strips.add(strip);
      for (const { name, path, scale, count, condition } of table.rows) {
        for (const index of count === undefined ? [0] : listOrdinals(count)) {
          const key = createParameterKey(strip, name, index);
          const address = prefix + (typeof path === "string" ? path : path(index, stripNumber));
          const parameter = { key, strip, name, index, address, scale, condition };
          byKey.set(key, parameter);
          byAddress.set(address, parameter);
        }
      }
    }
  }
  return { strips: [...strips], byKey, byAddress };
}

/** Returns the bands or sends that `strip` has of the indexed parameter `name`. */
export function listParameterIndexes(
  { byKey }: ParameterMap,
  strip: StripId,
  name: ParameterName,
): number[] {
  let count = 0;
  while (byKey.has(createParameterKey(strip, name, count + 1))) count++;
  return listOrdinals(count);
}
