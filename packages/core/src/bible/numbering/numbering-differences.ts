import { decodeReference, getVerseIdRange, type Reference } from "../reference";

// How the Hebrew, Septuagint, Vulgate and Russian numberings differ from the standard one, which is
// the KJV's. Every reference here is in the standard numbering.

/** A standard verse that a translation may print as `printedCount` verses instead of one. */
export interface VerseDivision {
  readonly verseId: number;
  /** 0 when the verse is part of the one before it, or is omitted. */
  readonly printedCount: number;
  /**
   * Limits the division to translations that number psalm titles. In any other, a chapter that is
   * one verse short has more likely joined its last two verses.
   */
  readonly requiresNumberedTitles?: boolean;
}

function decodeList(codes: string): Reference[] {
  return codes.split(",").map((code) => decodeReference(code.trim())!);
}

function createDivisions(printedCount: number, codes: string): VerseDivision[] {
  return decodeList(codes).map((reference) => ({
    verseId: getVerseIdRange(reference)[0],
    printedCount,
  }));
}

/** Runs of chapters that translations divide at different verses. Hebrew Joel has four chapters. */
export const CHAPTER_SPANS = decodeList(`
  GEN 31-32, GEN 42-43, EXO 7-8, EXO 21-22, LEV 5-6, NUM 12-13, NUM 16-17, NUM 25-26, NUM 29-30,
  DEU 12-13, DEU 22-23, DEU 28-29, JOS 5-6, 1SA 20-21, 1SA 23-24, 2SA 18-19, 1KI 4-5, 2KI 11-12,
  1CH 5-6, 1CH 21-22, 2CH 1-2, 2CH 13-14, NEH 3-4, NEH 9-10, JOB 36-37, JOB 38-41, PSA 9-10,
  PSA 114-115, ECC 4-5, ECC 6-7, SNG 5-7, ISA 8-9, ISA 63-64, JER 8-9, EZK 20-21, DAN 3-4, DAN 5-6,
  HOS 1-2, HOS 11-12, HOS 13-14, JOL 2-4, JON 1-2, MIC 4-5, NAM 1-2, HAG 1-2, ZEC 1-2, MAL 3-4,
  MRK 8-9`);

export const VERSE_DIVISIONS: readonly VerseDivision[] = [
  ...createDivisions(
    2,
    `NUM 20:28, NUM 26:1, JOS 4:23, JOS 5:14, 1SA 20:42, 1KI 22:43, 1CH 12:4, JOB 16:4, PSA 2:12,
    PSA 4:8, HOS 2:23, AMO 6:10, JHN 1:38, JHN 6:51`,
  ),
  ...createDivisions(
    0,
    `GEN 49:32, GEN 50:23, LEV 14:56, NEH 7:68, NEH 12:34, PSA 13:6, PSA 44:22, PSA 56:11, SNG 1:1,
    ISA 3:20, ISA 64:1, JER 37:5, MIC 5:12, MAT 17:15, ACT 7:56, ACT 14:7`,
  ).map((division) => ({ ...division, requiresNumberedTitles: true })),
  ...createDivisions(0, "2CO 13:13"),
  // The Greek additions are printed as Daniel 3:24-90.
  ...createDivisions(68, "DAN 3:23"),
];

export function canJoinPreviousVerse(verseId: number): boolean {
  return VERSE_DIVISIONS.some(
    (division) => division.verseId === verseId && division.printedCount === 0,
  );
}

// oxfmt-ignore
const PSALMS_WITH_ONE_TITLE_VERSE = [
  3, 4, 5, 6, 7, 8, 9, 11, 12, 13, 18, 19, 20, 21, 22, 30, 31, 34, 36, 38, 39, 40, 41, 42, 44, 45,
  46, 47, 48, 49, 53, 55, 56, 57, 58, 59, 61, 62, 63, 64, 65, 67, 68, 69, 70, 75, 76, 77, 80, 81,
  83, 84, 85, 88, 89, 92, 102, 108, 140, 142,
];
const PSALMS_WITH_TWO_TITLE_VERSES = [51, 52, 54, 60];

/** Returns how many verses the title of `psalm` takes in a translation that numbers titles. */
export function getTitleVerseCount(psalm: number): number {
  if (PSALMS_WITH_TWO_TITLE_VERSES.includes(psalm)) return 2;
  return PSALMS_WITH_ONE_TITLE_VERSE.includes(psalm) ? 1 : 0;
}
