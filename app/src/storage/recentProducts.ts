import { productSchema, type Product } from '@pilas/core/api';
import type { SqlExecutor } from './database';
import { parseStoredJson } from './parseStoredJson';

/** Returns the newest History products other than `excludedBarcode`. Unreadable snapshots are skipped. */
export async function listRecentProducts(
  executor: SqlExecutor,
  excludedBarcode: string,
  limit: number,
): Promise<Product[]> {
  const rows = await executor.selectRows<{ product_snapshot: string }>(
    'SELECT product_snapshot FROM scan_records WHERE barcode <> ? ORDER BY scanned_at DESC LIMIT ?',
    [excludedBarcode, limit],
  );
  return rows.flatMap((row) => parseStoredJson(row.product_snapshot, productSchema) ?? []);
}
