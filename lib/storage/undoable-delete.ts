import { insertMissingRows } from "./bulk-rows";
import type { Database, SqlValue, Transaction } from "./database";

type StoredRow = Record<string, SqlValue>;

interface ForeignKey {
  readonly childTable: string;
  readonly childColumn: string;
  readonly parentTable: string;
  readonly parentColumn: string;
}

interface DeletedRows {
  readonly table: string;
  readonly rows: readonly StoredRow[];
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
): Promise<DeletedRows[]> {
  const rows = await transaction.query<StoredRow>(
    `SELECT * FROM "${table}" WHERE "${column}" IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
  if (rows.length === 0) return [];
  const collected: DeletedRows[] = [{ table, rows }];
  for (const key of foreignKeys.filter(({ parentTable }) => parentTable === table)) {
    const parentValues = rows.map((row) => row[key.parentColumn] ?? null);
    const childRows = await collectRows(
      transaction,
      foreignKeys,
      key.childTable,
      key.childColumn,
      parentValues,
    );
    collected.push(...childRows);
  }
  return collected;
}

/** Returns those of `rows` whose foreign key is null or refers to an existing row. */
async function excludeOrphanedRows(
  transaction: Transaction,
  { childColumn, parentTable, parentColumn }: ForeignKey,
  rows: readonly StoredRow[],
): Promise<StoredRow[]> {
  const parents = await transaction.query<StoredRow>(
    `SELECT "${parentColumn}" FROM "${parentTable}"
     WHERE "${parentColumn}" IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map((row) => row[childColumn]))],
  );
  const parentValues = new Set(parents.map((parent) => parent[parentColumn]));
  return rows.filter((row) => row[childColumn] === null || parentValues.has(row[childColumn]));
}

async function restoreRows(
  transaction: Transaction,
  foreignKeys: readonly ForeignKey[],
  deletedRows: readonly DeletedRows[],
): Promise<void> {
  for (const { table, rows } of deletedRows) {
    // A row whose other parent was deleted in the meantime is skipped, so the rest still returns.
    let restorableRows = rows;
    for (const key of foreignKeys.filter(({ childTable }) => childTable === table))
      restorableRows = await excludeOrphanedRows(transaction, key, restorableRows);
    const columns = Object.keys(rows[0]!);
    await insertMissingRows(transaction, { name: table, columns }, restorableRows);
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

/**
 * Deletes rows of `table` by `id`. Returns a function that restores them and their dependents.
 * Rows are restored as JSON, so none of their columns may be a BLOB.
 */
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
