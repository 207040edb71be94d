import { productSchema, type Product } from '@pilas/core/api';
import { normalizeSearchText } from '@pilas/core/language';
import { ratings } from '@pilas/core/scoring';
import type { SqlExecutor, SqlValue } from './database';
import { parseStoredJson } from './parseStoredJson';

export const historyPageSize = 20;

/** In the order of the filter chips. */
export const historyFilters = ['all', 'favorites', ...ratings, 'unscored'] as const;
export type HistoryFilter = (typeof historyFilters)[number];

export interface HistoryCriteria {
  filter: HistoryFilter;
  searchText: string;
}

/** A History row without its alternatives, which lists do not need. */
export interface HistoryEntry {
  id: string;
  barcode: string;
  name: string | null;
  isFavorite: boolean;
  scannedAt: number;
  /** Null when the stored snapshot is unreadable. */
  product: Product | null;
}

/** The sort key of the last entry of the previous page. */
export type HistoryCursor = Pick<HistoryEntry, 'scannedAt' | 'id'>;

interface HistoryEntryRow {
  id: string;
  barcode: string;
  name: string | null;
  is_favorite: number;
  scanned_at: number;
  product_snapshot: string;
}

interface SqlCondition {
  sql: string;
  parameters?: SqlValue[];
}

export async function hasHistoryEntries(executor: SqlExecutor): Promise<boolean> {
  return (await executor.selectRows('SELECT 1 FROM scan_records LIMIT 1')).length > 0;
}

/** Returns one page, newest first. An entry matches when it contains every word of `searchText`. */
export async function listHistoryEntries(
  executor: SqlExecutor,
  { filter, searchText }: HistoryCriteria,
  cursor: HistoryCursor | null,
): Promise<HistoryEntry[]> {
  const conditions = [buildFilterCondition(filter), ...buildSearchConditions(searchText)];
  if (cursor) {
    conditions.push({
      sql: 'scanned_at <= ? AND (scanned_at < ? OR id > ?)',
      parameters: [cursor.scannedAt, cursor.scannedAt, cursor.id],
    });
  }

  const rows = await executor.selectRows<HistoryEntryRow>(
    `SELECT id, barcode, name, is_favorite, scanned_at, product_snapshot FROM scan_records
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}
     ORDER BY scanned_at DESC, id LIMIT ${historyPageSize}`,
    conditions.flatMap(({ parameters = [] }) => parameters),
  );
  return rows.map((row) => ({
    id: row.id,
    barcode: row.barcode,
    name: row.name,
    isFavorite: row.is_favorite === 1,
    scannedAt: row.scanned_at,
    product: parseStoredJson(row.product_snapshot, productSchema),
  }));
}

function buildFilterCondition(filter: HistoryFilter): SqlCondition {
  switch (filter) {
    case 'all':
      return { sql: 'TRUE' };
    case 'favorites':
      return { sql: 'is_favorite = 1' };
    case 'unscored':
      return { sql: 'rating IS NULL' };
    default:
      return { sql: 'rating = ?', parameters: [filter] };
  }
}

function buildSearchConditions(searchText: string): SqlCondition[] {
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
  return words.map((word) => ({ sql: 'instr(search_text, ?) > 0', parameters: [word] }));
}
