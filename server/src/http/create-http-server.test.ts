import { errorResponseSchema, installIdHeader } from '@pilas/core/api';
import { categories } from '@pilas/core/categories';
import { defaultScoringRules } from '@pilas/core/scoring';
import fc from 'fast-check';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createBarcode } from '../../test/build-product-record.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { createTestServer } from '../../test/test-server.ts';

const database = await createTestDatabase();
const barcode = createBarcode(1);

afterAll(() => database.drop());

async function openApi(config = {}) {
  const api = await createTestServer(database, { config });
  onTestFinished(() => api.close());
  return api;
}

function getFailure(response) {
  return [response.statusCode, errorResponseSchema.parse(response.json()).error.code];
}

describe('routes', () => {
  it('answers /health without an install id', async () => {
    const { server } = await openApi();

    expect((await server.inject('/health')).json()).toEqual({ status: 'ok' });
  });

  it('lists the category tree', async () => {
    const { items } = (await (await openApi()).get('/categories')).json();

    expect(items).toEqual(categories.map(({ id, parentId, name }) => ({ id, parentId, name })));
  });

  it('returns the current scoring rules', async () => {
    expect((await (await openApi()).get('/scoring-rules')).json()).toEqual(defaultScoringRules);
  });

  it('generates OpenAPI from the schemas', async () => {
    const { paths } = (await (await openApi()).server.inject('/openapi.json')).json();

    const { responses, security } = paths['/products/{barcode}'].get;
    expect(responses[200].content['application/json'].schema.required).toContain('scoreResult');
    expect(security).toEqual([{ installId: [] }]);
  });

  it('sets security headers', async () => {
    const { headers } = await (await openApi()).get('/categories');

    expect(headers['x-content-type-options']).toBe('nosniff');
  });
});

describe('errors', () => {
  it.each([{}, { [installIdHeader]: 'not-a-uuid' }])('refuses the headers %o', async (headers) => {
    const { server } = await openApi();

    expect(getFailure(await server.inject({ url: '/categories', headers }))).toEqual([
      400,
      'invalidInstallId',
    ]);
  });

  it('tells an unknown route from an unknown product', async () => {
    expect(getFailure(await (await openApi()).get('/unknown'))).toEqual([404, 'routeNotFound']);
  });

  it('answers a malformed URL in the error envelope', async () => {
    expect(getFailure(await (await openApi()).get('/products/%zz'))).toEqual([400, 'invalidRequest']);
  });

  it('refuses an oversized body', async () => {
    const { server } = await openApi();
    server.post('/echo', ({ body }) => body);

    const response = await server.inject({
      method: 'POST',
      url: '/echo',
      body: { text: 'a'.repeat(200_000) },
    });

    expect(getFailure(response)).toEqual([413, 'payloadTooLarge']);
  });

  it('does not disclose the message of an unexpected error', async () => {
    const { server } = await openApi();
    server.get('/failure', () => database.pool.query('SELECT FROM missing_table'));

    const response = await server.inject('/failure');

    expect(getFailure(response)).toEqual([500, 'internalError']);
    expect(response.body).not.toContain('missing_table');
  });

  it('never answers arbitrary catalog parameters with a server error', async () => {
    const api = await openApi();
    const value = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 110 }).map(encodeURIComponent),
      fc.string({ maxLength: 110 }).map(encodeURIComponent),
      fc.lorem({ maxCount: 12 }).map(encodeURIComponent),
      fc.constantFrom(
        '%00',
        '%ED%A0%80',
        '%',
        '1e999',
        '-1',
        '9'.repeat(400),
        '999-99999999',
        'sodas',
        barcode,
        '%EF%B7%BA'.repeat(100),
      ),
    );
    const parameter = fc.tuple(
      fc.constantFrom('q', 'q', 'categoryId', 'cursor', 'limit', '__proto__'),
      value,
    );
    const query = fc
      .array(parameter, { maxLength: 2 })
      .map((pairs) => pairs.map((pair) => pair.join('=')).join('&'));
    const path = fc.oneof(
      fc.constantFrom('/products', '/products', `/products/${barcode}/alternatives`),
      value.map((text) => `/products/${text}`),
    );

    await fc.assert(
      fc.asyncProperty(path, query, async (pathText, queryText) => {
        expect((await api.get(`${pathText}?${queryText}`)).statusCode).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('rate limit', () => {
  const forwardFrom = (address) => ({ url: '/categories', headers: { 'x-forwarded-for': address } });

  it('answers 429 with Retry-After past the limit', async () => {
    const api = await openApi({ rateLimitPerMinute: 1 });
    await api.get('/categories');

    const response = await api.get('/scoring-rules');

    expect(getFailure(response)).toEqual([429, 'rateLimited']);
    expect(response.headers).toHaveProperty('retry-after');
  });

  it('does not count /health', async () => {
    const api = await openApi({ rateLimitPerMinute: 1 });
    await api.get('/health');

    expect((await api.get('/health')).statusCode).toBe(200);
  });

  it.each([
    [false, 429],
    [['127.0.0.1'], 200],
  ])('with trustProxy %o answers a second forwarded address with %i', async (trustProxy, expectedStatus) => {
    const api = await openApi({ rateLimitPerMinute: 1, trustProxy });
    await api.sendRequest(forwardFrom('192.0.2.1'));

    expect((await api.sendRequest(forwardFrom('192.0.2.2'))).statusCode).toBe(expectedStatus);
  });
});

describe('logs', () => {
  it('record the route pattern', async () => {
    const api = await openApi();

    await api.get(`/products/${barcode}`);

    expect(api.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ route: '/products/:barcode', statusCode: 404 }),
    );
  });

  it('hold no barcode, search term, install id or IP address', async () => {
    const api = await openApi();
    api.server.get('/failure/:barcode', ({ params }) =>
      database.pool.query('INSERT INTO products (barcode) VALUES ($1)', [params.barcode]),
    );
    const paths = ['/products/', '/unknown/', '/failure/', '/products/%zz'].map((prefix) => prefix + barcode);

    for (const url of [...paths, '/products?q=arequipe'])
      await api.sendRequest({ url, remoteAddress: '192.0.2.1' });

    const log = api.logLines.join('');
    expect(log).toContain('internalError');
    for (const text of [barcode, 'arequipe', api.installId, '192.0.2.1']) expect(log).not.toContain(text);
  });
});
