import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks `text` each time it changes, on iOS only, which ignores `aria-live`. */
export function VoiceOverAnnouncement({ text }: { text: string }): ReactNode {
  const previousText = useRef(text);
  useEffect(() => {
    if (Platform.OS === "ios" && text && text !== previousText.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
  return null;
}
