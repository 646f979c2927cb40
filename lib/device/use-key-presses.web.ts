import { useEffect, useEffectEvent } from "react";

/** Returns whether the focused control uses the key of `event` itself. */
function isKeyForControl({ target, code }: KeyboardEvent, isTabFocus: boolean): boolean {
  if (!(target instanceof Element)) return false;
  if (target.matches("input, textarea")) return true;
  // A click also focuses a slider, and a pedal that sends arrow keys must still work after it.
  return isTabFocus && code.startsWith("Arrow") && target.matches('[role="slider"]');
}

/** Unlike expo-key-event's web hook, this stops a used key from also scrolling the page. */
export function useKeyPresses(onKey: (keyCode: string) => boolean, isEnabled: boolean): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (!onKey(event.code)) return;
    event.preventDefault();
    event.stopPropagation();
  });
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    let isTabFocus = false;
    function routeKeyDown(event: KeyboardEvent): void {
      if (event.code === "Tab") isTabFocus = true;
      if (!isKeyForControl(event, isTabFocus)) handleKeyDown(event);
    }
    window.addEventListener("keydown", routeKeyDown, options);
    window.addEventListener("pointerdown", () => (isTabFocus = false), options);
    return () => controller.abort();
  }, [isEnabled]);
}
