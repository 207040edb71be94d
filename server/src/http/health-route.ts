import { errorResponseSchema } from '@pilas/core/api';
import { z } from 'zod';
import type { Queryable } from '../database/pool.ts';
import type { HttpServer } from './create-http-server.ts';
import { HttpError } from './http-error.ts';

export function registerHealthRoute(server: HttpServer, database: Queryable): void {
  server.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }), 503: errorResponseSchema },
      },
    },
    async () => {
      try {
        await database.query('SELECT 1');
      } catch (cause) {
        throw new HttpError(503, 'serviceUnavailable', 'The database is unavailable', { cause });
      }
      return { status: 'ok' } as const;
    },
  );
}
