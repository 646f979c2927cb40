import { fromHex, toHex } from "@exodus/bytes/hex.js";
import { createDelimitedParser } from "@worship/core/stage/bytes";
import { CAMERA_PROTOCOLS, type CameraProtocol } from "@worship/core/stage/camera/camera-protocols";
import {
  decodeSonyFrame,
  encodeSonyFrame,
  SONY_PAYLOAD_TYPES,
} from "@worship/core/stage/camera/visca";
import { type LoopbackServer, startLoopbackServer } from "./loopback-server";

/** Presets are wire numbers. */
interface CameraState {
  isPanning: boolean;
  isZooming: boolean;
  readonly storedPresets: number[];
  readonly recalledPresets: number[];
}

interface SimulatedCamera extends Omit<LoopbackServer<unknown>, "listHandlers"> {
  readonly state: Readonly<CameraState>;
}

/** Applies `command`, which excludes its terminator, and returns the replies. */
function executeCommand(state: CameraState, command: Uint8Array): Uint8Array[] {
  const hex = toHex(command);
  if (hex === "81090002") return [fromHex("905000010617010002ff")];
  if (hex.startsWith("81010601")) state.isPanning = !hex.endsWith("0303");
  else if (hex.startsWith("81010407")) state.isZooming = !hex.endsWith("00");
  else if (hex.startsWith("8101043f01")) state.storedPresets.push(command[5]!);
  else if (hex.startsWith("8101043f02")) state.recalledPresets.push(command[5]!);
  else if (hex !== "81010604") return [fromHex("906002ff")];
  return [fromHex("9041ff"), fromHex("9051ff")];
}

/** Starts a camera that speaks `protocol` on 127.0.0.1. A `port` of 0 takes a free one. */
export async function startSimulatedCamera(
  protocol: CameraProtocol,
  port = 0,
): Promise<SimulatedCamera> {
  const state: CameraState = {
    isPanning: false,
    isZooming: false,
    storedPresets: [],
    recalledPresets: [],
  };
  const server = await startLoopbackServer(CAMERA_PROTOCOLS[protocol].transport, port, (send) => {
    const parseCommands = createDelimitedParser(0xff, 16);
    const answerCommands = (bytes: Uint8Array): Uint8Array[] =>
      parseCommands(bytes).flatMap((command) => executeCommand(state, command));
    /** A Sony camera is out of step until its first reset. */
    let lastSequence = Infinity;

    function answerSonyFrame(datagram: Uint8Array): Uint8Array[] {
      const frame = decodeSonyFrame(datagram);
      if (!frame) return [];
      const { control, controlReply, reply } = SONY_PAYLOAD_TYPES;
      const { payloadType, sequence, payload } = frame;
      if (payloadType !== control && sequence <= lastSequence)
        return [encodeSonyFrame(control, sequence, fromHex("0f01"))];
      lastSequence = sequence;
      if (payloadType === control) return [encodeSonyFrame(controlReply, sequence, fromHex("01"))];
      return answerCommands(payload).map((answer) => encodeSonyFrame(reply, sequence, answer));
    }

    const answerBytes = protocol === "sony" ? answerSonyFrame : answerCommands;
    return { receive: (bytes: Uint8Array) => answerBytes(bytes).forEach(send) };
  });
  return { ...server, state };
}
