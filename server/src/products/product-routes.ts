import {
  alternativesResponseSchema,
  barcodeSchema,
  displayedAlternativeCount,
  maxAlternativeCount,
  productSchema,
} from '@pilas/core/api';
import { z } from 'zod';
import type { Queryable } from '../database/pool.ts';
import type { HttpServer } from '../http/create-http-server.ts';
import { errorResponses } from '../http/errors.ts';
import { HttpError } from '../http/http-error.ts';
import { findAlternatives } from './alternatives-repository.ts';
import { findProduct } from './product-repository.ts';

/** Stored products come from one typed write path, so their response schema documents and does not validate. */
export const storedProductOptions = { serializerCompiler: () => JSON.stringify };

const paramsSchema = z.object({ barcode: barcodeSchema });

const alternativesQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(maxAlternativeCount).default(displayedAlternativeCount),
});

function throwProductNotFound(): never {
  throw new HttpError(404, 'productNotFound', 'No product has this barcode');
}

export function registerProductRoutes(server: HttpServer, database: Queryable): void {
  server.get(
    '/products/:barcode',
    {
      ...storedProductOptions,
      schema: {
        summary: 'Look up a product',
        params: paramsSchema,
        response: { 200: productSchema, ...errorResponses },
      },
    },
    async ({ params }) => (await findProduct(database, params.barcode)) ?? throwProductNotFound(),
  );

  server.get(
    '/products/:barcode/alternatives',
    {
      ...storedProductOptions,
      schema: {
        summary: 'List better products of the same category',
        params: paramsSchema,
        querystring: alternativesQuerySchema,
        response: { 200: alternativesResponseSchema, ...errorResponses },
      },
    },
    async ({ params, query }) => ({
      items: (await findAlternatives(database, params.barcode, query.limit)) ?? throwProductNotFound(),
    }),
  );
}
