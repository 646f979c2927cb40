import { waitForDelay } from "../delay";
import { getStageErrorCode, StageError, type StageErrorCode } from "../stage-error";
import type { CueAction } from "./cue";

export type ActionResult =
  | { readonly status: "pending" | "running" | "done" }
  | { readonly status: "failed"; readonly errorCode: StageErrorCode };

export type DeviceAction = Exclude<CueAction, { type: "wait" }>;

interface RunCueOptions {
  readonly signal: AbortSignal;
  readonly executeAction: (action: DeviceAction) => Promise<void>;
  readonly onResult: (actionIndex: number, result: ActionResult) => void;
}

function isAudienceAction({ type }: CueAction): boolean {
  return type === "slide" || type === "black" || type === "video";
}

/** Returns whether `later` may start only when `earlier` has ended. */
function mustRunInOrder(earlier: CueAction, later: CueAction): boolean {
  if (earlier.type === "wait" || later.type === "wait") return true;
  if ("strip" in earlier && "strip" in later)
    return earlier.strip === later.strip || earlier.mixerId !== later.mixerId;
  if ("mixerId" in earlier) return "mixerId" in later;
  if (earlier.type === "keyboard") return later.type === "keyboard";
  return isAudienceAction(earlier) && isAudienceAction(later);
}

/**
 * Runs `actions` and never rejects. Independent actions start together, so a camera that is off
 * delays no slide, and two fades cross.
 */
export async function runCue(
  actions: readonly CueAction[],
  { signal, executeAction, onResult }: RunCueOptions,
): Promise<void> {
  async function runAction(action: CueAction, index: number): Promise<void> {
    try {
      if (signal.aborted) throw new StageError("cancelled");
      onResult(index, { status: "running" });
      await (action.type === "wait"
        ? waitForDelay(action.durationSec * 1000, signal)
        : executeAction(action));
      onResult(index, { status: "done" });
    } catch (error) {
      onResult(index, { status: "failed", errorCode: getStageErrorCode(error) });
    }
  }

  const completions: Promise<void>[] = [];
  actions.forEach((action, index) => {
    const prerequisites = completions.filter((_, earlierIndex) =>
      mustRunInOrder(actions[earlierIndex]!, action),
    );
    completions.push(Promise.all(prerequisites).then(() => runAction(action, index)));
  });
  await Promise.all(completions);
}
