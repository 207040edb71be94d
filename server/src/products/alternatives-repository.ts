import { maxAlternativeCount } from '@pilas/core/api';
import type { Queryable } from '../database/pool.ts';
import { productJsonSql, type ProductJson } from './product-record.ts';

const minScoreGain = 10;

/**
 * Returns the best published products of the same category that score at least `minScoreGain` points more.
 * An uncategorized or unscored product has none. Returns null if `barcode` is unknown or rejected.
 */
export async function findAlternatives(
  database: Queryable,
  barcode: string,
  maxCount: number,
): Promise<ProductJson[] | null> {
  // With a literal LIMIT, PostgreSQL reuses one plan; with a parameter, it plans every execution.
  const limit = Math.min(Math.trunc(maxCount), maxAlternativeCount);
  const { rows } = await database.query<{ json: ProductJson | null }>({
    name: `find-alternatives-${limit}`,
    text: `SELECT alternative.json FROM products AS scanned LEFT JOIN LATERAL (
             SELECT ${productJsonSql} AS json FROM products
             WHERE category_id = scanned.category_id AND status = 'published'
               AND score_rank <= 100 - scanned.score - ${minScoreGain}
             ORDER BY score_rank, barcode LIMIT ${limit}
           ) AS alternative ON true
           WHERE scanned.barcode = $1 AND scanned.status <> 'rejected'`,
    values: [barcode],
  });
  if (rows.length === 0) return null;
  return rows.flatMap(({ json }) => json ?? []);
}
