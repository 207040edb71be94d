import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { createFakeExtractor } from '../../test/fakes/fake-extractor.ts';
import { createTestDatabase, type TestDatabase } from './test-database.ts';
import { createTestServer, type TestServer, type TestServerOptions } from './test-server.ts';

/** Gives each test of a file empty tables and an empty photo directory, and closes the servers that it starts. */
export function setUpContributionFixture() {
  const servers: TestServer[] = [];
  const fixture = {
    database: undefined as TestDatabase,
    photoDirectory: '',

    /** Starts a listening server with the fake extractor, and returns its address. */
    async startServer(options: TestServerOptions = {}): Promise<string> {
      const config = { photoDirectory: fixture.photoDirectory, ...options.config };
      const api = await createTestServer(fixture.database, {
        extractor: createFakeExtractor(),
        ...options,
        config,
      });
      servers.push(api);
      return api.server.listen({ host: '127.0.0.1', port: 0 });
    },

    async stopServers() {
      await Promise.all(
        servers.splice(0).map((api) => {
          api.server.server.closeAllConnections();
          return api.close();
        }),
      );
    },

    getLogText: () => servers.flatMap(({ logLines }) => logLines).join(''),

    query: async (sql: string, values = []) => (await fixture.database.pool.query(sql, values)).rows,

    async listPhotoFiles() {
      const names = await readdir(fixture.photoDirectory, { recursive: true });
      return names
        .filter((name) => name.endsWith('.jpg'))
        .map((name) => path.join(fixture.photoDirectory, name));
    },
  };

  beforeAll(async () => {
    fixture.database = await createTestDatabase();
  });
  beforeEach(async () => {
    fixture.photoDirectory = await mkdtemp(path.join(tmpdir(), 'pilas-photos-'));
  });
  afterEach(async () => {
    await fixture.stopServers();
    await rm(fixture.photoDirectory, { recursive: true });
    const tables = [
      'reports',
      'contributions',
      'photo_deletions',
      'product_revisions',
      'products',
      'blocked_installs',
      'daily_counters',
      'moderator_sessions',
      'moderator_addresses',
      'moderator_login_attempts',
    ];
    await fixture.query(tables.map((table) => `DELETE FROM ${table}`).join(';'));
  });
  afterAll(() => fixture.database.drop());

  return fixture;
}
