import { useEffect, useState } from "react";
import { AppState, Platform } from "react-native";

/** Returns a number that increases when servers must listen again: iOS closes a suspended app's silently. */
export function useListenerGeneration(): number {
  const [generation, setGeneration] = useState(0);
  useEffect(() => {
    if (Platform.OS !== "ios") return;
    let wasInBackground = false;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && wasInBackground) setGeneration((count) => count + 1);
      if (state !== "inactive") wasInBackground = state === "background";
    });
    return () => subscription.remove();
  }, []);
  return generation;
}
