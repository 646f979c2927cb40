import { ROW_SCHEMAS } from "@worship/core/backup/row-schemas";

/** The tables that hold what the user made, parents before children. */
export const BACKUP_TABLES: readonly string[] = Object.keys(ROW_SCHEMAS);

/** Unsaved imports of files that the user still has, and Bibles that can be downloaded again. */
export const EXCLUDED_TABLES: readonly string[] = [
  "importFiles",
  "importFileChunks",
  "importJobs",
  "importDrafts",
  "downloadedBibles",
  "downloadedChapters",
];
