import { submitContributionResponseSchema } from '@pilas/core/api';
import { emptyDeclaredTags } from '@pilas/core/product';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildProductRecord, createBarcode } from '../../test/build-product-record.ts';
import { setUpContributionFixture } from '../../test/contribution-fixture.ts';
import { completeDraft, createContributor } from '../../test/contributor.ts';
import { saveProduct } from '../products/product-repository.ts';

const fixture = setUpContributionFixture();
const barcode = createBarcode(1);

let baseUrl;
let contributor;
let otherInstall;

beforeEach(async () => {
  baseUrl = await fixture.startServer();
  contributor = createContributor(baseUrl);
  otherInstall = createContributor(baseUrl);
});

function expireReservations() {
  return fixture.query(`UPDATE contributions SET created_at = now() - interval '1 hour'`);
}

describe('submitting a new product', () => {
  it('publishes a submitted product to other installs', async () => {
    expect((await contributor.getProduct(barcode)).status).toBe(404);
    const { id } = (await contributor.upload(barcode)).body;
    const { extracted } = await contributor.waitForExtraction(id);

    const { body } = await contributor.submit(id, { ...extracted, name: 'Rosquitas caleñas' });

    const expectedProduct = { name: 'Rosquitas caleñas', source: 'community', moderatedAt: null };
    expect(submitContributionResponseSchema.parse(body)).toMatchObject(expectedProduct);
    expect((await otherInstall.getProduct(barcode)).body).toMatchObject(expectedProduct);
  });

  it('stores absent nutrients as unknown', async () => {
    const { body } = await contributor.contribute(barcode, { name: 'Pan', nutrients: { energyKcal: 250 } });

    expect(body).toMatchObject({ nutrients: { sodiumMg: null }, scoreResult: { status: 'incomplete' } });
  });

  it('derives allergens from the list and marks it unmoderated', async () => {
    const { body } = await contributor.contribute(barcode);

    expect(body).toMatchObject({ allergenTags: ['milk'], hasUnmoderatedIngredients: true });
  });

  it('infers a liquid from the quantity when the draft does not say', async () => {
    const { body } = await contributor.contribute(barcode, { ...completeDraft, quantity: '330 ml' });

    expect(body.isLiquid).toBe(true);
  });

  it('ignores fields that the server derives', async () => {
    const draft = { ...completeDraft, source: 'curated', moderatedAt: '2026-01-01', allergenTags: [] };

    const { body } = await contributor.contribute(barcode, draft);

    expect(body).toMatchObject({ source: 'community', moderatedAt: null, allergenTags: ['milk'] });
  });

  it('refuses a URL in the name and publishes nothing', async () => {
    const response = await contributor.contribute(barcode, { ...completeDraft, name: 'www.ofertas.example' });

    expect(response).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining('containsUrl') } },
    });
    expect((await contributor.getProduct(barcode)).status).toBe(404);
  });

  it('answers retried submissions alike, with one revision', async () => {
    const { id } = (await contributor.upload(barcode)).body;

    const [first, second] = await Promise.all([contributor.submit(id), contributor.submit(id)]);

    expect(first.status).toBe(200);
    expect(second).toEqual(first);
    expect(await fixture.query('SELECT FROM product_revisions')).toHaveLength(1);
  });

  it('refuses another draft for a submitted contribution', async () => {
    const { id } = await contributor.contribute(barcode);

    const { body } = await contributor.submit(id, { ...completeDraft, name: 'Achiras' });

    expect(body.error.code).toBe('alreadySubmitted');
  });

  it("refuses another install's contribution", async () => {
    const { id } = (await contributor.upload(barcode)).body;

    expect((await otherInstall.submit(id)).status).toBe(404);
  });

  it('refuses a new upload while the complete product awaits a moderator', async () => {
    await contributor.contribute(barcode);

    expect(await otherInstall.upload(barcode)).toMatchObject({
      status: 409,
      body: { error: { code: 'alreadySubmitted' } },
    });
  });

  it('accepts a late submission when no other install took the barcode', async () => {
    const { id } = (await contributor.upload(barcode)).body;
    await expireReservations();

    expect((await contributor.submit(id)).status).toBe(200);
  });

  it('refuses a late submission when another install took the barcode', async () => {
    const { id } = (await contributor.upload(barcode)).body;
    await expireReservations();
    await otherInstall.upload(barcode);

    expect((await contributor.submit(id)).body.error.code).toBe('alreadySubmitted');
  });
});

