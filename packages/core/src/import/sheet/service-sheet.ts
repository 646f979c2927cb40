import { parseFieldLine } from "./sheet-fields";

const RUNNING_ORDER_PATTERN = /order of (?:service|worship)|running order|set ?list|service sheet/i;
const SERVICE_ITEM_PATTERN =
  /^\W*(?:\d+\W+)?(?:song \d|(?:opening|closing) (?:song|hymn|prayer)|sermon|announcements|notices|benediction)\b/i;
/** A date such as "17 Nov 2024", "Nov 17, 2024" or "2024-11-17", or "171124" beside a word for the service. */
const SERVICE_TITLE_PATTERN =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? (?:\d\d?\w{0,2},? )?20\d\d\b|\b\d{1,4}([/.-])\d\d?\1\d{2,4}\b|^\d{6}$|^(?=.*\b\d{6}\b).*(?:worship|service|praise|song)|^(?:worship script|set ?list)\b/i;
const MAX_TITLE_LENGTH = 70;
const MAX_SERVICE_HEADING_LINE_COUNT = 3;

export function isServiceTitle(text: string): boolean {
  return (
    text.length <= MAX_TITLE_LENGTH &&
    SERVICE_TITLE_PATTERN.test(text.trim()) &&
    !parseFieldLine(text)
  );
}

export function isRunningOrder(lines: readonly string[]): boolean {
  return (
    (lines.length <= MAX_SERVICE_HEADING_LINE_COUNT && isServiceTitle(lines[0] ?? "")) ||
    lines.some((line) => RUNNING_ORDER_PATTERN.test(line)) ||
    lines.filter((line) => SERVICE_ITEM_PATTERN.test(line)).length > 1
  );
}
