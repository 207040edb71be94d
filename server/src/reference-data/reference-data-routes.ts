import { categories } from '@pilas/core/categories';
import { scoringRulesSchema } from '@pilas/core/scoring';
import { z } from 'zod';
import type { Queryable } from '../database/pool.ts';
import type { HttpServer } from '../http/create-http-server.ts';
import { errorResponses } from '../http/errors.ts';
import { getCurrentScoringRules } from './scoring-rules-repository.ts';

const categorySchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  name: z.object({ es: z.string(), en: z.string() }),
});

export function registerReferenceDataRoutes(server: HttpServer, database: Queryable): void {
  server.get(
    '/categories',
    {
      schema: {
        summary: 'List the category tree, each parent followed by its leaves',
        response: { 200: z.object({ items: z.array(categorySchema) }), ...errorResponses },
      },
    },
    () => ({ items: categories.map(({ id, parentId, name }) => ({ id, parentId, name })) }),
  );

  server.get(
    '/scoring-rules',
    {
      schema: {
        summary: 'Get the current seal thresholds and score weights',
        response: { 200: scoringRulesSchema, ...errorResponses },
      },
    },
    () => getCurrentScoringRules(database),
  );
}
