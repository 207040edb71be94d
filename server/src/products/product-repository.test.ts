import { productSchema } from '@pilas/core/api';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildProductRecord, createBarcode } from '../../test/build-product-record.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { withTransaction } from '../database/transaction.ts';
import { findProduct, findProductRecord, importProducts, saveProduct } from './product-repository.ts';

const database = await createTestDatabase();
const { pool } = database;
const barcode = createBarcode(1);

afterAll(() => database.drop());
beforeEach(() => pool.query('DELETE FROM products'));

describe('saveProduct', () => {
  it('returns the product with its assessment', async () => {
    const product = await saveProduct(
      pool,
      buildProductRecord({ nutrients: { energyKcal: 400, satFatG: 12 } }),
    );

    expect(productSchema.parse(product)).toEqual(product);
    expect(product.scoreResult).toMatchObject({ score: 75, seals: ['saturatedFat'], computedVersion: 1 });
  });

  it('stores facts that read back unchanged', async () => {
    const record = buildProductRecord({
      name: `Ñame "d'oro" \\ 100%`,
      servingSize: 12.3,
      moderatedAt: '2026-03-01T10:20:30.456Z',
      nutrients: { totalFatG: 0, satFatG: null },
    });

    await saveProduct(pool, record);

    expect(await findProductRecord(pool, barcode)).toEqual(record);
  });

  it('keeps createdAt when it replaces a product', async () => {
    const { createdAt } = await saveProduct(pool, buildProductRecord());

    const product = await saveProduct(pool, buildProductRecord({ name: 'Arepa de yuca' }));

    expect(product).toMatchObject({ name: 'Arepa de yuca', createdAt });
  });

  it("is rolled back with the caller's transaction", async () => {
    const transaction = withTransaction(pool, async (client) => {
      await saveProduct(client, buildProductRecord());
      throw new Error('Injected failure');
    });

    await expect(transaction).rejects.toThrow('Injected failure');
    expect(await findProduct(pool, barcode)).toBeNull();
  });
});

describe('importProducts', () => {
  it('counts each outcome', async () => {
    const [first, second, third, fourth] = [1, 2, 3, 4].map((serialNumber) =>
      buildProductRecord({ barcode: createBarcode(serialNumber) }),
    );
    await importProducts(pool, [first, second]);
    await saveProduct(pool, { ...third, source: 'community' });

    const counts = await importProducts(pool, [first, { ...second, name: 'Kumis' }, third, fourth]);

    expect(counts).toEqual({ inserted: 1, updated: 1, unchanged: 1, protected: 1 });
  });

  it('writes no new row version for equal facts', async () => {
    const readRowVersion = async () => (await pool.query('SELECT xmin, ctid FROM products')).rows;
    await importProducts(pool, [buildProductRecord()]);
    const rowVersion = await readRowVersion();

    await importProducts(pool, [buildProductRecord()]);

    expect(await readRowVersion()).toEqual(rowVersion);
  });

  it.each([{ source: 'community' }, { moderatedAt: '2026-03-01T10:20:30.456Z' }, { status: 'rejected' }])(
    'does not overwrite a product with %o',
    async (overrides) => {
      const record = buildProductRecord(overrides);
      await saveProduct(pool, record);

      await importProducts(pool, [buildProductRecord({ name: 'Kumis' })]);

      expect(await findProductRecord(pool, barcode)).toEqual(record);
    },
  );

  it('uses the last of several records with one barcode', async () => {
    await importProducts(pool, [buildProductRecord(), buildProductRecord({ name: 'Kumis' })]);

    expect(await findProduct(pool, barcode)).toMatchObject({ name: 'Kumis' });
  });
});
