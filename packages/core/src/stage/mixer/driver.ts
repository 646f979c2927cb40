import { StageError } from "../stage-error";
import type { EffectRack } from "./effects";
import type {
  MeterLevels,
  MixerIdentity,
  ParameterKey,
  ParameterValue,
  Spectrum,
  StripCounts,
} from "./model";
import type { Parameter, ParameterMap } from "./parameter-map";
import type { WireValue } from "./scales";
import type { Scene } from "./scenes";

/** One datagram, one WebSocket text frame in UTF-8, or part of a TCP stream. */
export type Packet = Uint8Array;

export type MixerEvent =
  | { readonly type: "value"; readonly parameter: Parameter; readonly value: ParameterValue }
  | {
      readonly type: "identity";
      readonly identity: MixerIdentity;
      /** Limits the driver's strips to those that this model has. */
      readonly stripCounts?: StripCounts;
    }
  | { readonly type: "meters"; readonly levels: MeterLevels; readonly tap?: "postFader" }
  | { readonly type: "spectrum"; readonly spectrum: Spectrum }
  | { readonly type: "scene"; readonly sceneNumber: number }
  | { readonly type: "error"; readonly reason: string; readonly isSceneRecall: boolean };

export type MixerDecoder = (packet: Packet) => MixerEvent[];

/** Meters that the desk sends to a UDP port of the app's. */
export interface MeterChannel {
  /** Requests go to this offset from the desk's port, by TCP. Without it they use the main link. */
  readonly tcpPortOffset?: number;
  readonly encodeRequest: (udpPort: number) => Packet[];
  readonly encodeRenewal?: () => Packet[];
  readonly decode: MixerDecoder;
}

export interface DriverOptions {
  /** From 1. Used by SQ; a Qu reports its own. */
  readonly midiChannel: number;
  /** The SQ's NRPN fader law. */
  readonly faderLaw: "linear" | "audio";
}

/** A desk's protocol, free of sockets and timers. An absent member is a feature that it lacks. */
export interface MixerDriver {
  readonly transport: "udp" | "tcp" | "websocket";
  readonly parameters: ParameterMap;
  /** The desk sends all its values after the identify request, without being asked for each. */
  readonly pushesState?: boolean;
  readonly meteredKinds: readonly (keyof MeterLevels)[];
  readonly hasSpectrum?: boolean;
  readonly effectRack?: EffectRack;
  /** EQ bands that may be shelves without the protocol saying so. A feedback cut avoids them. */
  readonly possibleShelfBands?: readonly number[];
  /** The most reads to send in one batch, for a desk that needs a slower pace than the default. */
  readonly readBatchSize?: number;
  readonly meterChannel?: MeterChannel;
  /** Returns the stream parser of one connection. The parser never throws. */
  readonly createDecoder: () => MixerDecoder | Promise<MixerDecoder>;
  readonly encodeIdentify: () => Packet[];
  /** Sent every second. */
  readonly encodeKeepAlive?: () => Packet[];
  /** Sent every second to a desk that would otherwise be silent, so that a lost link shows. */
  readonly encodeProbe?: () => Packet[];
  readonly encodeMeterSubscription?: () => Packet[];
  readonly encodeSpectrumSubscription?: () => Packet[];
  /** Returns null for a parameter that the desk only pushes. */
  readonly encodeRead?: (parameter: Parameter) => Packet | null;
  readonly encodeWrite: (parameter: Parameter, wire: WireValue) => Packet;
  readonly encodeSceneRecall: (scene: Scene) => Packet[];
}

/** Returns the event for `wire` at `address`, or none when either is unknown. */
export function decodeValue(
  parameters: ParameterMap,
  address: string,
  wire: WireValue | undefined,
): MixerEvent[] {
  const parameter = parameters.byAddress.get(address);
  const value = wire === undefined ? undefined : parameter?.scale.decode(wire);
  return parameter && value !== undefined ? [{ type: "value", parameter, value }] : [];
}

export interface EncodedWrite {
  readonly parameter: Parameter;
  readonly wire: WireValue;
  readonly packet: Packet;
}

/** Every write passes through here, so that no NaN or unconfirmed scale reaches a desk. */
export function encodeValue(
  driver: MixerDriver,
  key: ParameterKey,
  value: ParameterValue,
): EncodedWrite {
  const parameter = driver.parameters.byKey.get(key);
  if (!parameter || parameter.scale.isUnconfirmed) throw new StageError("unsupported");
  const wire = parameter.scale.encode(value);
  if (Number.isNaN(wire)) throw new RangeError(`value "${value}" of ${key} is not a number`);
  return { parameter, wire, packet: driver.encodeWrite(parameter, wire) };
}
