import type { Product, SearchResponse } from '@pilas/core/api';
import { z } from 'zod';

export const pageSize = 20;

/** A position in a result list, which is always sorted by a small integer and then by barcode. */
export interface Cursor {
  rank: number;
  barcode: string;
}

export interface RankedProduct {
  rank: number;
  product: Product;
}

export const firstPageCursor: Cursor = { rank: 0, barcode: '' };

export const cursorSchema = z
  .string()
  .regex(/^\d{1,3}-\d{8,13}$/, 'must be the nextCursor of a previous response')
  .transform((text): Cursor => {
    const [rank, barcode = ''] = text.split('-');
    return { rank: Number(rank), barcode };
  });

/** Builds a page from up to `pageSize` + 1 results. The extra one shows that another page exists. */
export function buildPage(results: RankedProduct[]): SearchResponse {
  const lastResult = results.length > pageSize ? results[pageSize - 1] : undefined;
  return {
    items: results.slice(0, pageSize).map(({ product }) => product),
    nextCursor: lastResult ? `${lastResult.rank}-${lastResult.product.barcode}` : null,
  };
}
