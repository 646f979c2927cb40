import type { I18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { formatReferenceCode } from "@worship/core/bible/reference";
import type { PlanTemplate } from "@worship/core/plans/plan-template";

export function formatReadings(readings: readonly string[], language: string): string {
  return readings.map((code) => formatReferenceCode(code, language)).join("; ");
}

export function describePlanLength(i18n: I18n, { days, minutesPerDay }: PlanTemplate): string {
  const dayCount = days.length;
  return i18n._(msg`${dayCount} days · about ${minutesPerDay} min a day`);
}
