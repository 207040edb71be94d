import type { RateLimitOptions } from '@fastify/rate-limit';
import type pg from 'pg';
import type { HttpServer } from '../http/create-http-server.ts';
import { registerContributionRoutes } from './contribution-routes.ts';
import { deleteExpiredData } from './delete-expired-data.ts';
import { createExtractionQueue } from './extraction-queue.ts';
import { runExtraction, type ExtractionServices } from './run-extraction.ts';

interface ContributionOptions extends Omit<ExtractionServices, 'log'> {
  pool: pg.Pool;
  uploadRateLimit: RateLimitOptions;
}

const cleanupIntervalMs = 10 * 60 * 1000;

/** Registers the routes, and runs the extraction worker and the clean-up while the server is open. */
export async function registerContributions(server: HttpServer, options: ContributionOptions): Promise<void> {
  const { pool, photoStore, uploadRateLimit } = options;
  const { log } = server;
  const queue = createExtractionQueue(pool, log, (job) => runExtraction({ ...options, log }, job));
  let cleanupTimer: NodeJS.Timeout | undefined;

  server.addHook('onReady', async () => {
    await queue.start();
    cleanupTimer = setInterval(() => {
      deleteExpiredData(pool, photoStore).catch((err: unknown) => log.error({ err }, 'Clean-up failed'));
    }, cleanupIntervalMs);
  });
  server.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await queue.stop();
  });

  await server.register((scope: HttpServer) =>
    registerContributionRoutes(scope, { pool, photoStore, queue }, uploadRateLimit),
  );
}
