import { concatBytes, createDelimitedParser, decodeNumbers, encodeNumbers } from "../bytes";
import { clampNumber } from "../numbers";

// Sources: Sony's BRC-X400 command list, and PTZOptics' VISCA over IP list.

const TERMINATOR = 0xff;
const MAX_REPLY_LENGTH = 16;
const SONY_HEADER_LENGTH = 8;

export const SONY_PAYLOAD_TYPES = {
  command: 0x0100,
  inquiry: 0x0110,
  reply: 0x0111,
  control: 0x0200,
  controlReply: 0x0201,
};

const PAN_TILT_MOVES = {
  upLeft: [1, 1],
  up: [3, 1],
  upRight: [2, 1],
  left: [1, 3],
  stop: [3, 3],
  right: [2, 3],
  downLeft: [1, 2],
  down: [3, 2],
  downRight: [2, 2],
} as const;

export type PanTiltMove = keyof typeof PAN_TILT_MOVES;
export type ZoomMove = "in" | "out" | "stop";

export const VERSION_INQUIRY = Uint8Array.of(0x81, 0x09, 0x00, 0x02, TERMINATOR);
export const SEQUENCE_RESET = Uint8Array.of(0x01);

function encodeCommand(...body: number[]): Uint8Array {
  return Uint8Array.of(0x81, 0x01, ...body, TERMINATOR);
}

export const HOME_COMMAND = encodeCommand(0x06, 0x04);

export function encodePanTilt(move: PanTiltMove, panSpeed: number, tiltSpeed: number): Uint8Array {
  const speeds = [clampNumber(panSpeed, 1, 0x18), clampNumber(tiltSpeed, 1, 0x17)];
  return encodeCommand(0x06, 0x01, ...speeds, ...PAN_TILT_MOVES[move]);
}

/** `speed` is 0 to 7. Without it the camera uses its standard speed. */
export function encodeZoom(move: ZoomMove, speed?: number): Uint8Array {
  const direction = { stop: 0, in: 2, out: 3 }[move];
  const hasSpeed = speed !== undefined && move !== "stop";
  return encodeCommand(
    0x04,
    0x07,
    hasSpeed ? (direction << 4) | clampNumber(speed, 0, 7) : direction,
  );
}

export function encodePreset(action: "store" | "recall", wirePreset: number): Uint8Array {
  return encodeCommand(0x04, 0x3f, action === "store" ? 0x01 : 0x02, wirePreset);
}

export function encodeSonyFrame(
  payloadType: number,
  sequence: number,
  payload: Uint8Array,
): Uint8Array {
  return concatBytes(
    encodeNumbers("Uint16", "BE", [payloadType, payload.length]),
    encodeNumbers("Uint32", "BE", [sequence]),
    payload,
  );
}

/** Frames a command, VERSION_INQUIRY or SEQUENCE_RESET with the payload type that it needs. */
export function encodeSonyRequest(sequence: number, payload: Uint8Array): Uint8Array {
  const { command, inquiry, control } = SONY_PAYLOAD_TYPES;
  if (payload === SEQUENCE_RESET) return encodeSonyFrame(control, sequence, payload);
  return encodeSonyFrame(payload === VERSION_INQUIRY ? inquiry : command, sequence, payload);
}

export function decodeSonyFrame(
  datagram: Uint8Array,
): { payloadType: number; sequence: number; payload: Uint8Array } | null {
  const [payloadType = 0, length] = decodeNumbers("Uint16", "BE", datagram.subarray(0, 4));
  const [sequence] = decodeNumbers("Uint32", "BE", datagram.subarray(4, SONY_HEADER_LENGTH));
  const payload = datagram.subarray(SONY_HEADER_LENGTH);
  return sequence !== undefined && length === payload.length
    ? { payloadType, sequence, payload }
    : null;
}

/** `sequence` is present in Sony's framing only. */
export type ViscaReply = { readonly sequence?: number } & (
  | { readonly type: "ack" | "completion"; readonly socket: number }
  | { readonly type: "error"; readonly socket: number; readonly code: number }
  | {
      readonly type: "identity";
      readonly vendor: number;
      readonly model: number;
      readonly rom: number;
    }
  | { readonly type: "sequenceReset" | "sequenceError" }
);

/** `frame` excludes the terminator. */
function decodeReply(frame: Uint8Array): ViscaReply[] {
  const [address, status = 0, code] = frame;
  const socket = status & 0x0f;
  const kind = status >> 4;
  if (address !== 0x90) return [];
  if (frame.length === 2 && kind === 4) return [{ type: "ack", socket }];
  if (frame.length === 3 && kind === 6) return [{ type: "error", socket, code: code! }];
  if (kind !== 5) return [];
  if (frame.length !== 9) return [{ type: "completion", socket }];
  const [vendor = 0, model = 0, rom = 0] = decodeNumbers("Uint16", "BE", frame.subarray(2));
  return [{ type: "identity", vendor, model, rom }];
}

export function createRawReplyParser(): (chunk: Uint8Array) => ViscaReply[] {
  const parseFrames = createDelimitedParser(TERMINATOR, MAX_REPLY_LENGTH);
  return (chunk) => parseFrames(chunk).flatMap(decodeReply);
}

export function decodeSonyReplies(datagram: Uint8Array): ViscaReply[] {
  const frame = decodeSonyFrame(datagram);
  if (!frame) return [];
  const { payloadType, sequence, payload } = frame;
  const { reply, control, controlReply } = SONY_PAYLOAD_TYPES;
  if (payloadType === reply)
    return createRawReplyParser()(payload).map((parsed) => ({ ...parsed, sequence }));
  if (payloadType !== control && payloadType !== controlReply) return [];
  if (payload[0] === 0x0f && payload[1] === 0x01) return [{ type: "sequenceError", sequence }];
  return payloadType === controlReply && payload[0] === 0x01
    ? [{ type: "sequenceReset", sequence }]
    : [];
}
