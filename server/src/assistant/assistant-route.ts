import { assistantRequestSchema, assistantResponseSchema } from '@pilas/core/api';
import type pg from 'pg';
import type { HttpServer } from '../http/create-http-server.ts';
import { errorResponses } from '../http/errors.ts';
import { answerMessage } from './answer-message.ts';
import type { Assistant } from './assistant.ts';
import { createMessageQuota } from './message-quota.ts';

interface AssistantOptions {
  pool: pg.Pool;
  assistant: Assistant | undefined;
  dailyCallLimit: number;
}

export function registerAssistantRoute(
  server: HttpServer,
  { pool, assistant, dailyCallLimit }: AssistantOptions,
): void {
  const services = { database: pool, quota: createMessageQuota(pool, dailyCallLimit), assistant };
  server.post(
    '/assistant',
    {
      schema: {
        summary: 'Ask a question about a product',
        body: assistantRequestSchema,
        response: { 200: assistantResponseSchema, ...errorResponses },
      },
    },
    ({ installId, ip, body }) => answerMessage(services, { installId, ip }, body),
  );
}
