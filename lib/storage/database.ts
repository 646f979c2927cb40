export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's SQLiteDatabase that the app uses, plus the pre-migration snapshot. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  /** Copies the whole database to the snapshot file, replacing the previous snapshot. */
  saveSnapshot(): Promise<void>;
}

export interface SqlReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
}

type ChangeListener = (changedTables: readonly string[]) => void;

export interface Database extends SqlReader, Pick<SqlConnection, "saveSnapshot"> {
  /**
   * Runs `work` in one transaction, then tells subscribers that `changedTables` changed. Inside
   * `work`, use only its `transaction`: a call on the Database would wait for `work` and deadlock.
   */
  write<Result>(
    changedTables: readonly string[],
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
}

/** Runs `work` between BEGIN and COMMIT, and rolls back when either fails. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; the resulting ROLLBACK error must not hide `error`.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Serialises all access to `connection`, so transactions never overlap and reads see only commits. */
export function createDatabase(connection: SqlConnection): Database {
  const listeners = new Set<ChangeListener>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const transaction: Transaction = {
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    run: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
  };

  return {
    query: (sql, parameters) => enqueueTask(() => transaction.query(sql, parameters)),
    saveSnapshot: () => enqueueTask(() => connection.saveSnapshot()),
    write: async (changedTables, work) => {
      const result = await enqueueTask(() => runInTransaction(connection, () => work(transaction)));
      listeners.forEach((listener) => listener(changedTables));
      return result;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
