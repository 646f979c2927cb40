import type { SqlReader, SqlValue, Transaction } from "./database";

const ROWS_PER_STATEMENT = 500;

export interface TableDefinition<Row> {
  readonly name: string;
  readonly primaryKey: readonly (keyof Row & string)[];
  readonly columns: readonly (keyof Row & string)[];
}

/**
 * Inserts `rows`, updating those whose primary key exists. Rows cross the native bridge as JSON,
 * many per statement. Arrays and objects are stored as JSON text, and booleans as 0 or 1.
 */
export async function upsertRows<Row>(
  transaction: Transaction,
  table: TableDefinition<Row>,
  rows: readonly Row[],
): Promise<void> {
  const sql = `
    INSERT INTO ${table.name} (${table.columns.map((column) => `"${column}"`).join()})
    SELECT ${table.columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (${table.primaryKey.map((column) => `"${column}"`).join()})
    DO UPDATE SET ${table.columns.map((column) => `"${column}" = excluded."${column}"`).join()}`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await transaction.run(sql, [JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT))]);
  }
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
