import type { ImportCorrection } from "@worship/core/import/corrections";
import { randomUUID } from "expo-crypto";
import type { SqlReader, Transaction } from "../storage/database";

export interface StoredCorrection extends ImportCorrection {
  readonly id: string;
}

/** Returns every correction, oldest first. */
export function listCorrections(reader: SqlReader): Promise<StoredCorrection[]> {
  return reader.query("SELECT * FROM importCorrections ORDER BY rowid");
}

/** Stores `corrections`. Each replaces an earlier one for the same text, and its own reverse. */
export async function saveCorrections(
  transaction: Transaction,
  corrections: readonly ImportCorrection[],
): Promise<void> {
  for (const { field, before, after } of corrections) {
    await transaction.run(
      `DELETE FROM importCorrections WHERE field = ? AND ("before" = ? OR ("before" = ? AND "after" = ?))`,
      [field, before, after, before],
    );
    await transaction.run(
      `INSERT INTO importCorrections (id, field, "before", "after") VALUES (?, ?, ?, ?)`,
      [randomUUID(), field, before, after],
    );
  }
}
