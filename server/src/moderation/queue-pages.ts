import type pg from 'pg';
import { z } from 'zod';
import type { HttpServer } from '../http/create-http-server.ts';
import { listOpenReports, resolveReport } from '../reports/report-repository.ts';
import { deleteBlock, listBlocks, listQueue, type Page } from './moderation-repository.ts';
import { redirectTo, renderPage } from './render.ts';

const pageSize = 30;
const pageQuerySchema = z.looseObject({ page: z.coerce.number().int().min(1).max(100_000).default(1) });
const idParamsSchema = z.object({ id: z.guid() });

export function registerQueuePages(server: HttpServer, pool: pg.Pool): void {
  const queues = {
    products: (page: Page) => listQueue(pool, false, page),
    corrections: (page: Page) => listQueue(pool, true, page),
    reports: (page: Page) => listOpenReports(pool, page),
    blocks: (page: Page) => listBlocks(pool, page),
  };

  server.get('/', (_request, reply) => redirectTo(reply, '/queue/products'));

  for (const [queue, listItems] of Object.entries(queues)) {
    server.get(`/queue/${queue}`, { schema: { querystring: pageQuerySchema } }, async ({ query }, reply) => {
      const { page } = query;
      const items = await listItems({ limit: pageSize, offset: (page - 1) * pageSize });
      return renderPage(reply, pool, 'queue', { queue, items, page, pageSize });
    });
  }

  server.post('/reports/:id/resolve', { schema: { params: idParamsSchema } }, async ({ params }, reply) => {
    await resolveReport(pool, params.id);
    return redirectTo(reply, '/queue/reports', 'resolved');
  });

  server.post('/blocks/:id/remove', { schema: { params: idParamsSchema } }, async ({ params }, reply) => {
    await deleteBlock(pool, params.id);
    return redirectTo(reply, '/queue/blocks', 'unblocked');
  });
}
