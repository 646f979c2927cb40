import { useLingui } from "@lingui/react/macro";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useScreenAwake } from "@/lib/device/use-screen-awake";
import { Button } from "@/src/components/controls/Button";
import { stopRunningCues } from "./cues/cue-runs";
import { useStageLock } from "./use-stage-lock";

function ScreenWakeLock(): null {
  useScreenAwake();
  return null;
}

/** Locks and unlocks the stage controls. An unlocked stage screen stays awake. */
export function LockButton(): ReactNode {
  const { t } = useLingui();
  const isLocked = useStageLock();
  const isFocused = useIsFocused();
  const toggleLock = (): void => {
    stopRunningCues();
    useStageLock.setState(!isLocked);
  };
  return (
    <>
      <Button
        variant={isLocked ? "tonal" : "outlined"}
        icon={isLocked ? "lock" : "lock-open-variant-outline"}
        label={isLocked ? t`Unlock` : t({ message: "Lock", context: "stage controls" })}
        onPress={toggleLock}
      />
      {isFocused && !isLocked && <ScreenWakeLock />}
    </>
  );
}
