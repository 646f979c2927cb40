import type { Sockets } from "../../network/sockets";
import { getStageErrorCode, StageError } from "../stage-error";
import { CAMERA_PROTOCOLS } from "./camera-protocols";
import {
  encodePanTilt,
  encodePreset,
  encodeZoom,
  HOME_COMMAND,
  type PanTiltMove,
  VERSION_INQUIRY,
  type ZoomMove,
} from "./visca";
import { type CameraAddress, createViscaLink } from "./visca-link";

const MAX_PAN_SPEED = 0x18;
const MAX_ZOOM_SPEED = 7;
const STOP_COMMANDS = { panTilt: encodePanTilt("stop", 1, 1), zoom: encodeZoom("stop") };

type Drive = keyof typeof STOP_COMMANDS;

export type CameraMove = Exclude<PanTiltMove | ZoomMove, "stop">;

/** Connects on first use. Each method resolves when the camera accepts the command. */
export interface CameraSession {
  readonly checkConnection: () => Promise<void>;
  /** Moves until `stopMoving`. `speed` runs from 0 to 1. */
  readonly startMoving: (move: CameraMove, speed: number) => Promise<void>;
  /** Does nothing unless a move was started, so it never interrupts a preset recall. */
  readonly stopMoving: () => Promise<void>;
  readonly moveHome: () => Promise<void>;
  readonly storePreset: (presetNumber: number) => Promise<void>;
  readonly recallPreset: (presetNumber: number) => Promise<void>;
  /** Stops any move, then closes the socket. */
  readonly close: () => Promise<void>;
}

export function createCameraSession(sockets: Sockets, address: CameraAddress): CameraSession {
  const facts = CAMERA_PROTOCOLS[address.protocol];
  const link = createViscaLink(sockets, address);
  /** Drives that were started, and whose stop the camera has not acknowledged. */
  const movingDrives = new Set<Drive>();
  let intentCount = 0;

  /** Sends a move that any later move or stop makes obsolete, so that none arrives late. */
  function sendMove(payload: Uint8Array): Promise<void> {
    const intent = ++intentCount;
    return link.sendRequest(payload, () => intent !== intentCount);
  }

  function getWirePreset(presetNumber: number): number {
    if (!facts.presetNumbers.includes(presetNumber)) throw new StageError("unsupported");
    return presetNumber + facts.wirePresetOffset;
  }

  async function stopMoving(): Promise<void> {
    if (movingDrives.size === 0) return;
    const intent = ++intentCount;
    const commands = [...movingDrives].map((drive) => STOP_COMMANDS[drive]);
    // The first copy leaves even if the app is suspended at once; the second is retried until its ACK.
    commands.forEach(link.sendImmediately);
    await Promise.all(commands.map((command) => link.sendRequest(command)));
    if (intent === intentCount) movingDrives.clear();
  }

  return {
    // A camera that rejects the inquiry has still answered.
    checkConnection: () =>
      link.sendRequest(VERSION_INQUIRY).catch((error: unknown) => {
        if (getStageErrorCode(error) !== "refused") throw error;
      }),
    startMoving: (move, speed) => {
      const isZoom = move === "in" || move === "out";
      movingDrives.add(isZoom ? "zoom" : "panTilt");
      return sendMove(
        isZoom
          ? encodeZoom(move, Math.round(speed * MAX_ZOOM_SPEED))
          : encodePanTilt(
              move,
              Math.round(speed * MAX_PAN_SPEED),
              Math.round(speed * facts.maxTiltSpeed),
            ),
      );
    },
    stopMoving,
    moveHome: () => sendMove(HOME_COMMAND),
    storePreset: async (presetNumber) =>
      link.sendRequest(encodePreset("store", getWirePreset(presetNumber))),
    recallPreset: async (presetNumber) =>
      sendMove(encodePreset("recall", getWirePreset(presetNumber))),
    close: () => stopMoving().then(link.close, link.close),
  };
}
