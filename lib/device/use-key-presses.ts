/* eslint-disable @typescript-eslint/no-require-imports -- See requireLinkedLibrary. */
import { useEffect, useEffectEvent } from "react";
import { AppState, Keyboard, TextInput } from "react-native";
import { requireLinkedLibrary } from "./linked-library";

const library = requireLinkedLibrary<typeof import("expo-key-event")>("ExpoKeyEvent", () =>
  require("expo-key-event"),
);
const useKeyEventListener = library?.useKeyEventListener ?? (() => null);

/** Reports the keys of a pedal or keyboard, such as `"PageDown"`. `onKey` returns whether it used one. */
export function useKeyPresses(onKey: (keyCode: string) => boolean, isEnabled: boolean): void {
  const listener = useKeyEventListener(
    ({ key, repeat }) => {
      if (isEnabled && !repeat) onKey(key);
    },
    { listenOnMount: isEnabled, captureModifiers: true, preventReload: true },
  );
  // The library listens through a focused view, and a text field or another app takes that focus.
  const restoreFocus = useEffectEvent(() => {
    if (!isEnabled || TextInput.State.currentlyFocusedInput()) return;
    listener?.stopListening();
    listener?.startListening();
  });
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidHide", () => restoreFocus()),
      AppState.addEventListener("change", (state) => state === "active" && restoreFocus()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
