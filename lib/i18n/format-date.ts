import type { I18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { padTwoDigits } from "@worship/core/text/duration";

// Names come from the catalogs because Chromium's Intl has no Nepali locale data.
const WEEKDAY_NAMES = msg`Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday`;
const MONTH_NAMES = msg`January,February,March,April,May,June,July,August,September,October,November,December`;
const SHORT_MONTH_NAMES = msg`Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec`;

export function formatWeekday(i18n: I18n, date: Date): string {
  return i18n._(WEEKDAY_NAMES).split(",")[date.getDay()] ?? "";
}

export function formatShortMonth(i18n: I18n, date: Date): string {
  return i18n._(SHORT_MONTH_NAMES).split(",")[date.getMonth()] ?? "";
}

/** Formats the local date as `9 January 2027`. */
export function formatDate(i18n: I18n, date: Date): string {
  return `${date.getDate()} ${i18n._(MONTH_NAMES).split(",")[date.getMonth()]} ${date.getFullYear()}`;
}

/** Formats the local date as `Saturday, 9 January 2027`. */
export function formatFullDate(i18n: I18n, date: Date): string {
  return `${formatWeekday(i18n, date)}, ${formatDate(i18n, date)}`;
}

/** Formats a length to the minute: `45 min` or `1 h 20 min`. */
export function formatMinutes(i18n: I18n, durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return i18n._(hours > 0 ? msg`${hours} h ${minutes} min` : msg`${minutes} min`);
}

/** Returns the 24-hour time of day `offsetSec` after `startTime`, which is `HH:mm`. */
export function formatClockTime(startTime: string, offsetSec: number = 0): string {
  const [hours = 0, minutes = 0] = startTime.split(":").map(Number);
  const totalMinutes = hours * 60 + minutes + Math.round(offsetSec / 60);
  return `${Math.floor(totalMinutes / 60) % 24}:${padTwoDigits(totalMinutes % 60)}`;
}
