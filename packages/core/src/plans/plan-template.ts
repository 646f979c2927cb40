import type { ContentReader } from "../content/content-reader";
import type { LocalizedText } from "../text/ui-language";
import type { PlanDays } from "./reading-plan";

interface PlanDescription {
  readonly id: string;
  readonly title: LocalizedText;
  readonly description: LocalizedText;
}

/** A plan as it is written in `content/plans`. */
export interface PlanDefinition extends PlanDescription {
  /** Written like `"GEN 1-50"`. */
  readonly passages: readonly string[];
  /** Divides `passages` into this many even days. Without it, each passage is one day. */
  readonly dayCount?: number;
}

/** A plan that the user can start. */
export interface PlanTemplate extends PlanDescription {
  readonly days: PlanDays;
  readonly minutesPerDay: number;
}

export const PLAN_TEMPLATES_PATH = "plans/templates.data";

export function loadPlanTemplates(content: ContentReader): Promise<PlanTemplate[]> {
  return content.readJson(PLAN_TEMPLATES_PATH);
}
