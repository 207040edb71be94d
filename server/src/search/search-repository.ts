import type { Queryable } from '../database/pool.ts';
import { productJsonSql } from '../products/product-record.ts';
import type { Cursor, RankedProduct } from './cursor.ts';
import type { SearchStep } from './search-steps.ts';

/** Returns the first `maxCount` matches of `steps` after `cursor`. */
export async function runSearchSteps(
  database: Queryable,
  steps: SearchStep[],
  cursor: Cursor,
  maxCount: number,
): Promise<RankedProduct[]> {
  const remainingSteps = steps.filter(({ rank }) => rank >= cursor.rank);
  if (remainingSteps.length === 0) return [];
  const { rows } = await database.query<RankedProduct>({
    name: 'run-search-steps',
    text: `SELECT ($5::integer[])[query_index + 1] AS rank, barcode, ${productJsonSql} AS json
           FROM search_products($1, $2, $3, $4) JOIN products ON barcode = matched_barcode COLLATE "C"
           ORDER BY query_index, barcode`,
    values: [
      remainingSteps.map(({ indexQuery }) => indexQuery),
      remainingSteps.map(({ rowFilter }) => rowFilter),
      remainingSteps[0]?.rank === cursor.rank ? cursor.barcode : '',
      maxCount,
      remainingSteps.map(({ rank }) => rank),
    ],
  });
  return rows;
}

/** Returns the first `maxCount` products of `categoryIds` after `cursor`, best score first. */
export async function listCategoryProducts(
  database: Queryable,
  categoryIds: string[],
  cursor: Cursor,
  maxCount: number,
): Promise<RankedProduct[]> {
  const { rows } = await database.query<RankedProduct>({
    name: 'list-category-products',
    text: `SELECT rank, barcode, ${productJsonSql} AS json FROM (
             SELECT leaf_page.* FROM unnest($1::text[]) AS leaf_id, LATERAL (
               SELECT score_rank AS rank, barcode FROM products
               WHERE category_id = leaf_id AND status = 'published' AND (score_rank, barcode) > ($2, $3)
               ORDER BY score_rank, barcode LIMIT $4
             ) AS leaf_page
             ORDER BY rank, barcode LIMIT $4
           ) AS page JOIN products USING (barcode)
           ORDER BY rank, barcode`,
    values: [categoryIds, cursor.rank, cursor.barcode, maxCount],
  });
  return rows;
}
