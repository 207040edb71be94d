import { z } from 'zod';
import type { ProductJson } from '../products/product-record.ts';

export const pageSize = 20;

/** A position in a result list, which is always sorted by a small integer and then by barcode. */
export interface Cursor {
  rank: number;
  barcode: string;
}

export interface RankedProduct extends Cursor {
  json: ProductJson;
}

export const firstPageCursor: Cursor = { rank: 0, barcode: '' };

export const cursorSchema = z
  .string()
  .regex(/^\d{1,3}-\d{8,13}$/, 'must be the nextCursor of a previous response')
  .transform((text): Cursor => {
    const [rank, barcode = ''] = text.split('-');
    return { rank: Number(rank), barcode };
  });

/** Serializes a `SearchResponse` from up to `pageSize` + 1 results. The extra one shows that another page exists. */
export function serializePage(results: RankedProduct[]): string {
  const lastResult = results.length > pageSize ? results[pageSize - 1] : undefined;
  const nextCursor = lastResult ? `${lastResult.rank}-${lastResult.barcode}` : null;
  const items = results.slice(0, pageSize).map(({ json }) => json);
  return `{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
