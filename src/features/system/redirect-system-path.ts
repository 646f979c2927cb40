import { formatActionUrl, STEP_ACTION_NAMES } from "@worship/core/system/action-url";
import { acceptIncomingUrl } from "@/lib/system/incoming-files";
import { useRunningPerformance } from "@/src/features/performance";
import { runStepAction } from "./step-actions";

/** Handles the URLs that need no route of their own. Returning null keeps the current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (acceptIncomingUrl(path)) return initial ? "/" : null;
  const stepName = STEP_ACTION_NAMES.find((name) => path === formatActionUrl({ name }));
  if (initial || !stepName || !useRunningPerformance.getState()?.current) return path;
  runStepAction(stepName);
  return null;
}
