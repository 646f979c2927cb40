import type { MixerEvent } from "@worship/core/stage/mixer/driver";
import {
  type ParameterName,
  type ParameterValue,
  parseStripId,
} from "@worship/core/stage/mixer/model";
import type { Parameter } from "@worship/core/stage/mixer/parameter-map";
import { toCamelCase, type WireFields } from "./wire-vector";

/** The field that holds a parameter's value, by the ending of its name. The rest are in `db`. */
// oxfmt-ignore
const VALUE_FIELDS = Object.entries({
  name: "name", mute: "muted", pan: "pan", On: "on", Frequency: "hz", Q: "q", Ratio: "ratio",
  Knee: "knee", Attack: "ms", Hold: "ms", Release: "ms", Type: "type", Mode: "mode", Model: "model",
  Source: "source", SourceBus: "bus",
});

function formatValue(value: ParameterValue): ParameterValue {
  if (typeof value !== "number") return value;
  return value === -Infinity ? "-inf" : Number(value.toFixed(3)) + 0;
}

function getIndexField(name: ParameterName): string {
  if (name.startsWith("eq")) return "band";
  return name.startsWith("fx") ? "fx" : "bus";
}

function describeValue({ strip, name, index }: Parameter, value: ParameterValue): WireFields {
  const { kind, stripNumber } = parseStripId(strip);
  const valueField = VALUE_FIELDS.find(([ending]) => name.endsWith(ending))?.[1] ?? "db";
  const hasKindPrefix = kind !== "channel" && name !== "rtaSource" && name !== "fxSourceBus";
  return {
    event: hasKindPrefix ? toCamelCase(`${kind} ${name}`) : name,
    [kind]: stripNumber,
    ...(index > 0 && { [getIndexField(name)]: index }),
    [valueField]: formatValue(value),
  };
}

function indexValues(values: readonly number[], firstIndex: number): WireFields {
  return Object.fromEntries(values.map((value, index) => [index + firstIndex, formatValue(value)]));
}

/** Returns the level that most elements share, which a vector states once for "the others". */
function findCommonLevel(levels: readonly number[]): ParameterValue | undefined {
  const level = levels.find(
    (candidate) => 2 * levels.filter((other) => other === candidate).length > levels.length,
  );
  return level === undefined ? undefined : formatValue(level);
}

export function describeMixerEvent(event: MixerEvent): WireFields {
  switch (event.type) {
    case "value":
      return describeValue(event.parameter, event.value);
    case "identity":
      return { event: "identity", ...event.identity };
    case "scene":
      return { event: "scene", scene: event.sceneNumber };
    case "error":
      return { event: "error", reason: event.reason };
    case "meters": {
      const groups = Object.entries(event.levels)
        .filter(([, levels]) => levels.length > 0)
        .map(([kind, levels]) => [toCamelCase(`db by ${kind}`), indexValues(levels, 1)]);
      const otherChannelsDb = findCommonLevel(event.levels.channel ?? []);
      return { event: "meters", tap: event.tap, ...Object.fromEntries(groups), otherChannelsDb };
    }
    case "spectrum": {
      const levels = Array.from(event.spectrum.levelsDb);
      return {
        event: "rta",
        binCount: levels.length,
        dbByBin: indexValues(levels, 0),
        otherBinsDb: findCommonLevel(levels),
        hzByBin: indexValues(event.spectrum.frequenciesHz, 0),
      };
    }
  }
}
