import { productSchema, type Product } from '@pilas/core/api';
import { ratingMinScores, ratings, sealTypes, type Rating, type SealType } from '@pilas/core/scoring';
import { z } from 'zod';
import type { SqlExecutor } from './database';
import { parseStoredJson } from './parseStoredJson';

const lowestScoredCount = 5;
const sealsSchema = z.array(z.enum(sealTypes));

export interface RatingSplit {
  totalCount: number;
  /** From excellent to poor, then the products without a score. */
  shares: { rating: Rating | 'unscored'; count: number }[];
}

export interface SealCount {
  seal: SealType;
  count: number;
}

/** One pass over the `scan_records_by_time` index. GROUP BY would add a sort to History's first render. */
export async function countByRating(executor: SqlExecutor, startTime: number): Promise<RatingSplit> {
  const ratingColumns = ratings.map((rating) => `count(*) FILTER (WHERE rating = '${rating}') AS ${rating}`);
  const [counts] = await executor.selectRows<Record<Rating | 'unscored', number>>(
    `SELECT ${ratingColumns.join(', ')}, count(*) - count(rating) AS unscored
     FROM scan_records WHERE scanned_at >= ?`,
    [startTime],
  );
  const shares = [...ratings, 'unscored' as const].map((rating) => ({
    rating,
    count: counts?.[rating] ?? 0,
  }));
  return { totalCount: sumCounts(shares), shares };
}

/** Returns the seals that occur, most frequent first. */
export async function countBySeal(executor: SqlExecutor, startTime: number): Promise<SealCount[]> {
  const rows = await executor.selectRows<{ seals: string; count: number }>(
    'SELECT seals, count(*) AS count FROM scan_records WHERE scanned_at >= ? GROUP BY seals',
    [startTime],
  );
  return sealTypes
    .map((seal) => ({
      seal,
      count: sumCounts(rows.filter(({ seals }) => parseStoredJson(seals, sealsSchema)?.includes(seal))),
    }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

/** Lowest score first. Excellent products are omitted, as are unreadable snapshots. */
export async function listLowestScored(executor: SqlExecutor, startTime: number): Promise<Product[]> {
  const rows = await executor.selectRows<{ product_snapshot: string }>(
    `SELECT product_snapshot FROM scan_records WHERE scanned_at >= ? AND score < ?
     ORDER BY score, scanned_at DESC LIMIT ?`,
    [startTime, ratingMinScores.excellent, lowestScoredCount],
  );
  return rows.flatMap((row) => parseStoredJson(row.product_snapshot, productSchema) ?? []);
}

function sumCounts(rows: { count: number }[]): number {
  return rows.reduce((sum, { count }) => sum + count, 0);
}
