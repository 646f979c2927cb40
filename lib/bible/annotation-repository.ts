import type { Annotation, AnnotationFields } from "@worship/core/bible/annotations";
import type { BookCode } from "@worship/core/bible/books";
import { randomUUID } from "expo-crypto";
import { queryJsonItems, type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Database, SqlReader } from "../storage/database";

const ANNOTATIONS_TABLE: TableDefinition<Annotation> = {
  name: "annotations",
  primaryKey: ["id"],
  columns: ["id", "translationId", "ref", "kind", "color", "text", "createdAt"],
};

export function createAnnotation(
  fields: Pick<AnnotationFields, "translationId" | "ref" | "kind"> & Partial<AnnotationFields>,
): Annotation {
  return {
    color: null,
    text: null,
    ...fields,
    id: randomUUID(),
    createdAt: new Date().toISOString(),
  };
}

/** Lists the annotations of `book`, or of every book, newest first. */
export function listAnnotations(reader: SqlReader, book?: BookCode): Promise<Annotation[]> {
  const pairs = ANNOTATIONS_TABLE.columns.map((column) => `'${column}', "${column}"`).join();
  return queryJsonItems(
    reader,
    `SELECT json_object(${pairs}) AS item FROM annotations WHERE ref GLOB ? ORDER BY createdAt DESC, rowid`,
    [book ? `${book} *` : "*"],
  );
}

/** Deletes `removed` and saves `saved` in one transaction. Swapping the two undoes the change. */
export function replaceAnnotations(
  database: Database,
  removed: readonly Annotation[],
  saved: readonly Annotation[],
): Promise<void> {
  return database.write(["annotations"], async (transaction) => {
    await transaction.run("DELETE FROM annotations WHERE id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(removed.map(({ id }) => id)),
    ]);
    await upsertRows(transaction, ANNOTATIONS_TABLE, saved);
  });
}
