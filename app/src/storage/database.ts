export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface SqlExecutor {
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface LocalDatabase extends SqlExecutor {
  /** `task` must use only the executor that it receives; the database's own methods wait for it to end. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** A failed SQLite operation. Queries and mutations pass it to the recovery screen. */
export class StorageError extends Error {}

function throwStorageError(cause: unknown): never {
  throw new StorageError('A SQLite operation failed.', { cause });
}

function createExecutor(connection: SqlConnection): SqlExecutor {
  return {
    runScript: (sql) => connection.execAsync(sql).catch(throwStorageError),
    runStatement: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters).catch(throwStorageError);
    },
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      connection.getAllAsync<Row>(sql, parameters).catch(throwStorageError),
  };
}

/** Runs operations one at a time: on a single connection, a concurrent statement would join an open transaction. */
export async function openLocalDatabase(
  openConnection: () => Promise<SqlConnection>,
): Promise<LocalDatabase> {
  const executor = createExecutor(await openConnection().catch(throwStorageError));
  // secure_delete overwrites deleted rows, so cleared history cannot be read from the file.
  await executor.runScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');

  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await executor.runScript('BEGIN IMMEDIATE');
    try {
      const result = await task(executor);
      await executor.runScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk, and then rejects ROLLBACK.
      await Promise.allSettled([executor.runScript('ROLLBACK')]);
      throw error;
    }
  }

  return {
    runScript: (sql) => enqueueOperation(() => executor.runScript(sql)),
    runStatement: (sql, parameters) => enqueueOperation(() => executor.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => enqueueOperation(() => executor.selectRows(sql, parameters)),
    runTransaction: (task) => enqueueOperation(() => runTransaction(task)),
  };
}
