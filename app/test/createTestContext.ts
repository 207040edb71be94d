import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../test/fakes/fake-billing';
import { createAppContext } from '../src/services/appContext';
import { saveScanRecord } from '../src/storage/scanRecords';
import { writeSettings } from '../src/storage/settings';
import { apiUrl, createFakeApi } from './fakeApi';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createSqlJsConnection } from './sqlJsConnection';

/**
 * Builds fake services on an empty SQLite database, past onboarding.
 * `history` lists `{ product, scannedAt? }`; `store` is the initial state of the fake Billing.
 */
export async function createTestContext({
  products = [],
  alternatives = {},
  history = [],
  settings = {},
  isSubscriber = false,
  store = {},
} = {}) {
  const fakeApi = createFakeApi({ products, alternatives });
  const connection = await createSqlJsConnection();
  const services = {
    apiUrl,
    fetch: fakeApi.fetch,
    openDatabase: async () => connection,
    createId: randomUUID,
    billing: createFakeBilling({ isSubscribed: isSubscriber, ...store }),
    photoFiles: createFakePhotoFiles(),
    playBeep: jest.fn(),
    vibrate: jest.fn(),
    setNativeTheme: jest.fn(),
    shareText: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    clearImageCache: jest.fn(async () => undefined),
  };

  const context = await createAppContext(services);
  const now = Date.now();
  await context.database.runTransaction(async (transaction) => {
    const entitlement = { entitlementActive: isSubscriber, entitlementCheckedAt: now };
    await writeSettings(transaction, { disclaimerAccepted: true, ...entitlement, ...settings });
    for (const [index, { product, scannedAt = now - index }] of history.entries()) {
      await saveScanRecord(transaction, { id: randomUUID(), product, scannedAt });
    }
  });
  return { ...context, fakeApi, connection };
}
