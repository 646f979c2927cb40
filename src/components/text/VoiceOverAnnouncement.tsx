import { type ReactNode, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

interface VoiceOverAnnouncementProps {
  readonly text: string;
  /** Also speaks the first `text`, for a message that mounts as the result of an action. */
  readonly speaksOnMount?: boolean;
}

/** Speaks `text` each time it changes, on iOS only, which ignores `aria-live`. */
export function VoiceOverAnnouncement({
  text,
  speaksOnMount,
}: VoiceOverAnnouncementProps): ReactNode {
  const previousText = useRef(speaksOnMount ? "" : text);
  useEffect(() => {
    if (Platform.OS === "ios" && text && text !== previousText.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
  return null;
}
