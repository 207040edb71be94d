import pg from 'pg';
import { CommandError } from '../command.ts';

/** A pool, or the client of a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

export interface PoolOptions {
  maxConnections?: number;
  /** 0 disables the timeout. */
  statementTimeoutMs?: number;
}

/** Also limits the wait for a free connection of the pool. */
const connectionTimeoutMs = 3000;
const idleTransactionTimeoutMs = 60_000;
const missingDatabaseState = '3D000';

export function createPool(
  databaseUrl: string,
  { maxConnections = 10, statementTimeoutMs = 5000 }: PoolOptions = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'pilas',
    max: maxConnections,
    keepAlive: true,
    connectionTimeoutMillis: connectionTimeoutMs,
    statement_timeout: statementTimeoutMs,
    // The client-side timeout covers a network that drops packets, where the server's error never arrives.
    query_timeout: statementTimeoutMs && statementTimeoutMs + 1000,
    idle_in_transaction_session_timeout: idleTransactionTimeoutMs,
  });
  // An `error` event without a listener would end the process. The pool discards the broken connection,
  // and any query on it rejects, which is where the failure is reported.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

function suggestFix(connectionError: unknown): string {
  if (!(connectionError instanceof pg.DatabaseError)) return 'Start the server';
  return connectionError.code === missingDatabaseState
    ? 'Create the database'
    : 'Check the server and the role';
}

/** Creates a pool and verifies that the database answers. Throws a `CommandError` otherwise. */
export async function connectDatabase(databaseUrl: string, options?: PoolOptions): Promise<pg.Pool> {
  const pool = createPool(databaseUrl, options);
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    // A host name with several addresses fails with an AggregateError, whose message is empty.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new CommandError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${reason}). ` +
        `${suggestFix(cause)}, or set DATABASE_URL in the environment or in .env.`,
      { cause },
    );
  }
}
