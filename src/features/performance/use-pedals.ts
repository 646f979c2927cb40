import type { PedalAction } from "@worship/core/performance/pedal-keys";
import { useIsFocused } from "expo-router";
import { useKeyPresses } from "@/lib/device/use-key-presses";
import { setAudienceBlack, useAudienceOutput } from "@/src/features/audience";
import { goToNextItem, goToPreviousItem, leaveSectionRange, stepSlide } from "./session-commands";
import { usePerformanceSettings } from "./use-performance-settings";

interface PedalTargets {
  /** Returns false when there is nothing more to scroll to in `direction`. */
  readonly turnPage?: (direction: 1 | -1) => boolean;
  readonly toggleScroll?: () => void;
}

/** Handles pedals and keys for the item on screen. */
export function usePedals({ turnPage, toggleScroll }: PedalTargets = {}): void {
  function advancePosition(direction: 1 | -1): void {
    // A page can hold several slides, and the audience must see each of them.
    if (useAudienceOutput.getState().isOn) stepSlide(direction);
    else if (!turnPage?.(direction)) leaveSectionRange(direction);
  }

  const handlers: Record<PedalAction, (() => void) | undefined> = {
    forward: () => advancePosition(1),
    backward: () => advancePosition(-1),
    nextItem: goToNextItem,
    previousItem: goToPreviousItem,
    toggleScroll,
    toggleBlack: () => setAudienceBlack(!useAudienceOutput.getState().isBlack),
  };
  useKeyPresses((keyCode) => {
    const action = usePerformanceSettings.getState().pedalBindings[keyCode];
    if (action) handlers[action]?.();
    return action !== undefined;
  }, useIsFocused());
}
