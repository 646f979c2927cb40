import type { DatabaseRow, ImportReaders } from "@worship/core/import/import-readers";
import { deserializeDatabaseAsync } from "expo-sqlite";

/** PDF and recognition code loads on first use. */
export const deviceReaders: ImportReaders = {
  openDatabase: async (bytes) => {
    const database = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
    return {
      queryRows: (sql) => database.getAllAsync<DatabaseRow>(sql),
      close: () => database.closeAsync(),
    };
  },
  readPdf: async (bytes, signal) => {
    const { readPdf, recognitionEngine } = await import("./page-readers");
    return readPdf(recognitionEngine, bytes, signal);
  },
  recognizeImage: async (bytes, signal) => {
    const { readImage, recognitionEngine } = await import("./page-readers");
    return readImage(recognitionEngine, bytes, signal);
  },
};
