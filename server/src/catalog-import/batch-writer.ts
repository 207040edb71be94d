import { setImmediate } from 'node:timers/promises';
import type { Queryable } from '../database/pool.ts';
import { importProducts, type ProductRecord } from '../products/product-repository.ts';
import type { OutcomeCounts } from './import-counts.ts';

export const batchSize = 500;

/** While PostgreSQL stores these, the caller prepares the next batch. */
export const maxConcurrentBatchCount = 3;

/** A pending batch sends its next statement only when the event loop runs. */
const recordsPerYield = 50;

/** Stores records in atomic batches, and adds their outcomes to `counts`. */
export function createBatchWriter(database: Queryable, counts: OutcomeCounts) {
  let records: ProductRecord[] = [];
  const pendingBatches: { barcodes: Set<string>; completion: Promise<void> }[] = [];

  async function storeBatch(batch: ProductRecord[]): Promise<void> {
    const batchCounts = await importProducts(database, batch);
    counts.inserted += batchCounts.inserted;
    counts.updated += batchCounts.updated;
    counts.unchanged += batchCounts.unchanged;
    counts.protected += batchCounts.protected;
  }

  /** A repeated barcode waits for its earlier row, so that the last row of the file always wins. */
  function mustWait(): boolean {
    if (pendingBatches.length >= maxConcurrentBatchCount) return true;
    return pendingBatches.some(({ barcodes }) => records.some(({ barcode }) => barcodes.has(barcode)));
  }

  async function startBatch(): Promise<void> {
    while (mustWait()) await pendingBatches.shift()?.completion;
    const completion = storeBatch(records);
    // A failure is rethrown where `completion` is awaited; until then it must not count as unhandled.
    completion.catch(() => undefined);
    pendingBatches.push({ barcodes: new Set(records.map(({ barcode }) => barcode)), completion });
    records = [];
  }

  return {
    async add(record: ProductRecord): Promise<void> {
      records.push(record);
      if (records.length >= batchSize) await startBatch();
      else if (records.length % recordsPerYield === 0) await setImmediate();
    },

    async flush(): Promise<void> {
      if (records.length > 0) await startBatch();
      await Promise.all(pendingBatches.splice(0).map(({ completion }) => completion));
    },
  };
}
