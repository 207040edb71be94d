import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CommandError } from '../command.ts';
import { synchronizeReferenceData } from '../reference-data/synchronize.ts';
import { connectDatabase, type Queryable } from './pool.ts';
import { withTransaction } from './transaction.ts';

const migrationDirectory = fileURLToPath(new URL('../../migrations', import.meta.url));
const migrationsTable = 'schema_migrations';

/**
 * Applies the pending migrations and synchronizes the reference data. Concurrent calls wait for each other.
 * Returns the names of the migrations that this call applied.
 */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const pool = await connectDatabase(databaseUrl, { maxConnections: 1, statementTimeoutMs: 0 });
  try {
    const appliedMigrations = await runner({
      databaseUrl,
      dir: migrationDirectory,
      migrationsTable,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      // Each feature numbers its migrations in a range of its own.
      checkOrder: false,
      log: () => undefined,
    });
    await withTransaction(pool, synchronizeReferenceData);
    return appliedMigrations.map(({ name }) => name);
  } finally {
    await pool.end();
  }
}

/** Throws a `CommandError` if a migration is pending. */
export async function assertMigrated(database: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(migrationDirectory);
  const pendingName = fileNames.find((name) => !appliedNames.includes(path.parse(name).name));
  if (pendingName) {
    throw new CommandError(`The database at DATABASE_URL lacks ${pendingName}. Run npm run db:migrate.`);
  }
}

async function listAppliedMigrations(database: Queryable): Promise<string[]> {
  const table = await database.query('SELECT 1 WHERE to_regclass($1) IS NOT NULL', [migrationsTable]);
  if (table.rowCount === 0) return [];
  const { rows } = await database.query<{ name: string }>(`SELECT name FROM ${migrationsTable}`);
  return rows.map(({ name }) => name);
}
