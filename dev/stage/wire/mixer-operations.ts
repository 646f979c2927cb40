import {
  encodeWingMeterRenewal,
  encodeWingMeterRequest,
} from "@worship/core/stage/drivers/wing-meters";
import { encodeRcpMeterRequest } from "@worship/core/stage/drivers/yamaha";
import { MIXER_BRANDS, type MixerBrand } from "@worship/core/stage/mixer/brands";
import { encodeValue, type MixerDriver, type Packet } from "@worship/core/stage/mixer/driver";
import {
  createParameterKey,
  createStripId,
  MAIN_STRIP,
  type ParameterName,
  type ParameterValue,
  STRIP_KINDS,
  type StripId,
  type StripKind,
} from "@worship/core/stage/mixer/model";
import type { Parameter } from "@worship/core/stage/mixer/parameter-map";
import { parseScene } from "@worship/core/stage/mixer/scenes";
import { toCamelCase, type WireFields } from "./wire-vector";

/** Fields that say where a value goes. The one other field of a `set…` operation is the value. */
const ADDRESS_FIELDS = ["op", "model", "midiChannel", "faderLaw", "band", "fx", ...STRIP_KINDS];

/** Other common words for the model's terms. */
const SYNONYMS: readonly (readonly [RegExp, string])[] = [
  [/Compressor/, "Comp"],
  [/Makeup(Gain)?/, "Gain"],
  [/Depth/, "Range"],
  [/Enabled?/, "On"],
  [/^(Aux|Mix)Send/, "BusSend"],
  [/^Mix/, "Bus"],
];

function getStrip(kind: StripKind, operation: WireFields): StripId {
  return createStripId(
    kind,
    Number(operation[kind] ?? (kind.startsWith("fx") ? operation.fx : undefined) ?? 1),
  );
}

/** Resolves a subject such as `Fader`, `MainFader`, `BusSend` or `FxReturnMute`. */
function findParameter(
  driver: MixerDriver,
  subject: string,
  operation: WireFields,
): Parameter | undefined {
  const term = toCamelCase(
    SYNONYMS.reduce((text, [pattern, word]) => text.replace(pattern, word), subject),
  );
  const namedKinds = STRIP_KINDS.filter((kind) => kind in operation);
  const candidates = [
    { strip: namedKinds[0] ? getStrip(namedKinds[0], operation) : MAIN_STRIP, name: term },
    ...(term === "rtaSource" ? [{ strip: MAIN_STRIP, name: term }] : []),
    ...STRIP_KINDS.filter((kind) => term.startsWith(kind)).map((kind) => ({
      strip: getStrip(kind, operation),
      name: toCamelCase(term.slice(kind.length)),
    })),
  ];
  const indexes = [
    Number(operation.band ?? operation.fx ?? operation.bus ?? operation.aux ?? 0),
    0,
  ];
  const keys = candidates.flatMap(({ strip, name }) =>
    indexes.map((index) => createParameterKey(strip, name as ParameterName, index)),
  );
  return keys.map((key) => driver.parameters.byKey.get(key)).find(Boolean);
}

function getOperationValue({ name }: Parameter, operation: WireFields): ParameterValue {
  const value = Object.entries(operation).find(([field]) => !ADDRESS_FIELDS.includes(field))?.[1];
  if (name === "rtaSource") {
    const kind = STRIP_KINDS.find((candidate) => candidate in operation || candidate === value);
    return kind ? getStrip(kind, operation) : String(value);
  }
  if (name === "eqType") return toCamelCase(String(value));
  if (name === "gateMode") return String(value).toUpperCase();
  if (value === undefined) throw new Error(`operation "${operation.op}" has no value`);
  return value === "-inf" ? -Infinity : (value as ParameterValue);
}

function encodeSceneOperation(
  brand: MixerBrand,
  driver: MixerDriver,
  operation: WireFields,
): Packet[] {
  const { scenes } = MIXER_BRANDS[brand];
  const { show, project, snapshot, cue, scene, bank = "A" } = operation;
  const text = {
    numbered: String(scene ?? snapshot),
    banked: `${bank}${scene}`,
    named: cue === undefined ? `${show ?? project}/${snapshot ?? scene}` : `cue:${show}/${cue}`,
  }[scenes.type];
  const parsedScene = parseScene(scenes, text);
  if (!parsedScene) throw new RangeError(`"${text}" is not a scene of ${brand}`);
  return driver.encodeSceneRecall(parsedScene);
}

function encodeWingMeterOperation(operation: WireFields): Packet {
  const listNumbers = (value: unknown): number[] => [value ?? []].flat().map(Number);
  return encodeWingMeterRequest({
    reportId: Number(operation.reportId ?? 1),
    channel: listNumbers(operation.channels ?? operation.channel),
    bus: listNumbers(operation.buses ?? operation.bus),
    main: listNumbers(operation.mains ?? operation.main),
    includesRta: String(operation.op).endsWith("Rta") || operation.rta === true,
  });
}

/** Returns what `driver` sends for `operation`, or undefined when it has no such operation. */
export function encodeMixerOperation(
  brand: MixerBrand,
  driver: MixerDriver,
  operation: WireFields,
): Packet[] | undefined {
  switch (operation.op) {
    case "identify":
    case "requestState":
      return driver.encodeIdentify();
    case "subscribe":
    case "keepAlive":
      return driver.encodeKeepAlive?.();
    case "subscribeMeters":
    case "requestMeters":
      if (brand === "wing") return [encodeWingMeterOperation(operation)];
      if (brand.startsWith("yamaha") && operation.intervalMs)
        return [
          encodeRcpMeterRequest(
            brand === "yamaha-clql" ? "bus" : "channel",
            Number(operation.intervalMs),
          ),
        ];
      return driver.encodeMeterSubscription?.().slice(0, 1);
    case "subscribeRta":
    case "requestRta":
      return brand === "wing"
        ? [encodeWingMeterOperation(operation)]
        : driver.encodeSpectrumSubscription?.();
    case "renewMeters":
      return brand === "wing"
        ? [encodeWingMeterRenewal(Number(operation.reportId ?? 1))]
        : undefined;
    case "setMeterPort":
      return driver.meterChannel?.encodeRequest(Number(operation.udpPort)).slice(0, 1);
    case "recallScene":
    case "recallSnapshot":
    case "recallCue":
      return encodeSceneOperation(brand, driver, operation);
  }
  const [, verb, subject = ""] = /^(get|set)(.+)$/.exec(String(operation.op)) ?? [];
  const parameter = findParameter(driver, subject, operation);
  if (!parameter) return undefined;
  if (verb === "set")
    return [encodeValue(driver, parameter.key, getOperationValue(parameter, operation)).packet];
  const packet = driver.encodeRead?.(parameter);
  return packet ? [packet] : undefined;
}
