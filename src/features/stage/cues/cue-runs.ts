import { i18n } from "@lingui/core";
import type { Cue } from "@worship/core/stage/cues/cue";
import { type ActionResult, type DeviceAction, runCue } from "@worship/core/stage/cues/run-cue";
import { AccessibilityInfo, AppState, Platform } from "react-native";
import { create } from "zustand";
import { playHaptic } from "@/lib/device/haptics";
import { STAGE_ERROR_MESSAGES } from "../stage-errors";
import { useStageSettings } from "../use-stage-settings";

/** A second press of Go within this time is ignored as an accidental double tap. */
const DOUBLE_GO_GUARD_MS = 700;

interface CueRun {
  readonly controller: AbortController;
  /** One for each action. */
  readonly results: readonly ActionResult[];
}

/** The latest run of each cue since launch, by cue id. */
export const useCueRuns = create<Readonly<Record<string, CueRun | undefined>>>(() => ({}));

let lastFiredMs = -Infinity;

export function isRunUnfinished(run: CueRun | undefined): boolean {
  return run?.results.some(({ status }) => status === "pending" || status === "running") ?? false;
}

export function stopRunningCues(): void {
  Object.values(useCueRuns.getState()).forEach((run) => run?.controller.abort());
}

/** Stops the cue and forgets its results, which no longer match once its actions are edited. */
export function discardCueRun(cueId: string): void {
  useCueRuns.getState()[cueId]?.controller.abort();
  useCueRuns.setState({ [cueId]: undefined });
}

export function fireCue(
  cue: Cue,
  executeAction: (action: DeviceAction, signal: AbortSignal) => Promise<void>,
): void {
  if (Math.abs(Date.now() - lastFiredMs) < DOUBLE_GO_GUARD_MS) return;
  lastFiredMs = Date.now();
  discardCueRun(cue.id);
  const controller = new AbortController();
  useCueRuns.setState({
    [cue.id]: { controller, results: cue.actions.map(() => ({ status: "pending" })) },
  });
  useStageSettings.setState({ cueCursor: { cueId: cue.id, hasFired: true } });
  // A phone suspends timers in the background, and the rest of the cue would run whenever it returns.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "background" && Platform.OS !== "web") controller.abort();
  });
  void runCue(cue.actions, {
    signal: controller.signal,
    executeAction: (action) => executeAction(action, controller.signal),
    onResult: (actionIndex, result) => {
      const run = useCueRuns.getState()[cue.id];
      if (run?.controller !== controller) return;
      if (result.status === "failed") {
        playHaptic("warning");
        AccessibilityInfo.announceForAccessibility(i18n._(STAGE_ERROR_MESSAGES[result.errorCode]));
      }
      const results = run.results.map((previous, index) =>
        index === actionIndex ? result : previous,
      );
      useCueRuns.setState({ [cue.id]: { controller, results } });
    },
  }).then(() => subscription.remove());
}
