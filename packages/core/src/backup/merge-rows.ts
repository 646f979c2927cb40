import { hashText } from "../crypto/sha256";
import type { BackupRow } from "./backup-content";

/** Returns the row to save when a backup and the device both have a row with one id. */
export type RowMerger = (backupRow: BackupRow, localRow: BackupRow) => Promise<BackupRow | null>;

/** Keeps a note whose text differs as a second note, with an id derived from that text. */
export const mergeAnnotationRows: RowMerger = async (backupRow, localRow) => {
  if (!backupRow.text || backupRow.text === localRow.text) return null;
  const textHash = await hashText(String(backupRow.text));
  return { ...backupRow, id: `${backupRow.id}-${textHash.slice(0, 12)}` };
};

/** A day counts as read when either side has read it. */
export const mergeReadingPlanRows: RowMerger = async (backupRow, localRow) => {
  const days = [backupRow, localRow].flatMap(({ completedDays }): number[] =>
    JSON.parse(String(completedDays)),
  );
  return {
    ...localRow,
    completedDays: JSON.stringify([...new Set(days)].sort((left, right) => left - right)),
  };
};
