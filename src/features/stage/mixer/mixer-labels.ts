import type { I18n, MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ParameterUnit } from "@worship/core/stage/mixer/control-travel";
import type { MixerSession } from "@worship/core/stage/mixer/mixer-session";
import {
  createParameterKey,
  parseStripId,
  type StripId,
  type StripKind,
} from "@worship/core/stage/mixer/model";
import type { SceneFormat } from "@worship/core/stage/mixer/scenes";
import { useMixerValues } from "./use-mixer";

const STRIP_LABELS: Record<StripKind, (number: number) => MessageDescriptor> = {
  channel: (number) => msg`Channel ${number}`,
  aux: (number) => msg`Stereo input ${number}`,
  fxReturn: (number) => msg`FX return ${number}`,
  fxSend: (number) => msg`FX send ${number}`,
  bus: (number) => msg`Mix ${number}`,
  dca: (number) => msg`DCA group ${number}`,
  main: (number) => (number === 1 ? msg`Main mix` : msg`Main mix ${number}`),
};

export function describeStrip(i18n: I18n, strip: StripId): string {
  const { kind, stripNumber } = parseStripId(strip);
  return i18n._(STRIP_LABELS[kind](stripNumber));
}

/** Returns an option for each of `strips`, labelled with its number and any name that the desk gives it. */
export function useStripOptions(
  session: MixerSession | undefined,
  strips: readonly StripId[],
): { value: StripId; label: string }[] {
  const { i18n } = useLingui();
  const names = useMixerValues(
    session,
    strips.map((strip) => createParameterKey(strip, "name")),
  );
  return strips.map((strip, index) => ({
    value: strip,
    label: [describeStrip(i18n, strip), names[index]].filter(Boolean).join(" · "),
  }));
}

export function describeSceneFormat(format: SceneFormat): MessageDescriptor {
  if (format.type === "named") {
    const { example } = format;
    return msg`The show and its scene, like ${example}`;
  }
  const { min, max } = format;
  return format.type === "banked"
    ? msg`The bank and number, like A5 or B12`
    : msg`From ${min} to ${max}`;
}

function formatDecibels(valueDb: number): string {
  const magnitude = valueDb === -Infinity ? "∞" : Math.abs(valueDb).toFixed(1);
  if (magnitude === "0.0") return "0.0 dB";
  return `${valueDb < 0 ? "−" : "+"}${magnitude} dB`;
}

function formatPan(pan: number): string {
  const amount = Math.round(Math.abs(pan));
  return amount === 0 ? "C" : `${pan < 0 ? "L" : "R"} ${amount}`;
}

/** Values read as they do on the desk's own screen, in every interface language. */
export const VALUE_FORMATTERS: Record<ParameterUnit, (value: number) => string> = {
  level: formatDecibels,
  db: formatDecibels,
  attenuation: (value) => formatDecibels(-value),
  pan: formatPan,
  hz: (value) =>
    value < 999.5 ? `${Math.round(value)} Hz` : `${Number((value / 1000).toPrecision(3))} kHz`,
  ms: (value) => `${Number(value.toPrecision(3))} ms`,
  seconds: (value) => `${Number(value.toPrecision(3))} s`,
  percent: (value) => `${Math.round(value)}%`,
  ratio: (value) => `${Number(value.toFixed(1))}:1`,
  plain: (value) => String(Number(value.toPrecision(2))),
};