describe('completing a product', () => {
  const draft = { name: 'Arepa de maíz', nutrients: { energyKcal: 200, sodiumMg: 300 } };

  function saveIncompleteProduct(overrides = {}) {
    const record = buildProductRecord({
      attribution: 'openFoodFacts',
      nutrients: { sodiumMg: null },
      ...overrides,
    });
    return saveProduct(fixture.database.pool, record);
  }

  it('fills unknown fields at once, with the badge and the original credit', async () => {
    await saveIncompleteProduct();

    expect((await contributor.contribute(barcode, draft)).body).toMatchObject({
      nutrients: { sodiumMg: 300 },
      scoreResult: { status: 'scored' },
      source: 'community',
      moderatedAt: null,
      attribution: 'openFoodFacts',
      hasUnmoderatedIngredients: false,
      hasPendingCorrection: false,
    });
  });

  it('holds a change to a known value', async () => {
    await saveIncompleteProduct({ ingredientsText: 'Maíz, leche.' });

    const { body } = await contributor.contribute(barcode, { ...draft, ingredientsText: 'Maíz.' });

    expect(body).toMatchObject({
      ingredientsText: 'Maíz, leche.',
      allergenTags: ['milk'],
      hasPendingCorrection: true,
    });
  });

  it('leaves the product untouched when the draft only changes known values', async () => {
    const product = await saveIncompleteProduct();

    const { body } = await contributor.contribute(barcode, { name: 'Otra', nutrients: { energyKcal: 1 } });

    expect(body).toEqual({ ...product, hasPendingCorrection: true });
  });

  it('keeps every tag that the source declared under an unmoderated list', async () => {
    const declaredTags = {
      ...emptyDeclaredTags,
      allergenTags: ['milk'],
      traceTags: ['soy'],
      additiveCodes: ['E102'],
    };
    await saveIncompleteProduct({ ingredientsText: null, declaredTags });

    const { body } = await contributor.contribute(barcode, {
      ...draft,
      ingredientsText: 'Maíz, agua, sal. Puede contener leche.',
    });

    expect(body).toMatchObject({
      hasUnmoderatedIngredients: true,
      allergenTags: ['milk'],
      traceTags: ['soy'],
      additiveCodes: ['E102'],
    });
  });

  it('lets a second install complete an incomplete community product', async () => {
    await contributor.contribute(barcode, draft);

    const { body } = await otherInstall.contribute(barcode, {
      ...draft,
      ingredientsText: 'Maíz, agua, sal.',
    });

    expect(body.ingredientsText).toBe('Maíz, agua, sal.');
  });
});

describe('GET /images/:id.jpg', () => {
  it('serves a cacheable thumbnail to any origin, without an install id', async () => {
    const { body } = await contributor.contribute(barcode);

    const response = await fetch(new URL(body.imageUrl, baseUrl));

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=86400, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('does not serve the photo of an unsubmitted contribution', async () => {
    const { id } = (await contributor.upload(barcode)).body;

    expect((await fetch(`${baseUrl}/images/${id}.jpg`)).status).toBe(404);
  });

  it('does not serve the other photos', async () => {
    const { id } = await contributor.contribute(barcode);

    expect((await fetch(`${baseUrl}/images/${id}-nutrition.jpg`)).status).toBe(400);
  });
});
