import { type ReactNode, useEffect, useState } from "react";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";

/** Longer than a syllable, so that VoiceOver's own speech at the microphone is not announced. */
const DEBOUNCE_MS = 800;

/** Speaks `text` through VoiceOver once it has stopped changing. */
export function DebouncedAnnouncement({ text }: { text: string }): ReactNode {
  const [debouncedText, setDebouncedText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return <VoiceOverAnnouncement text={debouncedText} />;
}
