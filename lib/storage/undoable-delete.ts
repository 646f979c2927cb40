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
  value: SqlValue,
): Promise<DeletedRow[]> {
  const collected: DeletedRow[] = [];
  for (const row of await transaction.query<StoredRow>(
    `SELECT * FROM "${table}" WHERE "${column}" = ?`,
    [value],
  )) {
    collected.push({ table, row });
    for (const key of foreignKeys.filter(({ parentTable }) => parentTable === table)) {
      collected.push(
        ...(await collectRows(
          transaction,
          foreignKeys,
          key.childTable,
          key.childColumn,
          row[key.parentColumn] ?? null,
        )),
      );
    }
  }
  return collected;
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
    const rows: DeletedRow[] = [];
    for (const rowId of [id].flat()) {
      rows.push(...(await collectRows(transaction, foreignKeys, table, "id", rowId)));
      await transaction.run(`DELETE FROM "${table}" WHERE id = ?`, [rowId]);
    }
    return rows;
  });
  return () =>
    database.write(tables, (transaction) => restoreRows(transaction, foreignKeys, deletedRows));
}
