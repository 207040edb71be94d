import type { SqlConnection } from '@pilas/app/src/storage/database';

declare global {
  interface Window {
    /**
     * Resolves with the app's SQLite connection once no operation is pending. Tests wait for it before
     * a restart, and before they write rows of their own.
     */
    waitForIdleDatabase(): Promise<SqlConnection>;
  }
}

const pollIntervalMs = 10;

/** Wraps `openDatabase` to count the pending operations, and defines `window.waitForIdleDatabase`. */
export function monitorDatabase(openDatabase: () => Promise<SqlConnection>): () => Promise<SqlConnection> {
  const openedConnection = openDatabase();
  let pendingCount = 0;

  function countOperation<Result>(operation: Promise<Result>): Promise<Result> {
    pendingCount++;
    return operation.finally(() => pendingCount--);
  }

  window.waitForIdleDatabase = async () => {
    const connection = await openedConnection;
    // The app chains a transaction's statements in microtasks, so a timer never fires between two of them.
    do await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
    while (pendingCount > 0);
    return connection;
  };

  return async () => {
    const connection = await openedConnection;
    return {
      execAsync: (sql) => countOperation(connection.execAsync(sql)),
      runAsync: (sql, parameters) => countOperation(connection.runAsync(sql, parameters)),
      getAllAsync: (sql, parameters) => countOperation(connection.getAllAsync(sql, parameters)),
    };
  };
}
