import * as v from "valibot";
import { mapInTimeSlices } from "../async/time-slicer";
import type { BackupContent, BackupRow } from "./backup-content";
import { ROW_SCHEMAS, storedSettingsSchema } from "./row-schemas";

export interface ValidatedBackup extends BackupContent {
  /** The number of rows and settings stores that were left out. */
  readonly invalidRecordCount: number;
}

/** The table that each foreign key column refers to. */
const FOREIGN_KEYS = Object.entries({
  songId: "songs",
  setlistId: "setlists",
  setItemId: "setItems",
  chatId: "chats",
  cameraId: "cameras",
  presetId: "keyboardPresets",
});

/** Returns `row` with the schema's fallbacks applied, or null when a column without one is invalid. */
function parseRow(schema: v.GenericSchema, row: BackupRow): BackupRow | null {
  const result = v.safeParse(schema, row);
  return result.success ? { ...row, ...(result.output as BackupRow) } : null;
}

/**
 * Leaves out each record that fails its schema, and each row that depends on one. Refusing the
 * whole backup would let one bad row cost the user their library.
 */
export async function removeInvalidRecords(content: BackupContent): Promise<ValidatedBackup> {
  const settingsEntries = Object.entries(content.settings);
  const validSettings = settingsEntries.filter(([, json]) => v.is(storedSettingsSchema, json));
  let invalidRecordCount = settingsEntries.length - validSettings.length;

  const tables: BackupContent["tables"] = {};
  const idsByTable = new Map<string, Set<unknown>>();
  const hasParents = (row: BackupRow): boolean =>
    FOREIGN_KEYS.every(
      ([column, table]) => !row[column] || idsByTable.get(table)?.has(row[column]),
    );
  for (const [table, schema] of Object.entries(ROW_SCHEMAS)) {
    const rows = content.tables[table] ?? [];
    const parsedRows = await mapInTimeSlices(rows, (row) => parseRow(schema, row));
    const validRows = parsedRows.filter((row) => row !== null).filter(hasParents);
    tables[table] = validRows;
    idsByTable.set(table, new Set(validRows.map(({ id }) => id)));
    invalidRecordCount += rows.length - validRows.length;
  }
  return { ...content, settings: Object.fromEntries(validSettings), tables, invalidRecordCount };
}
