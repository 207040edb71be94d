import { searchResponseSchema } from '@pilas/core/api';
import { findCategory } from '@pilas/core/categories';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildProductRecord, createBarcode } from '../../test/build-product-record.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { createTestServer } from '../../test/test-server.ts';
import { importProducts, saveProduct } from '../products/product-repository.ts';

const database = await createTestDatabase();
const api = await createTestServer(database);
const incomplete = { nutrients: { sodiumMg: null } };

afterAll(async () => {
  await api.close();
  await database.drop();
});
beforeEach(() => database.pool.query('DELETE FROM products; DELETE FROM search_words'));

/** Each product is a name or a set of overrides. Barcodes ascend in the order given. */
async function addProducts(products) {
  const records = products.map((product, index) =>
    buildProductRecord({
      barcode: createBarcode(index),
      brand: null,
      ...(typeof product === 'string' ? { name: product } : product),
    }),
  );
  await importProducts(database.pool, records);
  return records;
}

async function getPage(query) {
  return searchResponseSchema.parse((await api.sendRequest({ url: '/products', query })).json());
}

async function searchNames(q, query = {}) {
  return (await getPage({ q, ...query })).items.map(({ name }) => name);
}

async function collectBarcodes(query) {
  const { items, nextCursor } = await getPage(query);
  const laterBarcodes = nextCursor ? await collectBarcodes({ ...query, cursor: nextCursor }) : [];
  return [...items.map(({ barcode }) => barcode), ...laterBarcodes];
}

describe('matching', () => {
  it.each([
    ['a brand', 'alpina', 'Yogur'],
    ['any letter case', 'CHOCORAMO', 'Chocoramo'],
    ['missing accents', 'pina colada', 'Piña Colada'],
    ['extra accents', 'chócoramo', 'Chocoramo'],
    ['any word order', 'cola coca', 'Coca-Cola'],
    ['prefixes', 'gall sal', 'Galletas saladas'],
    ['a singular', 'galleta salada', 'Galletas saladas'],
    ['a plural', 'arroces', 'Arroz'],
    ['other stop words', 'las galletas de sal', 'Galletas saladas'],
    ['a missing apostrophe', 'kelloggs', 'Hojuelas'],
    ['a doubled letter', 'chocorramo', 'Chocoramo'],
    ['another spelling', 'yogurt alpina', 'Yogur'],
    ['the same sound', 'arros', 'Arroz'],
    ['a missing letter', 'chocramo', 'Chocoramo'],
    ['transposed letters', 'chocoarmo', 'Chocoramo'],
    ['a wrong letter', 'galketas', 'Galletas saladas'],
    ['two typos', 'chocolramu', 'Chocoramo'],
    ['a typo in a prefix', 'chocorr', 'Chocoramo'],
    ['a missing space', 'cocacola', 'Coca-Cola'],
    ['an extra space', 'choco ramo', 'Chocoramo'],
    ['a category and a name', 'gaseosa coca', 'Coca-Cola'],
    ['one extra word of three', 'galletas saladas taco', 'Galletas saladas'],
  ])('finds a product by %s', async (_kind, q, expectedName) => {
    await addProducts([
      'Chocoramo',
      'Piña Colada',
      'Galletas saladas',
      'Arroz',
      { name: 'Coca-Cola', categoryId: 'sodas' },
      { name: 'Yogur', brand: 'Alpina' },
      { name: 'Hojuelas', brand: "Kellogg's" },
    ]);

    expect(await searchNames(q)).toEqual([expectedName]);
  });

  it('requires both words of two', async () => {
    await addProducts(['Leche entera', 'Pan integral']);

    expect(await searchNames('leche integral')).toEqual([]);
  });

  it('does not take a short existing word for a typo', async () => {
    await addProducts(['Papas fritas', 'Uvas pasas']);

    expect(await searchNames('papas')).toEqual(['Papas fritas']);
  });

  it.each(['pending', 'rejected'])('omits a %s product', async (status) => {
    await addProducts([{ name: 'Kumis', status }]);

    expect(await searchNames('kumis')).toEqual([]);
  });

  it('follows a change of name', async () => {
    const [record] = await addProducts(['Kumis']);

    await saveProduct(database.pool, { ...record, name: 'Masato' });

    expect([await searchNames('kumis'), await searchNames('mazato')]).toEqual([[], ['Masato']]);
  });

  it('finds any stored name by its own text', async () => {
    const nameArbitrary = fc
      .string({ unit: 'grapheme', maxLength: 15 })
      .map((text) => `Pan ${text}`.slice(0, 90));
    const names = fc.sample(nameArbitrary, { seed: 1, numRuns: 60 }).map((name) => name.toWellFormed());
    const records = await addProducts(names);

    for (const { name, barcode } of records) expect(await collectBarcodes({ q: name })).toContain(barcode);
  });
});

