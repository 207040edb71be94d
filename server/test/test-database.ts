import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getDatabaseUrl, replaceDatabaseName } from '../../dev/database-url.ts';
import { CommandError } from '../src/command.ts';
import { loadConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { connectDatabase, createPool } from '../src/database/pool.ts';

export interface TestDatabase {
  name: string;
  url: string;
  pool: pg.Pool;
  /** Closes `pool` and drops the database. */
  drop(): Promise<void>;
}

/** The variable in which global-setup.ts names the migrated database of a test run. */
export const templateVariable = 'PILAS_TEST_TEMPLATE';

const insufficientPrivilegeState = '42501';

/** Runs `sql` in the maintenance database of the PostgreSQL server. */
export async function runAdminStatement(sql: string): Promise<pg.QueryResult> {
  const { databaseUrl } = loadConfig({ DATABASE_URL: getDatabaseUrl() });
  const pool = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'), { statementTimeoutMs: 0 });
  try {
    return await pool.query(sql);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== insufficientPrivilegeState) throw error;
    throw new CommandError(`PostgreSQL: ${error.message}. Set DATABASE_URL to a role with CREATEDB.`);
  } finally {
    await pool.end();
  }
}

/** Creates a temporary copy of `templateName`; the default has no tables. */
export async function createEmptyDatabase(templateName = 'template0'): Promise<TestDatabase> {
  const name = `pilas_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)}`);
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  const pool = createPool(url, { maxConnections: 5, statementTimeoutMs: 30_000 });
  return {
    name,
    url,
    pool,
    async drop() {
      await pool.end();
      await runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/** Creates a migrated temporary database without products. It does not depend on Vitest. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const templateName = process.env[templateVariable];
  const database = await createEmptyDatabase(templateName);
  if (templateName) return database;
  try {
    await migrateDatabase(database.url);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
