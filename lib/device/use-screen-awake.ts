import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";
import { AppState } from "react-native";

/** Keeps the display on while mounted. A refused wake lock must not interrupt the screen. */
export function useScreenAwake(): void {
  const tag = useId();
  useEffect(() => {
    const requestWakeLock = (): void => void activateKeepAwakeAsync(tag).catch(() => undefined);
    requestWakeLock();
    // Browsers release the wake lock whenever the page is hidden.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") requestWakeLock();
    });
    return () => {
      subscription.remove();
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  }, [tag]);
}
