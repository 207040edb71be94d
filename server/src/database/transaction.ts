import type pg from 'pg';
import { isDatabaseUnavailable } from './errors.ts';

/** Runs `work` in a transaction, which is committed if it resolves and rolled back if it rejects. */
export async function withTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isReusable = true;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // Closing a connection also rolls back, without a wait for a server that may not answer.
    isReusable = !isDatabaseUnavailable(error) && (await attemptRollback(client));
    throw error;
  } finally {
    client.release(!isReusable);
  }
}

async function attemptRollback(client: pg.PoolClient): Promise<boolean> {
  try {
    await client.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}
