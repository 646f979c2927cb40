import type { Database, SqlValue, Transaction } from "./database";

type StoredRow = Record<string, SqlValue>;

interface ForeignKey {
  readonly childTable: string;
  readonly childColumn: string;
  readonly parentTable: string;
  readonly parentColumn: string;
}

interface DeletedRow {
  readonly table: string;
  readonly row: StoredRow;
}

const CASCADING_KEYS_SQL = `
  SELECT tables.name AS childTable, keys."from" AS childColumn,
         keys."table" AS parentTable, coalesce(keys."to", 'id') AS parentColumn
  FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS keys
  WHERE tables.type = 'table' AND keys.on_delete = 'CASCADE'`;

/** Returns the matching rows and every row that their deletion cascades to, parents first. */
async function collectRows(
  transaction: Transaction,
  foreignKeys: readonly ForeignKey[],
  table: string,
  column: string,
  values: readonly SqlValue[],
): Promise<DeletedRow[]> {
  if (values.length === 0) return [];
  const rows = await transaction.query<StoredRow>(
    `SELECT * FROM "${table}" WHERE "${column}" IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
  const rowGroups = [rows.map((row) => ({ table, row }))];
  for (const key of foreignKeys.filter(({ parentTable }) => parentTable === table)) {
    const parentValues = rows.map((row) => row[key.parentColumn] ?? null);
    rowGroups.push(
      await collectRows(transaction, foreignKeys, key.childTable, key.childColumn, parentValues),
    );
  }
  return rowGroups.flat();
}

async function restoreRows(
  transaction: Transaction,
  foreignKeys: readonly ForeignKey[],
  deletedRows: readonly DeletedRow[],
): Promise<void> {
  for (const { table, row } of deletedRows) {
    const columns = Object.keys(row);
    // A row whose other parent was deleted in the meantime is skipped, so the rest still returns.
    const parentKeys = foreignKeys.filter(
      (key) => key.childTable === table && row[key.childColumn] !== null,
    );
    const conditions = parentKeys.map(
      (key) => `EXISTS (SELECT 1 FROM "${key.parentTable}" WHERE "${key.parentColumn}" = ?)`,
    );
    await transaction.run(
      `INSERT OR IGNORE INTO "${table}" (${columns.map((column) => `"${column}"`).join()})
       SELECT ${columns.map(() => "?").join()} WHERE ${conditions.join(" AND ") || "true"}`,
      [...Object.values(row), ...parentKeys.map((key) => row[key.childColumn] ?? null)],
    );
  }
}

function listAffectedTables(foreignKeys: readonly ForeignKey[], table: string): string[] {
  const childKeys = foreignKeys.filter(
    (key) => key.parentTable === table && key.childTable !== table,
  );
  return [
    table,
    ...childKeys.flatMap(({ childTable }) => listAffectedTables(foreignKeys, childTable)),
  ];
}

/** Deletes rows of `table` by `id`. Returns a function that restores them and their dependents. */
export async function deleteWithUndo(
  database: Database,
  table: string,
  id: string | readonly string[],
): Promise<() => Promise<void>> {
  const foreignKeys = await database.query<ForeignKey>(CASCADING_KEYS_SQL);
  const tables = listAffectedTables(foreignKeys, table);
  const deletedRows = await database.write(tables, async (transaction) => {
    const ids = [id].flat();
    const rows = await collectRows(transaction, foreignKeys, table, "id", ids);
    await transaction.run(`DELETE FROM "${table}" WHERE id IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(ids),
    ]);
    return rows;
  });
  return () =>
    database.write(tables, (transaction) => restoreRows(transaction, foreignKeys, deletedRows));
}
