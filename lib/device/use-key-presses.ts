/* eslint-disable @typescript-eslint/no-require-imports -- See requireLinkedLibrary. */
import { useEffect, useEffectEvent } from "react";
import { AppState, Keyboard, Platform, TextInput } from "react-native";
import { requireLinkedLibrary } from "./linked-library";

const library = requireLinkedLibrary<typeof import("expo-key-event")>("ExpoKeyEvent", () =>
  require("expo-key-event"),
);
const useKeyEventListener = library?.useKeyEventListener ?? (() => null);

/** The library consumes no key, so Android also moves the focus to another view on these. */
const FOCUS_KEY_PATTERN = /^(Arrow|Tab)/;

/** Reports the keys of a pedal or keyboard, such as `"PageDown"`. `onKey` returns whether it used one. */
export function useKeyPresses(onKey: (keyCode: string) => boolean, isEnabled: boolean): void {
  const listener = useKeyEventListener(
    ({ key, repeat }) => {
      if (isEnabled && !repeat) onKey(key);
      if (Platform.OS === "android" && FOCUS_KEY_PATTERN.test(key)) restoreFocus();
    },
    { listenOnMount: isEnabled, captureModifiers: true, preventReload: true },
  );
  // The library listens through a focused view, and a text field or another app takes that focus.
  function restoreFocus(): void {
    if (!isEnabled || TextInput.State.currentlyFocusedInput()) return;
    listener?.stopListening();
    listener?.startListening();
  }
  const handleFocusReturn = useEffectEvent(restoreFocus);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidHide", () => handleFocusReturn()),
      AppState.addEventListener("change", (state) => state === "active" && handleFocusReturn()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
}
