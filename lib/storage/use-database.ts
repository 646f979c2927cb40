import {
  QueryClient,
  type QueryFilters,
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext, use } from "react";
import type { Database } from "./database";

/** Local reads never go stale by age and must not pause while the device is offline. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: Infinity, retry: false, networkMode: "always" },
    mutations: { networkMode: "always" },
  },
});

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error("useDatabase was called outside DatabaseContext");
  return database;
}

/** Marks every query that reads one of `changedTables` as stale, and refetches the mounted ones. */
export async function invalidateTables(changedTables: readonly string[]): Promise<void> {
  const filters: QueryFilters = {
    predicate: ({ meta }) =>
      Array.isArray(meta?.tables) && meta.tables.some((table) => changedTables.includes(table)),
  };
  // Invalidation alone would reuse a first load that started before the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export interface DatabaseQueryOptions<Data> extends Omit<
  UseQueryOptions<Data>,
  "queryFn" | "meta"
> {
  readonly queryKey: QueryKey;
  /** The tables that `load` reads. */
  readonly tables: readonly string[];
  readonly load: (database: Database, signal: AbortSignal) => Promise<Data>;
}

function bindDatabase<Data>(
  database: Database,
  { tables, load, ...options }: DatabaseQueryOptions<Data>,
): UseQueryOptions<Data> {
  return { ...options, meta: { tables }, queryFn: ({ signal }) => load(database, signal) };
}

/** Reads from the database, and reads again after any write to one of `tables`. */
export function useDatabaseQuery<Data>(options: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery(bindDatabase(useDatabase(), options));
}

/** Fills the cache for a later useDatabaseQuery, which reads again if this read fails. */
export function prefetchDatabaseQuery<Data>(
  database: Database,
  options: DatabaseQueryOptions<Data>,
): void {
  void queryClient.prefetchQuery(bindDatabase(database, options));
}
