import type { SqlReader } from "./database";

export async function listTableNames(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  return rows.map(({ name }) => name);
}

/** Returns an empty list when `table` does not exist. */
export async function listColumnNames(reader: SqlReader, table: string): Promise<string[]> {
  const rows = await reader.query<{ name: string }>("SELECT name FROM pragma_table_info(?)", [
    table,
  ]);
  return rows.map(({ name }) => name);
}
