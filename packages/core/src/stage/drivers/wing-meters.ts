import { decodeNumbers, encodeNumbers } from "../bytes";
import type { MixerEvent } from "../mixer/driver";

/** Strips are numbered from 1. A report holds them in this order, then the RTA. */
export interface WingMeterRequest {
  readonly reportId: number;
  readonly channel: readonly number[];
  readonly bus: readonly number[];
  readonly main: readonly number[];
  readonly includesRta: boolean;
}

const ESCAPE = 0xdf;
const SELECT_METERING = [ESCAPE, 0xd3];
const TOKENS = { port: 0xd3, reportId: 0xd4, start: 0xdc, end: 0xde, rta: 0xaa };
const STRIP_TOKENS = { channel: 0xa0, bus: 0xa2, main: 0xa3 };
const VALUES_PER_STRIP = 8;
const RTA_FREQUENCIES_HZ = Array.from({ length: 120 }, (_, bin) => 440 * 2 ** ((bin - 53) / 12));

export const WING_METERED_KINDS = ["channel", "bus", "main"] as const;

function escapeData(data: Iterable<number>): number[] {
  return [...data].flatMap((byte) => (byte === ESCAPE ? [ESCAPE, 0xde] : byte));
}

export function encodeWingMeterPort(udpPort: number): Uint8Array {
  const port = escapeData(encodeNumbers("Uint16", "BE", [udpPort]));
  return Uint8Array.of(...SELECT_METERING, TOKENS.port, ...port);
}

export function encodeWingMeterRenewal(reportId: number): Uint8Array {
  const id = escapeData(encodeNumbers("Uint32", "BE", [reportId]));
  return Uint8Array.of(...SELECT_METERING, TOKENS.reportId, ...id);
}

export function encodeWingMeterRequest(request: WingMeterRequest): Uint8Array {
  const strips = WING_METERED_KINDS.filter((kind) => request[kind].length > 0).flatMap((kind) => [
    STRIP_TOKENS[kind],
    ...request[kind].map((stripNumber) => stripNumber - 1),
  ]);
  return Uint8Array.of(
    ...encodeWingMeterRenewal(request.reportId),
    TOKENS.start,
    ...strips,
    ...(request.includesRta ? [TOKENS.rta] : []),
    TOKENS.end,
  );
}

/** Reports a channel's input level, and the output level of a bus or main. */
export function decodeWingMeters(request: WingMeterRequest, datagram: Uint8Array): MixerEvent[] {
  const [reportId] = decodeNumbers("Uint32", "BE", datagram.subarray(0, 4));
  const values = decodeNumbers("Int16", "BE", datagram.subarray(4));
  const stripCount = request.channel.length + request.bus.length + request.main.length;
  const rtaOffset = stripCount * VALUES_PER_STRIP;
  const expectedCount = rtaOffset + (request.includesRta ? RTA_FREQUENCIES_HZ.length : 0);
  if (reportId !== request.reportId || values.length !== expectedCount) return [];

  let offset = 0;
  const readLevels = (stripNumbers: readonly number[], tapOffset: number): number[] => {
    const levels: number[] = [];
    for (const stripNumber of stripNumbers) {
      const left = offset + tapOffset;
      levels[stripNumber - 1] = Math.max(values[left]!, values[left + 1]!) / 256;
      offset += VALUES_PER_STRIP;
    }
    return levels;
  };
  const levels = {
    channel: readLevels(request.channel, 0),
    bus: readLevels(request.bus, 2),
    main: readLevels(request.main, 2),
  };
  const events: MixerEvent[] = stripCount > 0 ? [{ type: "meters", levels }] : [];
  if (request.includesRta) {
    const levelsDb = values.slice(rtaOffset).map((value) => value / 256);
    events.push({ type: "spectrum", spectrum: { frequenciesHz: RTA_FREQUENCIES_HZ, levelsDb } });
  }
  return events;
}
