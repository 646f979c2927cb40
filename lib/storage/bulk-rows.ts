import type { SqlReader, SqlValue, Transaction } from "./database";

const ROWS_PER_STATEMENT = 500;

export interface TableDefinition<Row> {
  readonly name: string;
  readonly primaryKey: readonly (keyof Row & string)[];
  readonly columns: readonly (keyof Row & string)[];
}

/** Rows cross the native bridge as JSON, many per statement. */
async function insertRows<Row>(
  transaction: Transaction,
  table: Omit<TableDefinition<Row>, "primaryKey">,
  rows: readonly Row[],
  conflictClause: string,
): Promise<void> {
  // Without MATERIALIZED, SQLite would print and parse the JSON of a row again for each column.
  const sql = `
    WITH jsonRows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO ${table.name} (${table.columns.map((column) => `"${column}"`).join()})
    SELECT ${table.columns.map((column) => `value ->> '${column}'`).join()} FROM jsonRows WHERE true
    ${conflictClause}`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await transaction.run(sql, [JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT))]);
  }
}

/**
 * Inserts `rows`, updating those whose primary key exists. Arrays and objects are stored as JSON
 * text, and booleans as 0 or 1.
 */
export function upsertRows<Row>(
  transaction: Transaction,
  table: TableDefinition<Row>,
  rows: readonly Row[],
): Promise<void> {
  const keyColumns = table.primaryKey.map((column) => `"${column}"`).join();
  const assignments = table.columns.map((column) => `"${column}" = excluded."${column}"`).join();
  return insertRows(
    transaction,
    table,
    rows,
    `ON CONFLICT (${keyColumns}) DO UPDATE SET ${assignments}`,
  );
}

/** Inserts those of `rows` that conflict with no existing row. */
export function insertMissingRows<Row>(
  transaction: Transaction,
  table: Omit<TableDefinition<Row>, "primaryKey">,
  rows: readonly Row[],
): Promise<void> {
  return insertRows(transaction, table, rows, "ON CONFLICT DO NOTHING");
}

/**
 * Runs `sql`, which must select one JSON column named `item`, and returns the parsed items in
 * order. The result crosses the native bridge as one string instead of one object per row.
 */
export async function queryJsonItems<Item>(
  reader: SqlReader,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Item[]> {
  const [row] = await reader.query<{ items: string | null }>(
    `SELECT group_concat(item) AS items FROM (${sql})`,
    parameters,
  );
  return JSON.parse(`[${row?.items ?? ""}]`) as Item[];
}
