import { productSchema, type Product } from '@pilas/core/api';
import { normalizeSearchText } from '@pilas/core/language';
import { z } from 'zod';
import type { SqlExecutor } from './database';
import { parseStoredJson } from './parseStoredJson';

export interface ScanRecord {
  id: string;
  barcode: string;
  name: string | null;
  brand: string | null;
  isFavorite: boolean;
  scannedAt: number;
  /** When `product` was downloaded. */
  snapshotAt: number;
  /** Null when the stored snapshot is unreadable. */
  product: Product | null;
  /** Null until they have been downloaded. */
  alternatives: Product[] | null;
}

interface ScanRecordRow {
  id: string;
  barcode: string;
  name: string | null;
  brand: string | null;
  is_favorite: number;
  scanned_at: number;
  snapshot_at: number;
  product_snapshot: string;
  alternatives_snapshot: string | null;
}

const alternativesSchema = z.array(productSchema);

export async function findScanRecord(executor: SqlExecutor, barcode: string): Promise<ScanRecord | null> {
  const [row] = await executor.selectRows<ScanRecordRow>('SELECT * FROM scan_records WHERE barcode = ?', [
    barcode,
  ]);
  if (!row) return null;
  return {
    id: row.id,
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    isFavorite: row.is_favorite === 1,
    scannedAt: row.scanned_at,
    snapshotAt: row.snapshot_at,
    product: parseStoredJson(row.product_snapshot, productSchema),
    alternatives: parseStoredJson(row.alternatives_snapshot, alternativesSchema),
  };
}

/** Call inside a transaction. Adds the product to History, or moves its row to the top with a new snapshot. */
export async function saveScanRecord(
  transaction: SqlExecutor,
  { id, product, scannedAt }: { id: string; product: Product; scannedAt: number },
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO scan_records (id, barcode, scanned_at, snapshot_at, search_text, seals, product_snapshot)
     VALUES (?, ?, ?, 0, '', '[]', '')
     ON CONFLICT (barcode) DO UPDATE SET scanned_at = excluded.scanned_at`,
    [id, product.barcode, scannedAt],
  );
  await replaceSnapshot(transaction, product, scannedAt);
}

/** Keeps the row's position in History. Discards the alternatives when the product has changed. */
export function replaceSnapshot(executor: SqlExecutor, product: Product, snapshotAt: number): Promise<void> {
  const { barcode, name, brand, scoreResult } = product;
  const scored = scoreResult.status === 'scored' ? scoreResult : null;
  return executor.runStatement(
    `UPDATE scan_records
     SET name = ?2, brand = ?3, search_text = ?4, score = ?5, rating = ?6, seals = ?7, snapshot_at = ?8,
         product_snapshot = ?9,
         alternatives_snapshot = CASE WHEN product_snapshot = ?9 THEN alternatives_snapshot END
     WHERE barcode = ?1`,
    [
      barcode,
      name,
      brand,
      normalizeSearchText([name, brand, barcode].join(' ')),
      scored?.score ?? null,
      scored?.rating ?? null,
      JSON.stringify(scoreResult.seals),
      snapshotAt,
      JSON.stringify(product),
    ],
  );
}

export function saveAlternatives(
  executor: SqlExecutor,
  barcode: string,
  alternatives: Product[],
): Promise<void> {
  return executor.runStatement('UPDATE scan_records SET alternatives_snapshot = ? WHERE barcode = ?', [
    JSON.stringify(alternatives),
    barcode,
  ]);
}

export function moveScanRecordToTop(
  executor: SqlExecutor,
  barcode: string,
  scannedAt: number,
): Promise<void> {
  return executor.runStatement('UPDATE scan_records SET scanned_at = ? WHERE barcode = ?', [
    scannedAt,
    barcode,
  ]);
}

export function setFavorite(executor: SqlExecutor, barcode: string, isFavorite: boolean): Promise<void> {
  return executor.runStatement('UPDATE scan_records SET is_favorite = ? WHERE barcode = ?', [
    Number(isFavorite),
    barcode,
  ]);
}
