import { gunzipSync } from 'node:zlib';
import { alternativesResponseSchema, productSchema } from '@pilas/core/api';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildProductRecord, createBarcode } from '../../test/build-product-record.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { createTestServer } from '../../test/test-server.ts';
import { saveProduct } from './product-repository.ts';

const database = await createTestDatabase();
const api = await createTestServer(database);
let serialNumber = 0;

afterAll(async () => {
  await api.close();
  await database.drop();
});
beforeEach(() => database.pool.query('DELETE FROM products'));

function addProduct(overrides = {}) {
  return saveProduct(
    database.pool,
    buildProductRecord({ barcode: createBarcode(++serialNumber), ...overrides }),
  );
}

describe('GET /products/:barcode', () => {
  it('returns exactly the fields of the product schema', async () => {
    const product = await addProduct({ ingredientsText: 'Leche, azúcar. Puede contener maní.' });

    const response = await api.get(`/products/${product.barcode}`);

    expect(response.json()).toEqual(productSchema.parse(product));
    expect(response.json()).toMatchObject({ allergenTags: ['milk'], traceTags: ['peanut'] });
  });

  it.each(['042563008123', '0042563008123', '00042563008123'])('finds one product by %s', async (code) => {
    await addProduct({ barcode: '0042563008123' });

    expect((await api.get(`/products/${code}`)).json().barcode).toBe('0042563008123');
  });

  it('answers productNotFound for an unknown barcode', async () => {
    const response = await api.get(`/products/${createBarcode(0)}`);

    expect([response.statusCode, response.json().error.code]).toEqual([404, 'productNotFound']);
  });

  it('answers 404 for a rejected product', async () => {
    const { barcode } = await addProduct({ status: 'rejected' });

    expect((await api.get(`/products/${barcode}`)).statusCode).toBe(404);
  });

  it.each(['4311501062448', '123', 'abc', '%00', '1'.repeat(90)])(
    'answers invalidBarcode for %s',
    async (code) => {
      const response = await api.get(`/products/${code}`);

      expect([response.statusCode, response.json().error.code]).toEqual([400, 'invalidBarcode']);
    },
  );

  it('sends a product with a long ingredient list in under 5 KB', async () => {
    const ingredientsText = 'Harina de trigo, azúcar, lecitina de soya, tartrazina, '.repeat(150);
    const { barcode } = await addProduct({ ingredientsText });

    const { rawPayload } = await api.sendRequest({
      url: `/products/${barcode}`,
      headers: { 'accept-encoding': 'gzip' },
    });

    expect(rawPayload.length).toBeLessThan(5000);
    expect(JSON.parse(gunzipSync(rawPayload).toString())).toMatchObject({ ingredientsText });
  });
});

describe('GET /products/:barcode/alternatives', () => {
  /** Each 0.9 g of sugars costs one point, and stays under the seal threshold with no added sugars. */
  function addScoredProduct(score, overrides = {}) {
    const nutrients = { sugarsG: (100 - score) * 0.9, addedSugarsG: 0 };
    return addProduct({ categoryId: 'cookies', nutrients, ...overrides });
  }

  async function getAlternativeScores({ barcode }, query = '') {
    const response = await api.get(`/products/${barcode}/alternatives${query}`);
    return alternativesResponseSchema
      .parse(response.json())
      .items.map(({ scoreResult }) => scoreResult.score);
  }

  it('lists the products that score at least 10 points more, best first', async () => {
    for (const score of [89, 90, 100, 95, 76]) await addScoredProduct(score);

    expect(await getAlternativeScores(await addScoredProduct(80))).toEqual([100, 95, 90]);
  });

  it.each([
    { categoryId: 'crackers' },
    { status: 'pending' },
    { status: 'rejected' },
    { nutrients: { sodiumMg: null } },
  ])('omits a product with %o', async (overrides) => {
    await addScoredProduct(100, overrides);

    expect(await getAlternativeScores(await addScoredProduct(80))).toEqual([]);
  });

  it('lists none for an uncategorized product', async () => {
    await addScoredProduct(100, { categoryId: null });

    expect(await getAlternativeScores(await addScoredProduct(80, { categoryId: null }))).toEqual([]);
  });

  it('lists none for an unscored product', async () => {
    await addScoredProduct(100);
    const product = await addProduct({ categoryId: 'cookies', nutrients: { sodiumMg: null } });

    expect(await getAlternativeScores(product)).toEqual([]);
  });

  it.each([
    ['', 5],
    ['?limit=2', 2],
    ['?limit=30', 7],
  ])('with the query "%s" lists %i of 7', async (query, expectedCount) => {
    for (let index = 0; index < 7; index++) await addScoredProduct(100);

    expect(await getAlternativeScores(await addScoredProduct(80), query)).toHaveLength(expectedCount);
  });

  it.each(['0', '31', '1.5', 'five'])('refuses limit=%s', async (limit) => {
    const { barcode } = await addProduct();

    expect((await api.get(`/products/${barcode}/alternatives?limit=${limit}`)).statusCode).toBe(400);
  });

  it('answers productNotFound for an unknown barcode', async () => {
    const response = await api.get(`/products/${createBarcode(0)}/alternatives`);

    expect([response.statusCode, response.json().error.code]).toEqual([404, 'productNotFound']);
  });
});
