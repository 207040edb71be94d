import type { Product } from '@pilas/core/api';
import { decideQuota, isEntitlementCurrent } from '@pilas/core/subscription';
import { isOwnContribution } from '../storage/ownContributions';
import { findScanRecord, moveScanRecordToTop, saveScanRecord } from '../storage/scanRecords';
import { readSettings, writeSettings } from '../storage/settings';
import type { AppContext } from './appContext';
import { fetchProduct } from './productsApi';

export type ScanOutcome =
  /** The product is in History under `barcode`. `isFresh` is false when only its snapshot was available. */
  | { status: 'opened'; barcode: string; isFresh: boolean }
  | { status: 'paywall'; barcode: string; isIncomplete: boolean }
  | { status: 'notFound'; barcode: string }
  | { status: 'noConnection' };

/** Looks `keys` up, applies the quota to a found product and records it in History. */
export async function scanBarcode(
  context: AppContext,
  keys: [string, ...string[]],
  signal?: AbortSignal,
): Promise<ScanOutcome> {
  let product: Product | null;
  try {
    product = await fetchProduct(context.api, keys, signal);
  } catch {
    return signal?.aborted ? { status: 'noConnection' } : reopenSnapshot(context, keys);
  }
  return product ? admitProduct(context, product) : { status: 'notFound', barcode: keys[0] };
}

/** Applies the quota. The increment and the history row are one transaction. */
export function admitProduct({ database, services }: AppContext, product: Product): Promise<ScanOutcome> {
  const { barcode } = product;
  return database.runTransaction(async (transaction) => {
    const settings = await readSettings(transaction);
    const now = Date.now();
    const decision = decideQuota({
      isSubscriber: isEntitlementCurrent(settings, now),
      freeScansUsed: settings.freeScansUsed,
      isInHistory: (await findScanRecord(transaction, barcode)) !== null,
      isOwnContribution: await isOwnContribution(transaction, barcode),
    });
    if (decision === 'paywall') {
      return { status: 'paywall', barcode, isIncomplete: product.scoreResult.status === 'incomplete' };
    }

    if (decision === 'openAndCount')
      await writeSettings(transaction, { freeScansUsed: settings.freeScansUsed + 1 });
    await saveScanRecord(transaction, { id: services.createId(), product, scannedAt: now });
    return { status: 'opened', barcode, isFresh: true };
  });
}

async function reopenSnapshot({ database }: AppContext, keys: string[]): Promise<ScanOutcome> {
  for (const barcode of keys) {
    const record = await findScanRecord(database, barcode);
    if (!record?.product) continue;
    await moveScanRecordToTop(database, barcode, Date.now());
    return { status: 'opened', barcode, isFresh: false };
  }
  return { status: 'noConnection' };
}
