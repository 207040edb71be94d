import type { Queryable } from '@pilas/server/database/pool';
import { importProducts } from '@pilas/server/products/product-repository';
import { sampleProducts } from './sample-products.ts';

export { sampleBarcodes } from './sample-barcodes.ts';
export { sampleProducts };

/** Writes the sample products in one statement. It is idempotent. */
export async function seedSampleCatalog(pool: Queryable): Promise<void> {
  await importProducts(pool, sampleProducts);
}
