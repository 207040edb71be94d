import type pg from 'pg';
import type { Config } from './config.ts';
import { createHttpServer, type HttpServer } from './http/create-http-server.ts';
import { registerHealthRoute } from './http/health-route.ts';
import { requireInstallId } from './http/install-id.ts';
import type { LogStream } from './http/logging.ts';
import { registerCatalog } from './products/register-catalog.ts';

export interface ServerOptions {
  config: Config;
  /** The caller closes it after the server. */
  pool: pg.Pool;
  /** Defaults to the standard output. */
  logStream?: LogStream;
}

/** Builds the API without listening. */
export async function buildServer({ config, pool, logStream }: ServerOptions): Promise<HttpServer> {
  const server = await createHttpServer(config, logStream);

  registerHealthRoute(server, pool);

  await server.register(async (appScope: HttpServer) => {
    requireInstallId(appScope);
    registerCatalog(appScope, pool);
  });

  return server;
}
