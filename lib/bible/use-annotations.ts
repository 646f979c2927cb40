import type { UseQueryResult } from "@tanstack/react-query";
import type { Annotation } from "@worship/core/bible/annotations";
import type { BookCode } from "@worship/core/bible/books";
import { useDatabaseQuery } from "../storage/use-database";
import { listAnnotations } from "./annotation-repository";

/** The annotations of `book`, or of every book, newest first. */
export function useAnnotations(book?: BookCode): UseQueryResult<Annotation[]> {
  return useDatabaseQuery({
    queryKey: ["annotations", book],
    tables: ["annotations"],
    load: (database) => listAnnotations(database, book),
  });
}
