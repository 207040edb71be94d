import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ServerOptions } from '@pilas/server/build-server';
import { loadConfig, type Config } from '@pilas/server/config';
import type pg from 'pg';
import { buildDevServer } from '../../../dev/build-dev-server.ts';
import { seedSampleCatalog } from '../../../dev/sample-catalog/index.ts';
import { createTestDatabase } from '../../../server/test/test-database.ts';

export type ApiServerOptions = Partial<Omit<ServerOptions, 'config' | 'pool'>> & { config?: Partial<Config> };

export interface ApiServer {
  url: string;
  pool: pg.Pool;
  close(): Promise<void>;
}

/** Starts the dev server on an ephemeral port, with a temporary database that holds the sample catalog. */
export async function startApiServer(options: ApiServerOptions = {}): Promise<ApiServer> {
  const database = await createTestDatabase();
  await seedSampleCatalog(database.pool);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'pilas-photos-'));
  const config = { ...loadConfig({ DATABASE_URL: database.url }), photoDirectory, ...options.config };
  const server = await buildDevServer({ ...options, config, pool: database.pool });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    pool: database.pool,
    async close() {
      await server.close();
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
