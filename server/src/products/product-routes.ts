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
import { HttpError } from '../http/http-error.ts';
import { documentResponses, sendJson } from '../http/serialized-json.ts';
import { findAlternatives } from './alternatives-repository.ts';
import { findProductJson } from './product-repository.ts';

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
      schema: {
        summary: 'Look up a product',
        params: paramsSchema,
        response: documentResponses(productSchema),
      },
    },
    async ({ params }, reply) => {
      const json = (await findProductJson(database, params.barcode)) ?? throwProductNotFound();
      return sendJson(reply, json);
    },
  );

  server.get(
    '/products/:barcode/alternatives',
    {
      schema: {
        summary: 'List better products of the same category',
        params: paramsSchema,
        querystring: alternativesQuerySchema,
        response: documentResponses(alternativesResponseSchema),
      },
    },
    async ({ params, query }, reply) => {
      const items = (await findAlternatives(database, params.barcode, query.limit)) ?? throwProductNotFound();
      return sendJson(reply, `{"items":[${items.join(',')}]}`);
    },
  );
}
