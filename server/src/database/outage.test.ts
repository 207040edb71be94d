import { afterAll, expect, it, onTestFinished } from 'vitest';
import { buildProductRecord } from '../../test/build-product-record.ts';
import { startDatabaseProxy } from '../../test/tcp-proxy.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { createTestServer } from '../../test/test-server.ts';
import { saveProduct } from '../products/product-repository.ts';
import { isDatabaseUnavailable } from './errors.ts';
import { createPool } from './pool.ts';
import { withTransaction } from './transaction.ts';

const database = await createTestDatabase();
const { barcode } = await saveProduct(database.pool, buildProductRecord());

afterAll(() => database.drop());

async function openProxiedApi() {
  const proxy = await startDatabaseProxy(database.url);
  const pool = createPool(proxy.url, { maxConnections: 3, statementTimeoutMs: 1000 });
  const api = await createTestServer(database, { pool });
  await api.server.ready();
  onTestFinished(async () => {
    await api.close();
    await proxy.close();
    await pool.end();
  });
  return { proxy, pool, api };
}

it.each(['/health', `/products/${barcode}`, `/products/${barcode}/alternatives`, '/products?q=arepa'])(
  'answers %s with 503 while the database refuses connections',
  async (url) => {
    const { proxy, api } = await openProxiedApi();
    proxy.setState('refusing');

    const response = await api.get(url);

    expect([response.statusCode, response.json().error.code]).toEqual([503, 'serviceUnavailable']);
  },
);

it('answers 503 when an open connection stops responding', async () => {
  const { proxy, api } = await openProxiedApi();
  await api.get('/health');
  proxy.setState('stalled');

  expect((await api.get(`/products/${barcode}`)).statusCode).toBe(503);
});

it('cancels a statement at its timeout', async () => {
  const { pool } = await openProxiedApi();

  await expect(pool.query('SELECT pg_sleep(30)')).rejects.toSatisfy(isDatabaseUnavailable);
});

it('replaces a connection that is terminated inside a transaction', async () => {
  const { pool } = await openProxiedApi();

  const transaction = withTransaction(pool, (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
  expect((await pool.query('SELECT 1')).rowCount).toBe(1);
});
