import { useEffect, useEffectEvent } from "react";

/** Unlike expo-key-event's web hook, this stops a used key from also scrolling the page. */
export function useKeyPresses(onKey: (keyCode: string) => boolean, isEnabled: boolean): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const isTyping = event.target instanceof Element && event.target.matches("input, textarea");
    if (isTyping || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (!onKey(event.code)) return;
    event.preventDefault();
    event.stopPropagation();
  });
  useEffect(() => {
    if (!isEnabled) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener("keydown", listener, { capture: true });
    return () => window.removeEventListener("keydown", listener, { capture: true });
  }, [isEnabled]);
}
