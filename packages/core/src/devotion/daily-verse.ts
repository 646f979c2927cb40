import type { ContentReader } from "../content/content-reader";
import { padTwoDigits } from "../text/duration";
import type { LocalizedText } from "../text/ui-language";

export interface DailyVerse {
  /** Written like `"JHN 3:16"`. */
  readonly reference: string;
  readonly reflection: LocalizedText;
}

/** `month` runs from 1 to 12. The file holds one DailyVerse per day of that month. */
export function getDailyVersesPath(month: number): string {
  return `devotion/daily-verses/${padTwoDigits(month)}.data`;
}

/** Returns the verse for the local month and day of `date`. It is the same in every year. */
export async function getDailyVerse(content: ContentReader, date: Date): Promise<DailyVerse> {
  const verses = await content.readJson<DailyVerse[]>(getDailyVersesPath(date.getMonth() + 1));
  return verses[date.getDate() - 1]!;
}
