import { CommandError } from '@pilas/server/command';
import { migrateDatabase } from '@pilas/server/database/migrations';
import { connectDatabase } from '@pilas/server/database/pool';
import pg from 'pg';
import { replaceDatabaseName } from './database-url.ts';
import { seedSampleCatalog } from './sample-catalog/index.ts';

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const adminPool = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'), {
    statementTimeoutMs: 0,
  });
  try {
    const { rowCount } = await adminPool.query('SELECT 1 FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) await adminPool.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  } catch (cause) {
    if (!(cause instanceof pg.DatabaseError)) throw cause;
    throw new CommandError(
      `Cannot create the database "${databaseName}" (${cause.message}). ` +
        'Set DATABASE_URL to a database name and a role with CREATEDB.',
      { cause },
    );
  } finally {
    await adminPool.end();
  }
}

/** Creates the database if it is missing, migrates it, and seeds it if it has no products. */
export async function prepareDatabase(databaseUrl: string): Promise<pg.Pool> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const pool = await connectDatabase(databaseUrl);
  const { rowCount } = await pool.query('SELECT 1 FROM products LIMIT 1');
  if (rowCount === 0) await seedSampleCatalog(pool);
  return pool;
}
