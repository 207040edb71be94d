import { readdir } from 'node:fs/promises';
import { additives } from '@pilas/core/additives';
import { categories } from '@pilas/core/categories';
import { defaultScoringRules } from '@pilas/core/scoring';
import { expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl, replaceDatabaseName } from '../../../dev/database-url.ts';
import { createEmptyDatabase, createTestDatabase } from '../../test/test-database.ts';
import { getCurrentScoringRules, insertScoringRules } from '../reference-data/scoring-rules-repository.ts';
import { assertMigrated, migrateDatabase } from './migrations.ts';

async function openDatabase(createDatabase) {
  const database = await createDatabase();
  onTestFinished(() => database.drop());
  return database;
}

it('applies each migration once when three runs start together', async () => {
  const { url } = await openDatabase(createEmptyDatabase);
  const fileNames = await readdir(new URL('../../migrations', import.meta.url));

  const appliedNames = await Promise.all([url, url, url].map(migrateDatabase));

  expect(appliedNames.flat().map((name) => `${name}.sql`)).toEqual(fileNames.sort());
});

it('names the command to run when a migration is pending', async () => {
  const { pool } = await openDatabase(createEmptyDatabase);

  await expect(assertMigrated(pool)).rejects.toThrow('npm run db:migrate');
});

it('restores the categories and additives of core', async () => {
  const { url, pool } = await openDatabase(createTestDatabase);
  await pool.query(`INSERT INTO categories VALUES ('obsolete', NULL, '{}'); DELETE FROM additives`);

  await migrateDatabase(url);

  expect((await pool.query('SELECT FROM categories')).rowCount).toBe(categories.length);
  expect((await pool.query('SELECT FROM additives')).rowCount).toBe(additives.length);
});

it('keeps a published rules version current', async () => {
  const { url, pool } = await openDatabase(createTestDatabase);
  const rules = { ...defaultScoringRules, version: defaultScoringRules.version + 1 };
  await insertScoringRules(pool, rules);

  await migrateDatabase(url);

  expect(await getCurrentScoringRules(pool)).toEqual(rules);
});

it('says to create a database that does not exist', async () => {
  const missingUrl = replaceDatabaseName(getDatabaseUrl(), 'pilas_test_missing');

  await expect(migrateDatabase(missingUrl)).rejects.toThrow('Create the database, or set DATABASE_URL');
});
