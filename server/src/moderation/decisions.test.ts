import { beforeEach, describe, expect, it } from 'vitest';
import { buildProductRecord, createBarcode } from '../../test/build-product-record.ts';
import { setUpContributionFixture } from '../../test/contribution-fixture.ts';
import { completeDraft, createContributor } from '../../test/contributor.ts';
import { deleteExpiredData } from '../contributions/delete-expired-data.ts';
import { listRevisions } from '../contributions/revision-repository.ts';
import { createDiskPhotoStore } from '../photos/disk-photo-store.ts';
import { findProductRecord, importProducts, saveProduct } from '../products/product-repository.ts';
import {
  approveContribution,
  blockInstall,
  editProduct,
  rejectContribution,
  removeProduct,
  restoreRevision,
} from './decisions.ts';

const fixture = setUpContributionFixture();
const barcode = createBarcode(1);
const catalogRecord = buildProductRecord({ barcode, ingredientsText: null, nutrients: { sodiumMg: null } });
const unchangedDraft = { name: catalogRecord.name, nutrients: { energyKcal: 200 } };
const sodiumDraft = { ...unchangedDraft, nutrients: { energyKcal: 200, sodiumMg: 300 } };
const ingredientsDraft = { ...unchangedDraft, ingredientsText: 'Maíz, agua, sal.' };

let pool;
let baseUrl;
let contributor;
let otherInstall;

beforeEach(async () => {
  ({ pool } = fixture.database);
  baseUrl = await fixture.startServer();
  contributor = createContributor(baseUrl);
  otherInstall = createContributor(baseUrl);
});

async function getProduct() {
  return (await otherInstall.getProduct(barcode)).body;
}

