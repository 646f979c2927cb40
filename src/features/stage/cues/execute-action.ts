import type { Sockets } from "@worship/core/network/sockets";
import type { DeviceAction } from "@worship/core/stage/cues/run-cue";
import { waitForDelay } from "@worship/core/stage/delay";
import type { StageDevices } from "@worship/core/stage/devices";
import { MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import { applyChanges, fadeStrip, waitUntilOnline } from "@worship/core/stage/mixer/mixer-commands";
import { createParameterKey } from "@worship/core/stage/mixer/model";
import { parseScene } from "@worship/core/stage/mixer/scenes";
import { StageError } from "@worship/core/stage/stage-error";
import type { PlannedItem } from "@/lib/sets/service-plan";
import { getVideoUri } from "@/lib/stage/video-files";
import type { Database } from "@/lib/storage/database";
import { playAudienceVideo, setAudienceBlack } from "@/src/features/audience";
import { useBandSession } from "@/src/features/band";
import { hasAudienceDisplay, showItemSlide } from "@/src/features/performance";
import { getCameraSession } from "../cameras/camera-sessions";
import { recallKeyboardPreset } from "../keyboards/recall-keyboard-preset";
import { connectMixer } from "../mixer/active-mixer";

const DISPLAY_DETECTION_MS = 500;

interface ActionContext {
  readonly sockets: Sockets | null;
  readonly database: Database;
  readonly devices: StageDevices;
  /** The set item that the cue belongs to. */
  readonly item: PlannedItem;
  readonly signal: AbortSignal;
}

type ActionOf<Type> = Extract<DeviceAction, { type: Type }>;

function getDevice<Device extends { id: string }>(
  devices: readonly Device[],
  deviceId: string,
): Device {
  const device = devices.find(({ id }) => id === deviceId);
  if (!device) throw new StageError("missing-device");
  return device;
}

async function executeMixerAction(
  action: ActionOf<"scene" | "mute" | "fade">,
  { sockets, database, devices, signal }: ActionContext,
): Promise<void> {
  if (!sockets) throw new StageError("no-sockets");
  const profile = getDevice(devices.mixers, action.mixerId);
  const session = connectMixer(sockets, database, profile);
  await waitUntilOnline(session);
  if (signal.aborted) throw new StageError("cancelled");
  if (action.type === "mute")
    return applyChanges(session, [[createParameterKey(action.strip, "mute"), action.isMuted]]);
  if (action.type === "fade") {
    const { strip, levelDb, durationSec } = action;
    return fadeStrip(
      session,
      { strip, targetDb: levelDb ?? -Infinity, durationMs: durationSec * 1000 },
      signal,
    );
  }
  const scene = parseScene(MIXER_BRANDS[profile.brand].scenes, action.scene);
  if (!scene) throw new StageError("invalid-scene");
  return session.recallScene(scene);
}

async function recallCameraPreset(
  presetId: string,
  { sockets, devices }: ActionContext,
): Promise<void> {
  if (!sockets) throw new StageError("no-sockets");
  const { cameraId, presetNumber } = getDevice(devices.cameraPresets, presetId);
  return getCameraSession(sockets, getDevice(devices.cameras, cameraId)).recallPreset(presetNumber);
}

async function executeAudienceAction(
  action: ActionOf<"slide" | "black" | "video">,
  { database, item }: ActionContext,
): Promise<void> {
  if (action.type === "black") setAudienceBlack(true);
  // Showing a slide makes this device a leader, which would end its membership.
  if (action.type === "slide" && useBandSession.getState().membership)
    throw new StageError("band-member");
  if (action.type === "slide" && !(await showItemSlide(database, item, action.slideNumber - 1)))
    throw new StageError("missing-slide");
  if (action.type === "video") {
    const uri = await getVideoUri(action.videoId).catch(() => null);
    if (!uri) throw new StageError("missing-video");
    playAudienceVideo(uri);
  }
  // An external display is noticed only after the output has been turned on.
  if (!hasAudienceDisplay()) await waitForDelay(DISPLAY_DETECTION_MS);
  if (!hasAudienceDisplay()) throw new StageError("no-display");
}

/** Resolves when the device has taken `action`, or rejects with the reason why not. */
export async function executeAction(action: DeviceAction, context: ActionContext): Promise<void> {
  if ("mixerId" in action) return executeMixerAction(action, context);
  if (action.type === "camera") return recallCameraPreset(action.presetId, context);
  if (action.type === "keyboard")
    return recallKeyboardPreset(getDevice(context.devices.keyboardPresets, action.presetId));
  return executeAudienceAction(action, context);
}
