import type { Product } from '@pilas/core/api';
import { findScanRecord, saveAlternatives } from '../storage/scanRecords';
import { saveThumbnail } from '../storage/thumbnails';
import type { AppContext } from './appContext';
import { fetchAlternatives } from './productsApi';

/**
 * Downloads the alternatives and thumbnails of the History row of `barcode`, so that it later opens
 * without a request. Calls `onProgress` after each write, and rejects when the alternatives fail to load.
 */
export async function completeSnapshot(
  context: AppContext,
  barcode: string,
  onProgress: () => void,
): Promise<void> {
  const { api, database } = context;
  const product = (await findScanRecord(database, barcode))?.product;
  if (!product) return;

  async function storeThumbnail({ imageUrl }: Product) {
    if (!imageUrl) return;
    // The category illustration replaces a thumbnail that cannot be downloaded.
    const dataUri = await api.getImageDataUri(imageUrl).catch(() => null);
    if (!dataUri) return;
    await saveThumbnail(database, { barcode, imageUrl, dataUri });
    onProgress();
  }

  async function storeAlternatives({ categoryId, scoreResult }: Product) {
    const canHaveAlternatives = categoryId !== null && scoreResult.status === 'scored';
    const alternatives = canHaveAlternatives ? await fetchAlternatives(api, barcode) : [];
    await saveAlternatives(database, barcode, alternatives);
    onProgress();
    await Promise.all(alternatives.map(storeThumbnail));
  }

  await Promise.all([storeThumbnail(product), storeAlternatives(product)]);
}
