import { createTextSchema, maxSearchQueryLength, searchResponseSchema } from '@pilas/core/api';
import { findCategory } from '@pilas/core/categories';
import { z } from 'zod';
import type { Queryable } from '../database/pool.ts';
import type { HttpServer } from '../http/create-http-server.ts';
import { documentResponses, sendJson } from '../http/serialized-json.ts';
import { cursorSchema, serializePage } from './cursor.ts';
import { searchProducts } from './search-service.ts';

/** An empty parameter counts as absent. */
const querySchema = z.object({
  q: createTextSchema(maxSearchQueryLength).optional(),
  categoryId: z
    .string()
    .refine((id) => id === '' || findCategory(id), 'must be an id from GET /categories')
    .optional(),
  cursor: z.preprocess((text) => text || undefined, cursorSchema.optional()),
});

export function registerSearchRoute(server: HttpServer, database: Queryable): void {
  server.get(
    '/products',
    {
      schema: {
        summary: 'Search by name or brand, or list a category',
        querystring: querySchema,
        response: documentResponses(searchResponseSchema),
      },
    },
    async ({ query }, reply) => sendJson(reply, serializePage(await searchProducts(database, query))),
  );
}
