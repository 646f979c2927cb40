import type { ImportDatabase, ImportReaders } from "@worship/core/import/import-readers";
import initSqlJs from "sql.js";

async function openDatabase(bytes: Uint8Array): Promise<ImportDatabase> {
  const database = new (await initSqlJs()).Database(bytes);
  return {
    queryRows: async (sql) => {
      const { columns = [], values = [] } = database.exec(sql)[0] ?? {};
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    close: async () => database.close(),
  };
}

/** The import's readers under Node. PDF and recognition code loads only for a file that needs it. */
export const nodeReaders: ImportReaders = {
  openDatabase,
  readPdf: async (bytes, signal) => (await import("./page-readers")).readPdf(bytes, signal),
  recognizeImage: async (bytes, signal) =>
    (await import("./page-readers")).recognizeImage(bytes, signal),
};
