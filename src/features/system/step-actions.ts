import type { StepActionName } from "@worship/core/system/action-url";
import { goToNextItem, goToPreviousItem } from "@/src/features/performance";

export function runStepAction(name: StepActionName): void {
  if (name === "next-item") goToNextItem();
  else goToPreviousItem();
}
