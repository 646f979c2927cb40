import { useLingui } from "@lingui/react/macro";
import type { StageFormMessages } from "@worship/core/stage/device-forms";
import { STAGE_ERROR_MESSAGES } from "./stage-errors";

export function useFormMessages(): StageFormMessages {
  const { t } = useLingui();
  return {
    invalidHost: t`Write four numbers with dots, like 192.168.1.20.`,
    invalidScene: t(STAGE_ERROR_MESSAGES["invalid-scene"]),
    unavailablePreset: t`That number is in use, or this camera does not have it.`,
    describeRange: ({ min, max }) => t`Use a number from ${min} to ${max}.`,
  };
}
