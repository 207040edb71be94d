import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { analyzerVersion } from '@pilas/core/product';
import { defaultScoringRules } from '@pilas/core/scoring';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildProductRecord, createBarcode } from '../../test/build-product-record.ts';
import { startServerProcess } from '../../test/server-process.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { withTransaction } from '../database/transaction.ts';
import { publishRulesFile } from '../reference-data/publish-rules.ts';
import { getCurrentScoringRules, insertScoringRules } from '../reference-data/scoring-rules-repository.ts';
import { findProduct, importProducts, saveProduct } from './product-repository.ts';
import { rescoreOutdatedProducts, rescoringBatchSize } from './rescoring.ts';

const database = await createTestDatabase();
const { pool } = database;
const barcode = createBarcode(0);
const waitOptions = { timeout: 20_000, interval: 20 };

/** Under these rules, the products of `addProducts` gain the sodium seal and go from 98 to 93. */
const stricterRules = {
  ...defaultScoringRules,
  version: defaultScoringRules.version + 1,
  sealThresholds: { ...defaultScoringRules.sealThresholds, solidSodiumMg: 50 },
};

afterAll(() => database.drop());
beforeEach(async () => {
  await pool.query('DELETE FROM products');
  await pool.query('DELETE FROM scoring_rules WHERE version > $1', [defaultScoringRules.version]);
});

async function addProducts(count) {
  const records = Array.from({ length: count }, (_, index) =>
    buildProductRecord({ barcode: createBarcode(index), nutrients: { sodiumMg: 90 } }),
  );
  await importProducts(pool, records);
  return records;
}

/** Counts products by their version, their indexed score and the score in their assessment. */
async function countByState() {
  const { rows } = await pool.query(
    `SELECT concat_ws(' ', rules_version, score, assessment #>> '{scoreResult,score}') AS state, count(*)::integer
     FROM products GROUP BY state`,
  );
  return Object.fromEntries(rows.map(({ state, count }) => [state, count]));
}
const oldState = `${defaultScoringRules.version} 98 98`;
const newState = `${stricterRules.version} 93 93`;

describe('rescoreOutdatedProducts', () => {
  it('applies a new rules version and keeps updatedAt', async () => {
    await addProducts(1);
    const { updatedAt } = await findProduct(pool, barcode);
    await insertScoringRules(pool, stricterRules);

    await rescoreOutdatedProducts(pool);

    expect(await findProduct(pool, barcode)).toMatchObject({
      scoreResult: { score: 93, seals: ['sodium'], computedVersion: stricterRules.version },
      updatedAt,
    });
  });

  it('reanalyzes a product of an older analyzer', async () => {
    await addProducts(1);
    await pool.query(`UPDATE products SET ingredients_text = 'Leche entera', analyzer_version = $1`, [
      analyzerVersion - 1,
    ]);

    await rescoreOutdatedProducts(pool);

    expect((await findProduct(pool, barcode)).allergenTags).toEqual(['milk']);
  });

  it('leaves a product of a newer analyzer alone', async () => {
    await addProducts(1);
    await pool.query('UPDATE products SET analyzer_version = $1', [analyzerVersion + 1]);
    await insertScoringRules(pool, stricterRules);

    expect(await rescoreOutdatedProducts(pool)).toBe(0);
  });

  it('rescores each product once when two runs overlap', async () => {
    const { length } = await addProducts(5 * rescoringBatchSize);
    await insertScoringRules(pool, stricterRules);

    const [firstCount, secondCount] = await Promise.all([
      rescoreOutdatedProducts(pool),
      rescoreOutdatedProducts(pool),
    ]);

    expect(firstCount + secondCount).toBe(length);
    expect(await countByState()).toEqual({ [newState]: length });
  });

  it('assesses the new facts of a write that began under the old rules', async () => {
    const [record] = await addProducts(1);
    await withTransaction(pool, async (client) => {
      await saveProduct(client, { ...record, nutrients: { ...record.nutrients, sodiumMg: 180 } });
      await insertScoringRules(pool, stricterRules);
      await rescoreOutdatedProducts(pool);
    });

    await rescoreOutdatedProducts(pool);

    expect(await countByState()).toEqual({ [`${stricterRules.version} 91 91`]: 1 });
  });
});

it('leaves no partial product after SIGKILL, and the next process finishes', async () => {
  const { length } = await addProducts(3 * rescoringBatchSize);
  // The trigger blocks the last batch in the middle of its UPDATE, for as long as the test holds the lock.
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query(`
    SELECT pg_advisory_lock(1);
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
    CREATE TRIGGER block_update AFTER UPDATE ON products
      FOR EACH ROW WHEN (NEW.barcode = '${createBarcode(length - 1)}') EXECUTE FUNCTION wait_for_lock()`);
  await insertScoringRules(pool, stricterRules);
  const firstServer = await startServerProcess(database.url);
  onTestFinished(() => firstServer.stop('SIGKILL'));
  await vi.waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
    );
    return rowCount > 0;
  }, waitOptions);

  await firstServer.stop('SIGKILL');
  await lockHolder.query('SELECT pg_advisory_unlock(1); DROP FUNCTION wait_for_lock CASCADE');

  expect(await countByState()).toEqual({
    [newState]: 2 * rescoringBatchSize,
    [oldState]: rescoringBatchSize,
  });
  const secondServer = await startServerProcess(database.url);
  onTestFinished(() => secondServer.stop('SIGKILL'));
  await expect.poll(countByState, waitOptions).toEqual({ [newState]: length });
});

describe('publishRulesFile', () => {
  async function publishText(text) {
    const directory = await mkdtemp(path.join(tmpdir(), 'pilas-rules-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const filePath = path.join(directory, 'rules.json');
    await writeFile(filePath, text);
    return publishRulesFile(pool, filePath);
  }

  it('makes the file the current rules', async () => {
    await publishText(JSON.stringify(stricterRules));

    expect(await getCurrentScoringRules(pool)).toEqual(stricterRules);
  });

  it.each([
    ['an existing version', JSON.stringify(defaultScoringRules), `Set "version" to ${stricterRules.version}`],
    ['a missing value', JSON.stringify({ ...stricterRules, weights: {} }), 'weights.solidSugars'],
    ['malformed JSON', '{', 'as JSON'],
  ])('refuses %s', async (_kind, text, expectedMessage) => {
    await expect(publishText(text)).rejects.toThrow(expectedMessage);
  });
});
