import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { CueAction, CueActionType } from "@worship/core/stage/cues/cue";
import type { CameraPreset, StageDevices } from "@worship/core/stage/devices";
import type { IconName } from "@/src/components/text/Icon";
import { useActiveMixer } from "../mixer/active-mixer";
import { useStripOptions, VALUE_FORMATTERS } from "../mixer/mixer-labels";

interface ActionTypeFacts {
  readonly label: MessageDescriptor;
  readonly icon: IconName;
  /** The action can be added only when this list has an entry. */
  readonly requires?: keyof StageDevices;
}

export const ACTION_TYPES: Record<CueActionType, ActionTypeFacts> = {
  mute: { label: msg`Mute or unmute`, icon: "volume-off", requires: "mixers" },
  fade: { label: msg`Timed fade`, icon: "trending-down", requires: "mixers" },
  scene: { label: msg`Mixer scene`, icon: "tune-vertical", requires: "mixers" },
  camera: { label: msg`Camera preset`, icon: "video-outline", requires: "cameraPresets" },
  keyboard: { label: msg`Keyboard preset`, icon: "piano", requires: "keyboardPresets" },
  slide: { label: msg`Audience slide`, icon: "presentation" },
  black: { label: msg`Black out the display`, icon: "monitor-off" },
  video: { label: msg`Play a video`, icon: "movie-open-play-outline" },
  wait: { label: msg`Wait`, icon: "timer-sand" },
};

export function describeCameraPreset(
  { cameras }: StageDevices,
  { cameraId, name }: CameraPreset,
): string {
  return `${cameras.find(({ id }) => id === cameraId)?.name}: ${name}`;
}

export function useActionDescription(action: CueAction, devices: StageDevices): string {
  const { t } = useLingui();
  const mixer = useActiveMixer();
  const session =
    "mixerId" in action && action.mixerId === mixer?.profile.id ? mixer.session : undefined;
  const name = useStripOptions(session, "strip" in action ? [action.strip] : [])[0]?.label ?? "";
  const seconds = "durationSec" in action ? action.durationSec : 0;
  switch (action.type) {
    case "scene":
      return t`Recall scene ${{ sceneName: action.scene }}`;
    case "mute":
      return action.isMuted ? t`Mute ${name}` : t`Unmute ${name}`;
    case "fade":
      return t`Fade ${name} to ${{ level: VALUE_FORMATTERS.level(action.levelDb ?? -Infinity) }} in ${seconds} s`;
    case "camera": {
      const preset = devices.cameraPresets.find(({ id }) => id === action.presetId);
      return preset ? describeCameraPreset(devices, preset) : t`Deleted preset`;
    }
    case "keyboard":
      return (
        devices.keyboardPresets.find(({ id }) => id === action.presetId)?.name ?? t`Deleted preset`
      );
    case "slide":
      return t`Show slide ${{ slideNumber: action.slideNumber }}`;
    case "black":
      return t(ACTION_TYPES.black.label);
    case "video":
      return action.fileName;
    case "wait":
      return t`Wait ${seconds} s`;
  }
}
