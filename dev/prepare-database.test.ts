import { randomBytes } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';
import { runAdminStatement } from '../server/test/test-database.ts';
import { getDatabaseUrl, replaceDatabaseName } from './database-url.ts';
import { prepareDatabase } from './prepare-database.ts';
import { sampleBarcodes } from './sample-catalog/sample-barcodes.ts';

function reserveDatabaseUrl() {
  const databaseName = `pilas_test_${randomBytes(8).toString('hex')}`;
  onTestFinished(async () => void (await runAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`)));
  return replaceDatabaseName(getDatabaseUrl(), databaseName);
}

async function listBarcodesAndClose(pool) {
  const { rows } = await pool.query('SELECT barcode FROM products');
  await pool.end();
  return rows.map(({ barcode }) => barcode);
}

it('creates a missing database with the sample catalog', async () => {
  const pool = await prepareDatabase(reserveDatabaseUrl());

  expect(await listBarcodesAndClose(pool)).toContain(sampleBarcodes.filledCookies);
});

it('does not seed a database that has a product', async () => {
  const databaseUrl = reserveDatabaseUrl();
  const firstPool = await prepareDatabase(databaseUrl);
  await firstPool.query('DELETE FROM products WHERE barcode <> $1', [sampleBarcodes.good]);
  await firstPool.end();

  const pool = await prepareDatabase(databaseUrl);

  expect(await listBarcodesAndClose(pool)).toEqual([sampleBarcodes.good]);
});
