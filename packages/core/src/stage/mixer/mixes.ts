import {
  createParameterKey,
  createStripId,
  MAIN_STRIP,
  parseStripId,
  type StripId,
  type StripKind,
} from "./model";
import { listParameterIndexes, type ParameterMap } from "./parameter-map";

export interface Send {
  readonly name: "busSend" | "fxSend";
  readonly index: number;
}

/** A strip's own fader, or with `send` its level in a monitor or FX mix. */
export interface MixFader {
  readonly strip: StripId;
  readonly send?: Send;
}

/** A page of faders: the mix that feeds a strip, every output and group, or the FX returns. */
export type MixId = StripId | "outputs" | "fxReturns";

const INPUT_KINDS: readonly StripKind[] = ["channel", "aux", "fxReturn"];

/** Returns the send that feeds `mix`, which is a bus or an FX send. */
export function getSendToMix(mix: StripId): Send {
  const { kind, stripNumber } = parseStripId(mix);
  return { name: kind === "bus" ? "busSend" : "fxSend", index: stripNumber };
}

/** Returns the monitor and FX mixes that `strip` can send to, on a desk that has `strips`. */
export function listSendMixes(
  parameters: ParameterMap,
  strips: readonly StripId[],
  strip: StripId,
): StripId[] {
  const buses = listParameterIndexes(parameters, strip, "busSend").map((bus) =>
    createStripId("bus", bus),
  );
  const effects = listParameterIndexes(parameters, strip, "fxSend").map((fx) =>
    createStripId("fxSend", fx),
  );
  return [...buses.filter((bus) => strips.includes(bus)), ...effects];
}

/** Returns the faders of `mix`, its master first. */
export function listMixFaders(
  parameters: ParameterMap,
  strips: readonly StripId[],
  mix: MixId,
): MixFader[] {
  const isInput = ({ strip }: MixFader): boolean => INPUT_KINDS.includes(parseStripId(strip).kind);
  const faders = strips.map((strip) => ({ strip }));
  if (mix === "outputs") return faders.filter((fader) => !isInput(fader));
  if (mix === "fxReturns")
    return faders.filter(({ strip }) => parseStripId(strip).kind === "fxReturn");
  const master = faders.filter(({ strip }) => strip === mix);
  if (mix === MAIN_STRIP) return [...master, ...faders.filter(isInput)];
  const send = getSendToMix(mix);
  const senders = strips.filter((strip) =>
    parameters.byKey.has(createParameterKey(strip, send.name, send.index)),
  );
  return [...master, ...senders.map((strip) => ({ strip, send }))];
}
