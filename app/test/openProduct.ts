import { screen } from '@testing-library/react-native';
import { emptyHealthProfile } from '@pilas/core/alerts';
import { enterBarcode, renderApp } from './renderApp';

/** Scans `product` and waits for its screen. `profile` holds parts of a health profile; the rest goes to `renderApp`. */
export async function openProduct(product, { profile = {}, alternatives = [], ...options } = {}) {
  const context = await renderApp({
    products: [product, ...alternatives],
    alternatives: { [product.barcode]: alternatives },
    settings: { healthProfile: { ...emptyHealthProfile, ...profile } },
    ...options,
  });
  await scanProduct(product);
  return context;
}

export async function scanProduct({ barcode }) {
  await enterBarcode(barcode);
  await screen.findByLabelText(`Copy the barcode ${barcode}`);
}
