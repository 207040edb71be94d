import { buildProduct } from '../../../test/fixtures/build-product';
import { createTestContext } from '../../test/createTestContext';
import { createErrorResponse, createTextResponse, waitForAbort } from '../../test/fakeApi';
import { StorageError } from '../storage/database';
import { addOwnContribution } from '../storage/ownContributions';
import { findScanRecord } from '../storage/scanRecords';
import { readSettings } from '../storage/settings';
import { scanBarcode } from './scanBarcode';

const product = buildProduct();
const { barcode } = product;
const usedQuota = { freeScansUsed: 1 };

async function readFreeScansUsed({ database }) {
  return (await readSettings(database)).freeScansUsed;
}

describe('quota', () => {
  it('counts the first found product', async () => {
    const context = await createTestContext({ products: [product] });

    await scanBarcode(context, [barcode]);

    expect(await readFreeScansUsed(context)).toBe(1);
  });

  it('does not count an unknown barcode', async () => {
    const context = await createTestContext();

    await scanBarcode(context, [barcode]);

    expect(await readFreeScansUsed(context)).toBe(0);
  });

  it('reports an unknown barcode as not found when the quota is used', async () => {
    const context = await createTestContext({ settings: usedQuota });

    expect(await scanBarcode(context, [barcode])).toEqual({ status: 'notFound', barcode });
  });

  it('saves nothing of a product behind the paywall', async () => {
    const context = await createTestContext({ products: [product], settings: usedQuota });

    expect(await scanBarcode(context, [barcode])).toEqual({
      status: 'paywall',
      barcode,
      isIncomplete: false,
    });
    expect(await findScanRecord(context.database, barcode)).toBeNull();
  });

  it('tells the paywall that the product is incomplete', async () => {
    const incompleteProduct = buildProduct({ nutrients: { sodiumMg: null } });
    const context = await createTestContext({ products: [incompleteProduct], settings: usedQuota });

    expect(await scanBarcode(context, [barcode])).toMatchObject({ status: 'paywall', isIncomplete: true });
  });

  it("opens the user's own contribution when the quota is used", async () => {
    const context = await createTestContext({ products: [product], settings: usedQuota });
    await addOwnContribution(context.database, barcode);

    expect(await scanBarcode(context, [barcode])).toMatchObject({ status: 'opened' });
  });

  it('admits one of two concurrent scans', async () => {
    const otherProduct = buildProduct({ barcode: '9520000000028' });
    const context = await createTestContext({ products: [product, otherProduct] });

    const outcomes = await Promise.all([
      scanBarcode(context, [barcode]),
      scanBarcode(context, [otherProduct.barcode]),
    ]);

    expect(outcomes.map(({ status }) => status)).toEqual(['opened', 'paywall']);
  });

  it('keeps the free scan when the history row cannot be written', async () => {
    const context = await createTestContext({ products: [product] });
    await context.database.runScript(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON scan_records BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );

    await expect(scanBarcode(context, [barcode])).rejects.toThrow(StorageError);

    expect(await readFreeScansUsed(context)).toBe(0);
  });
});

describe('a barcode that is in History', () => {
  const history = [{ product, scannedAt: 1000 }];

  it('refreshes its snapshot without the quota', async () => {
    const context = await createTestContext({
      products: [{ ...product, name: 'Nuevo' }],
      history,
      settings: usedQuota,
    });

    await scanBarcode(context, [barcode]);

    expect((await findScanRecord(context.database, barcode)).product.name).toBe('Nuevo');
  });

  it('opens from its snapshot when offline', async () => {
    const context = await createTestContext({ history, settings: usedQuota });
    context.fakeApi.isOffline = true;

    expect(await scanBarcode(context, [barcode])).toEqual({ status: 'opened', barcode, isFresh: false });
  });
});

describe('a failed lookup', () => {
  it.each([
    ['a 503', createErrorResponse(503, 'serviceUnavailable')],
    ['a Wi-Fi login page with status 200', createTextResponse('<html>Log in</html>', 200)],
    ['a Wi-Fi login page with status 404', createTextResponse('<html>Log in</html>', 404)],
    ['a 404 for an unknown route', createErrorResponse(404, 'routeNotFound')],
    ['JSON that is not a product', createTextResponse('{"login":true}', 200)],
  ])('is no connection and uses no quota after %s', async (_, response) => {
    const context = await createTestContext();
    context.fakeApi.addRoute('GET', /products/, () => response);

    expect(await scanBarcode(context, [barcode])).toEqual({ status: 'noConnection' });
    expect(await readFreeScansUsed(context)).toBe(0);
  });

  it('is no connection after 10 s without a response', async () => {
    const context = await createTestContext();
    context.fakeApi.addRoute('GET', /products/, waitForAbort);
    jest.useFakeTimers();

    const outcome = scanBarcode(context, [barcode]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toEqual({ status: 'noConnection' });
  });
});
