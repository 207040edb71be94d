import type pg from 'pg';
import { registerAssistantRoute } from './assistant/assistant-route.ts';
import type { Assistant } from './assistant/assistant.ts';
import type { Config } from './config.ts';
import type { Extractor } from './contributions/extractor.ts';
import { registerContributions } from './contributions/register-contributions.ts';
import { createHttpServer, type HttpServer } from './http/create-http-server.ts';
import { registerHealthRoute } from './http/health-route.ts';
import { requireInstallId } from './http/install-id.ts';
import type { LogStream } from './http/logging.ts';
import { registerModeration } from './moderation/register-moderation.ts';
import { createDiskPhotoStore } from './photos/disk-photo-store.ts';
import type { PhotoStore } from './photos/photo-store.ts';
import { registerThumbnailRoute } from './photos/thumbnail-route.ts';
import { registerCatalog } from './products/register-catalog.ts';
import { registerReportRoute } from './reports/report-route.ts';

export interface ServerOptions {
  config: Config;
  /** The caller closes it after the server. */
  pool: pg.Pool;
  /** Without one, every contribution uses manual entry. */
  extractor?: Extractor;
  /** Without one, the assistant gives only its fixed referrals. */
  assistant?: Assistant;
  /** Defaults to the disk, at `config.photoDirectory`. */
  photoStore?: PhotoStore;
  /** Defaults to the standard output. */
  logStream?: LogStream;
}

/** Uploads and reports fill the disk and the moderation queue, so each gets this share of the rate limit. */
const writeRateLimitShare = 1 / 25;

/** Builds the API without listening. */
export async function buildServer({
  config,
  pool,
  extractor,
  assistant,
  photoStore = createDiskPhotoStore(config.photoDirectory),
  logStream,
}: ServerOptions): Promise<HttpServer> {
  const server = await createHttpServer(config, logStream);
  const writeRateLimit = { max: Math.ceil(config.rateLimitPerMinute * writeRateLimitShare) };

  registerHealthRoute(server, pool);
  registerThumbnailRoute(server, pool, photoStore);
  if (config.moderatorPassword) {
    await registerModeration(server, { pool, photoStore, password: config.moderatorPassword });
  }

  await server.register(async (appScope: HttpServer) => {
    requireInstallId(appScope);
    registerCatalog(appScope, pool);
    registerAssistantRoute(appScope, { pool, assistant, dailyCallLimit: config.assistantDailyCallLimit });
    registerReportRoute(appScope, pool, writeRateLimit);
    await registerContributions(appScope, {
      pool,
      photoStore,
      extractor,
      dailyCallLimit: config.extractorDailyCallLimit,
      uploadRateLimit: writeRateLimit,
    });
  });

  return server;
}