describe('special characters', () => {
  it.each(['%', '_', '%%', "'", '"', '\\', ':*', '!&|()', "' OR 1=1 --", 'l_che%x'])(
    'gives %s no special meaning',
    async (q) => {
      await addProducts(['Leche entera']);

      expect(await searchNames(q)).toEqual([]);
    },
  );

  it('matches a percent sign as text', async () => {
    await addProducts(['Cacao 100%', 'Cacao 1000 g']);

    expect(await searchNames('cacao 100%')).toEqual(['Cacao 100%']);
  });

  it('finds a name that has quotes and underscores', async () => {
    await addProducts([`Pan "D'Oro" extra_fino`]);

    expect(await searchNames(`"d'oro" extra_fino`)).toHaveLength(1);
  });
});

describe('order', () => {
  it('puts better matches first', async () => {
    const expectedNames = [
      'Galleta',
      'Galleta wafer',
      'Helado galleta',
      'Galletazo',
      'Mini galletazo',
      'Gayeta',
      'Galeta',
    ];
    await addProducts(expectedNames.toReversed());

    expect(await searchNames('galleta')).toEqual(expectedNames);
  });

  it('puts scored products before incomplete ones', async () => {
    await addProducts([{ name: 'Kumis light', ...incomplete }, 'Kumis natural entero']);

    expect(await searchNames('kumis')).toEqual(['Kumis natural entero', 'Kumis light']);
  });

  it('puts shorter names first', async () => {
    await addProducts(['Kumis natural entero', 'Kumis light']);

    expect(await searchNames('kumis')).toEqual(['Kumis light', 'Kumis natural entero']);
  });
});

describe('categories', () => {
  beforeEach(() =>
    addProducts([
      { name: 'Limón sin datos', categoryId: 'sodas', ...incomplete },
      { name: 'Limón dulce', categoryId: 'sodas', nutrients: { sugarsG: 10 } },
      { name: 'Limón natural', categoryId: 'juices' },
      { name: 'Limón wafer', categoryId: 'cookies' },
    ]),
  );

  it('filters by a leaf', async () => {
    expect(await searchNames('limon', { categoryId: 'juices' })).toEqual(['Limón natural']);
  });

  it('filters by a parent', async () => {
    expect(await searchNames('limon', { categoryId: findCategory('sodas').parentId })).toHaveLength(3);
  });

  it('lists a category by score when there is no text', async () => {
    const names = await searchNames('', { categoryId: findCategory('sodas').parentId });

    expect(names).toEqual(['Limón natural', 'Limón dulce', 'Limón sin datos']);
  });

  it('returns nothing without text or a category', async () => {
    expect(await getPage({ q: ' ', categoryId: '', cursor: '' })).toEqual({ items: [], nextCursor: null });
  });
});

describe('pagination', () => {
  const names = [
    'Galleta',
    'Galleta wafer',
    'Helado galleta',
    'Galletazo',
    'Mini galletazo',
    'Gayeta',
    'Galeta',
  ];
  const products = Array.from({ length: 150 }, (_, index) => ({
    name: `${names[index % names.length]} salada${' fina'.repeat(index % 2)}`,
    brand: index % 5 === 0 ? 'Dorada' : null,
    categoryId: 'cookies',
    nutrients: { sodiumMg: index % 3 === 0 ? null : index },
  }));

  it.each([
    { q: 'galleta' },
    { q: 'galleta salada' },
    { q: 'sal' },
    { q: 'galleta salada taco' },
    { categoryId: 'cookies' },
  ])('returns every match of %o once', async (query) => {
    const records = await addProducts(products);

    expect((await collectBarcodes(query)).sort()).toEqual(records.map(({ barcode }) => barcode));
  });

  it.each([
    ['sa', 52],
    ['sabor', 52],
    ['kumis sa', 26],
    ['kumis sabor', 26],
    ['kunis s', 26],
  ])('returns every match of "%s" once when a prefix has many completions', async (q, expectedCount) => {
    const flavors = [...'abcdefghijklmnopqrstuvwxyz'].map((letter) => `sabor${letter}a`);
    await addProducts([
      'Kumis light',
      ...flavors.flatMap((flavor) => [`Kumis ${flavor}`, `${flavor} masato`]),
    ]);

    const barcodes = await collectBarcodes({ q });

    expect([barcodes.length, new Set(barcodes).size]).toEqual([expectedCount, expectedCount]);
  });

  it('has no cursor when the last page is exactly full', async () => {
    await addProducts(Array(20).fill('Kumis'));

    expect((await getPage({ q: 'kumis' })).nextCursor).toBeNull();
  });

  it('repeats nothing when a better match is added between pages', async () => {
    await addProducts(Array(21).fill('Kumis light'));
    const { nextCursor } = await getPage({ q: 'kumis' });
    await saveProduct(database.pool, buildProductRecord({ barcode: createBarcode(99), name: 'Kumis' }));

    expect(await collectBarcodes({ q: 'kumis', cursor: nextCursor })).toEqual([createBarcode(20)]);
  });
});

it.each([{ q: 'a'.repeat(101) }, { q: 'a\0' }, { categoryId: 'unknown' }, { q: 'pan', cursor: 'unknown' }])(
  'refuses %o',
  async (query) => {
    expect((await api.sendRequest({ url: '/products', query })).statusCode).toBe(400);
  },
);
