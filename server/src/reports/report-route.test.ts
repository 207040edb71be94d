import { beforeEach, describe, expect, it } from 'vitest';
import { buildProductRecord, createBarcode } from '../../test/build-product-record.ts';
import { setUpContributionFixture } from '../../test/contribution-fixture.ts';
import { createContributor } from '../../test/contributor.ts';
import { saveProduct } from '../products/product-repository.ts';

const fixture = setUpContributionFixture();
const barcode = createBarcode(1);
const productReport = { kind: 'product', barcode, reason: 'nutrients' };

let reporter;

beforeEach(async () => {
  await saveProduct(fixture.database.pool, buildProductRecord({ barcode }));
  reporter = createContributor(await fixture.startServer());
});

describe('POST /reports', () => {
  it.each([
    productReport,
    { ...productReport, note: 'El sodio es 300 mg' },
    { kind: 'assistantReply', barcode, reason: 'unsafe', reply: 'Es seguro.' },
  ])('stores %j', async (report) => {
    const { status, body } = await reporter.send('/reports', report);

    expect(status).toBe(201);
    expect(await fixture.query('SELECT * FROM reports')).toMatchObject([{ id: body.id, ...report }]);
  });

  it('links neither the install id nor the IP address to the barcode', async () => {
    await reporter.send('/reports', productReport);

    const storedText = JSON.stringify(await fixture.query('SELECT * FROM reports'));
    expect(storedText).not.toMatch(new RegExp(`${reporter.installId}|127\\.0\\.0\\.1`));
    expect(fixture.getLogText()).not.toContain(barcode);
  });

  it('answers 404 for an unknown product', async () => {
    expect((await reporter.send('/reports', { ...productReport, barcode: createBarcode(2) })).status).toBe(
      404,
    );
  });

  it('has a lower rate limit than lookups', async () => {
    const limited = createContributor(await fixture.startServer({ config: { rateLimitPerMinute: 25 } }));
    await limited.send('/reports', productReport);

    expect((await limited.send('/reports', productReport)).body.error.code).toBe('rateLimited');
  });
});
