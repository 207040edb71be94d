import type { RateLimitOptions } from '@fastify/rate-limit';
import { errorResponseSchema, reportRequestSchema, reportResponseSchema } from '@pilas/core/api';
import type { Queryable } from '../database/pool.ts';
import type { HttpServer } from '../http/create-http-server.ts';
import { HttpError } from '../http/http-error.ts';
import { insertReport } from './report-repository.ts';

export function registerReportRoute(
  server: HttpServer,
  database: Queryable,
  rateLimit: RateLimitOptions,
): void {
  server.post(
    '/reports',
    {
      config: { rateLimit },
      schema: {
        summary: 'Report wrong product data or an assistant reply',
        body: reportRequestSchema,
        response: { 201: reportResponseSchema, default: errorResponseSchema },
      },
    },
    async ({ body }, reply) => {
      const id = await insertReport(database, body);
      if (!id) throw new HttpError(404, 'productNotFound', 'No product has this barcode');
      return reply.code(201).send({ id });
    },
  );
}
