import { computeCheckDigit } from '@pilas/core/barcode';
import type { NutrientAmounts } from '@pilas/core/nutrients';
import { emptyDeclaredTags } from '@pilas/core/product';
import { buildProduct } from '../../test/fixtures/build-product.ts';
import type { ProductRecord } from '../src/products/product-record.ts';

export type RecordOverrides = Partial<Omit<ProductRecord, 'nutrients'>> & {
  nutrients?: Partial<NutrientAmounts>;
};

const {
  scoreResult,
  scoreDetails,
  additiveCodes,
  allergenTags,
  traceTags,
  createdAt,
  updatedAt,
  ...defaults
} = buildProduct();
const { hasSweeteners, ...defaultAmounts } = defaults.nutrients;

/** Returns a valid EAN-13 in the GS1 demonstration range 952. */
export function createBarcode(serialNumber: number): string {
  const digits = `952${String(serialNumber).padStart(9, '0')}`;
  return `${digits}${computeCheckDigit(digits)}`;
}

/** Builds the record of a published, curated product that scores 100 unless `overrides` change it. */
export function buildProductRecord({ nutrients, ...overrides }: RecordOverrides = {}): ProductRecord {
  return {
    ...defaults,
    barcode: createBarcode(1),
    declaredTags: emptyDeclaredTags,
    ...overrides,
    nutrients: { ...defaultAmounts, ...nutrients },
  };
}
