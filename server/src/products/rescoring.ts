import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { analyzerVersion } from '@pilas/core/product';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { withTransaction } from '../database/transaction.ts';
import { getCurrentScoringRules } from '../reference-data/scoring-rules-repository.ts';
import { addSearchWords } from '../search/vocabulary-repository.ts';
import {
  deriveColumnValues,
  derivedColumns,
  recordSelectList,
  type ProductRecord,
} from './product-record.ts';

/** A write to a product waits for the batch that holds its row, so a batch is small. */
export const rescoringBatchSize = 100;
const pollIntervalMs = 5000;

/**
 * Reassesses one batch of the products with older rules or an older analyzer, and returns its size.
 * The row locks keep concurrent writes and other processes off the batch. A product from a newer analyzer is
 * left alone, so that processes of two releases do not undo each other's work.
 */
function rescoreBatch(pool: pg.Pool): Promise<number> {
  return withTransaction(pool, async (client) => {
    const rules = await getCurrentScoringRules(client);
    const { rows: records } = await client.query<ProductRecord>(
      `SELECT ${recordSelectList} FROM products
       WHERE (analyzer_version, rules_version) < ($1, $2)
       ORDER BY analyzer_version, rules_version
       LIMIT ${rescoringBatchSize} FOR NO KEY UPDATE SKIP LOCKED`,
      [analyzerVersion, rules.version],
    );
    if (records.length === 0) return 0;

    const values = [];
    for (const record of records) {
      values.push({ barcode: record.barcode, ...deriveColumnValues(record, rules) });
      // Yields the event loop, so that a request waits for one assessment and not for the batch.
      await setImmediate();
    }
    await addSearchWords(client, records);
    await client.query(
      `UPDATE products SET ${derivedColumns.map((column) => `${column} = incoming.${column}`).join(', ')}
       FROM json_populate_recordset(NULL::products, $1) AS incoming
       WHERE products.barcode = incoming.barcode`,
      [JSON.stringify(values)],
    );
    return records.length;
  });
}

/** Runs batches until none is left or `signal` aborts, and returns the number of rescored products. */
export async function rescoreOutdatedProducts(pool: pg.Pool, signal?: AbortSignal): Promise<number> {
  let productCount = 0;
  while (!signal?.aborted) {
    const batchSize = await rescoreBatch(pool);
    if (batchSize === 0) break;
    productCount += batchSize;
  }
  return productCount;
}

/** Polls for outdated products until `signal` aborts. A failure is logged, and the next poll retries. */
export async function runRescoringLoop(
  pool: pg.Pool,
  log: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      const productCount = await rescoreOutdatedProducts(pool, signal);
      if (productCount > 0) log.info({ productCount }, 'Rescored products');
    } catch (error) {
      log.error({ err: error }, 'Rescoring failed');
    }
    // The timer rejects only when `signal` aborts, which also ends the loop.
    await sleep(pollIntervalMs, undefined, { signal }).catch(() => undefined);
  }
}
