import { randomUUID } from 'node:crypto';
import { installIdHeader } from '@pilas/core/api';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { buildProductRecord } from '../test/build-product-record.ts';
import { spawnEntryPoint, startServerProcess } from '../test/server-process.ts';
import { startDatabaseProxy } from '../test/tcp-proxy.ts';
import { createTestDatabase } from '../test/test-database.ts';
import { saveProduct } from './products/product-repository.ts';

const database = await createTestDatabase();
const { barcode } = await saveProduct(database.pool, buildProductRecord());
const waitOptions = { timeout: 20_000, interval: 20 };

afterAll(() => database.drop());

async function startServer(databaseUrl) {
  const server = await startServerProcess(databaseUrl);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function getLookupStatus({ url }) {
  const response = await fetch(`${url}/products/${barcode}`, {
    headers: { [installIdHeader]: randomUUID() },
  });
  await response.arrayBuffer();
  return response.status;
}

it('exits with one line that names DATABASE_URL when the database is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(() => proxy.close());
  proxy.setState('refusing');

  const { exit } = spawnEntryPoint('server/src/main.ts', { DATABASE_URL: proxy.url });

  expect(await exit).toEqual({ exitCode: 1, stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/) });
});

it('answers 503 and then recovers when PostgreSQL drops its connections under load', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(() => proxy.close());
  const server = await startServer(proxy.url);
  const statuses = [];
  let isLoading = true;
  const clients = Array.from({ length: 16 }, async () => {
    while (isLoading) statuses.push(await getLookupStatus(server));
  });
  const waitForSteadyStatus = (status) =>
    vi.waitFor(() => expect(statuses.slice(-50)).toEqual(Array(50).fill(status)), waitOptions);

  await waitForSteadyStatus(200);
  proxy.setState('refusing');
  await waitForSteadyStatus(503);
  proxy.setState('forwarding');
  await waitForSteadyStatus(200);
  isLoading = false;
  await Promise.all(clients);

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
});

it('finishes a request in flight on SIGTERM, and exits with status 0', async () => {
  const server = await startServer(database.url);
  const lockHolder = await database.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN; LOCK TABLE products');
  const lookupStatus = getLookupStatus(server);
  await vi.waitUntil(async () => {
    const { rowCount } = await database.pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%WHERE barcode = $1%'`,
    );
    return rowCount > 0;
  }, waitOptions);

  const exit = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), waitOptions);
  await lockHolder.query('COMMIT');

  expect(await lookupStatus).toBe(200);
  expect((await exit).exitCode).toBe(0);
});