describe('approveContribution', () => {
  it('removes the badge and trusts the ingredient list', async () => {
    const { id } = await contributor.contribute(barcode);

    await approveContribution(pool, id);

    expect(await getProduct()).toMatchObject({
      moderatedAt: expect.any(String),
      hasUnmoderatedIngredients: false,
    });
  });

  it('applies a held correction', async () => {
    await saveProduct(pool, catalogRecord);
    const { id } = await contributor.contribute(barcode, {
      ...unchangedDraft,
      nutrients: { energyKcal: 210 },
    });

    await approveContribution(pool, id);

    expect((await getProduct()).nutrients).toMatchObject({ energyKcal: 210, totalFatG: 5 });
  });

  it('keeps what an import changed while a correction was held', async () => {
    await saveProduct(pool, catalogRecord);
    const { id } = await contributor.contribute(barcode, {
      ...unchangedDraft,
      nutrients: { energyKcal: 210 },
    });
    await importProducts(pool, [{ ...catalogRecord, brand: 'Marca nueva' }]);

    await approveContribution(pool, id);

    expect((await getProduct()).brand).toBe('Marca nueva');
  });

  it("leaves another contribution's ingredient list unmoderated", async () => {
    await saveProduct(pool, catalogRecord);
    const { id } = await contributor.contribute(barcode, sodiumDraft);
    await otherInstall.contribute(barcode, ingredientsDraft);

    await approveContribution(pool, id);

    expect(await getProduct()).toMatchObject({
      ingredientsText: 'Maíz, agua, sal.',
      hasUnmoderatedIngredients: true,
      moderatedAt: null,
    });
  });

  it('lets only one of two concurrent decisions through', async () => {
    const { id } = await contributor.contribute(barcode);

    const results = await Promise.allSettled([approveContribution(pool, id), rejectContribution(pool, id)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('rejectContribution', () => {
  it('hides a new product and its thumbnail', async () => {
    const { id, body } = await contributor.contribute(barcode);

    await rejectContribution(pool, id);

    expect((await otherInstall.getProduct(barcode)).status).toBe(404);
    expect((await fetch(new URL(body.imageUrl, baseUrl))).status).toBe(404);
  });

  it('lets an import replace a rejected new product', async () => {
    await rejectContribution(pool, (await contributor.contribute(barcode)).id);

    await importProducts(pool, [catalogRecord]);

    expect(await findProductRecord(pool, barcode)).toEqual(catalogRecord);
  });

  it('keeps an import from restoring a product that a moderator had removed', async () => {
    await saveProduct(pool, catalogRecord);
    await removeProduct(pool, barcode);
    await rejectContribution(pool, (await contributor.contribute(barcode)).id);

    await importProducts(pool, [catalogRecord]);

    expect((await otherInstall.getProduct(barcode)).status).toBe(404);
  });

  it('frees the barcode, and the next product inherits nothing', async () => {
    await rejectContribution(pool, (await contributor.contribute(barcode)).id);

    const { body } = await otherInstall.contribute(barcode, { name: 'Pan', nutrients: { energyKcal: 250 } });

    expect(body).toMatchObject({ name: 'Pan', brand: null, ingredientsText: null, moderatedAt: null });
  });

  it('restores the previous revision of a completed product', async () => {
    await saveProduct(pool, catalogRecord);
    const { id } = await contributor.contribute(barcode, sodiumDraft);

    await rejectContribution(pool, id);

    expect(await findProductRecord(pool, barcode)).toEqual(catalogRecord);
  });

  it('keeps the values of a later contribution', async () => {
    await saveProduct(pool, catalogRecord);
    const { id } = await contributor.contribute(barcode, sodiumDraft);
    await otherInstall.contribute(barcode, ingredientsDraft);

    await rejectContribution(pool, id);

    expect(await getProduct()).toMatchObject({
      nutrients: { sodiumMg: null },
      ingredientsText: 'Maíz, agua, sal.',
    });
  });

  it('tells the contributor, and refuses a new submission', async () => {
    const { id } = await contributor.contribute(barcode);

    await rejectContribution(pool, id);

    expect((await contributor.getContribution(id)).body).toEqual({
      status: 'rejected',
      rejectionReason: 'moderator',
    });
    expect((await contributor.submit(id)).body.error.code).toBe('contributionRejected');
  });

  it('has the photos deleted', async () => {
    await rejectContribution(pool, (await contributor.contribute(barcode)).id);

    await deleteExpiredData(pool, createDiskPhotoStore(fixture.photoDirectory));

    expect(await fixture.listPhotoFiles()).toEqual([]);
  });

  it('keeps every revision', async () => {
    await saveProduct(pool, catalogRecord);

    await rejectContribution(pool, (await contributor.contribute(barcode, sodiumDraft)).id);

    const revisions = await listRevisions(pool, barcode);
    expect(revisions.map(({ cause, record }) => [cause, record.nutrients.sodiumMg])).toEqual([
      ['rejection', null],
      ['contribution', 300],
      ['catalog', null],
    ]);
  });
});

describe('blockInstall', () => {
  it('refuses further uploads', async () => {
    await blockInstall(pool, contributor.installId);

    expect(await contributor.upload(barcode)).toMatchObject({
      status: 403,
      body: { error: { code: 'installBlocked' } },
    });
  });

  it('rejects pending contributions and keeps approved ones', async () => {
    await approveContribution(pool, (await contributor.contribute(barcode)).id);
    await contributor.contribute(createBarcode(2));

    await blockInstall(pool, contributor.installId);

    expect((await getProduct()).name).toBe(completeDraft.name);
    expect((await otherInstall.getProduct(createBarcode(2))).status).toBe(404);
  });

  it('frees reserved barcodes', async () => {
    await contributor.upload(barcode);

    await blockInstall(pool, contributor.installId);

    expect((await otherInstall.upload(barcode)).status).toBe(202);
  });
});

describe('direct changes', () => {
  it('refuses an edit that would approve pending values unseen', async () => {
    await contributor.contribute(barcode);

    await expect(editProduct(pool, barcode, (record) => record)).rejects.toMatchObject({
      code: 'hasPendingContributions',
    });
  });

  it('refuses to restore a rejected contribution', async () => {
    await rejectContribution(pool, (await contributor.contribute(barcode)).id);
    const revision = (await listRevisions(pool, barcode)).find(({ cause }) => cause === 'contribution');

    await expect(restoreRevision(pool, barcode, revision.id)).rejects.toMatchObject({ code: 'notFound' });
  });
});
