import { randomUUID } from 'node:crypto';
import { installIdHeader } from '@pilas/core/api';
import type { InjectOptions } from 'fastify';
import { buildServer, type ServerOptions } from '../src/build-server.ts';
import { loadConfig, type Config } from '../src/config.ts';
import type { TestDatabase } from './test-database.ts';

export type TestServerOptions = Partial<Omit<ServerOptions, 'config'>> & { config?: Partial<Config> };
export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** Builds the API on `database`. It ignores the environment, and passes `options` to `buildServer`. */
export async function createTestServer(database: TestDatabase, options: TestServerOptions = {}) {
  const logLines: string[] = [];
  const installId = randomUUID();
  const server = await buildServer({
    pool: database.pool,
    logStream: { write: (line) => void logLines.push(line) },
    ...options,
    config: { ...loadConfig({ DATABASE_URL: database.url }), rateLimitPerMinute: 1e9, ...options.config },
  });

  /** Injects a request with the X-Install-Id header. */
  function sendRequest(request: InjectOptions) {
    return server.inject({ ...request, headers: { [installIdHeader]: installId, ...request.headers } });
  }

  return {
    server,
    installId,
    logLines,
    sendRequest,
    get: (url: string) => sendRequest({ url }),
    close: () => server.close(),
  };
}
