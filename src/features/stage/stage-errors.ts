import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { getStageErrorCode, type StageErrorCode } from "@worship/core/stage/stage-error";
import { showToast } from "@/src/components/overlays/toast";

export const STAGE_ERROR_MESSAGES: Record<StageErrorCode, MessageDescriptor> = {
  locked: msg`The controls are locked.`,
  offline: msg`The mixer is not connected.`,
  "no-reply": msg`The device did not answer. Check its power, address and Wi-Fi.`,
  "not-read": msg`The mixer has not sent this setting yet.`,
  unsupported: msg`This device does not offer that.`,
  "invalid-scene": msg`This mixer has no such scene.`,
  refused: msg`The device refused the command.`,
  cancelled: msg`Stopped before it finished.`,
  "no-free-band": msg`This EQ has no free band, or is switched off. Choose another place to cut, or lower the fader.`,
  "missing-device": msg`Its mixer or preset was deleted.`,
  "no-sockets": msg`A browser cannot reach mixers or cameras. Use the phone app for them.`,
  "no-keyboard": msg`No keyboard is connected. Choose a MIDI output in Stage.`,
  "no-display": msg`No audience display is connected.`,
  "band-member": msg`The leader chooses the slide while this device is in a band.`,
  "missing-slide": msg`This item has no such slide.`,
  "missing-video": msg`The video is not on this device. Choose it again.`,
};

/** Shows a failure in a toast. A cancelled command was replaced by a newer one, and needs none. */
export function reportStageError(error: unknown): void {
  const code = getStageErrorCode(error);
  if (code !== "cancelled") showToast(i18n._(STAGE_ERROR_MESSAGES[code]));
}
