import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { formatIsoDate } from "../sets/service-dates";

/** For each day, its readings, written like `"GEN 1-3"`. */
export type PlanDays = readonly (readonly string[])[];

/** Dates are local calendar dates, `yyyy-MM-dd`, so a time zone or clock change moves no reading. */
export interface ReadingPlan {
  readonly id: string;
  readonly title: string;
  readonly days: PlanDays;
  readonly startDate: string;
  /** Indexes into `days`, ascending. */
  readonly completedDays: readonly number[];
}

interface PlanProgress {
  /** Today's day, or the first unread day once the last date has passed. Null when all are read. */
  readonly currentDayIndex: number | null;
  /** The number of unread days before today. */
  readonly missedDayCount: number;
}

function getElapsedDayCount(plan: ReadingPlan, today: string): number {
  // Travelling west can put today before the start date.
  return Math.max(0, differenceInCalendarDays(parseISO(today), parseISO(plan.startDate)));
}

export function getPlanDayDate(plan: ReadingPlan, dayIndex: number): Date {
  return addDays(parseISO(plan.startDate), dayIndex);
}

export function getPlanProgress(plan: ReadingPlan, today: string): PlanProgress {
  const todayIndex = getElapsedDayCount(plan, today);
  const completedDays = new Set(plan.completedDays);
  const unreadDays = [...plan.days.keys()].filter((dayIndex) => !completedDays.has(dayIndex));
  if (unreadDays.length === 0) return { currentDayIndex: null, missedDayCount: 0 };
  return {
    currentDayIndex: todayIndex < plan.days.length ? todayIndex : unreadDays[0]!,
    missedDayCount: unreadDays.filter((dayIndex) => dayIndex < todayIndex).length,
  };
}

export function setDayCompleted(
  plan: ReadingPlan,
  dayIndex: number,
  isCompleted: boolean,
): ReadingPlan {
  const otherDays = plan.completedDays.filter((index) => index !== dayIndex);
  const completedDays = isCompleted ? [...otherDays, dayIndex] : otherDays;
  return { ...plan, completedDays: completedDays.sort((left, right) => left - right) };
}

/**
 * Reschedules the unread days, in order, to run from `today`. Completed days move before them, so
 * that no future date holds a reading that is already done.
 */
export function shiftPlan(plan: ReadingPlan, today: string): ReadingPlan {
  const completedDays = new Set(plan.completedDays);
  const readDays = plan.days.filter((_, dayIndex) => completedDays.has(dayIndex));
  const unreadDays = plan.days.filter((_, dayIndex) => !completedDays.has(dayIndex));
  return {
    ...plan,
    days: [...readDays, ...unreadDays],
    startDate: formatIsoDate(addDays(parseISO(today), -readDays.length)),
    completedDays: [...readDays.keys()],
  };
}
