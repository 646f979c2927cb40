import { useLingui } from "@lingui/react/macro";
import type { StageFormMessages } from "@worship/core/stage/device-forms";
import { describeSceneFormat } from "./mixer/mixer-labels";
import { STAGE_ERROR_MESSAGES } from "./stage-errors";

export function useFormMessages(): StageFormMessages {
  const { t } = useLingui();
  return {
    invalidHost: t`Write four numbers with dots, like 192.168.1.20.`,
    missingVideo: t`Choose a video.`,
    unavailablePreset: t`That number is in use, or this camera does not have it.`,
    describeRange: ({ min, max }) => t`Use a number from ${min} to ${max}.`,
    describeInvalidScene: (format) =>
      `${t(STAGE_ERROR_MESSAGES["invalid-scene"])}\n${t(describeSceneFormat(format))}`,
  };
}
