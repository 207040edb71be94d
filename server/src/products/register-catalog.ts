import type pg from 'pg';
import type { HttpServer } from '../http/create-http-server.ts';
import { registerReferenceDataRoutes } from '../reference-data/reference-data-routes.ts';
import { registerSearchRoute } from '../search/search-route.ts';
import { registerProductRoutes } from './product-routes.ts';
import { runRescoringLoop } from './rescoring.ts';

/** Registers the catalog's routes, and rescores outdated products while `server` listens. */
export function registerCatalog(server: HttpServer, pool: pg.Pool): void {
  registerProductRoutes(server, pool);
  registerSearchRoute(server, pool);
  registerReferenceDataRoutes(server, pool);

  const shutdown = new AbortController();
  let rescoringLoop: Promise<void> | undefined;
  server.addHook('onListen', async () => {
    rescoringLoop = runRescoringLoop(pool, server.log, shutdown.signal);
  });
  server.addHook('onClose', async () => {
    shutdown.abort();
    await rescoringLoop;
  });
}
