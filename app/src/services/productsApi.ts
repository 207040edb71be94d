import {
  alternativesResponseSchema,
  maxAlternativeCount,
  productSchema,
  type Product,
} from '@pilas/core/api';
import { hasErrorCode, type ApiClient } from './apiClient';

/** Returns the product of the first of `keys` that the catalog has, or null when it has none. */
export async function fetchProduct(
  api: ApiClient,
  keys: string[],
  signal?: AbortSignal,
): Promise<Product | null> {
  for (const key of keys) {
    try {
      return await api.getJson(`/products/${key}`, productSchema, { signal });
    } catch (error) {
      if (!hasErrorCode(error, 'productNotFound')) throw error;
    }
  }
  return null;
}

/** Requests more alternatives than are displayed, so that five remain after filtering by the user's alerts. */
export async function fetchAlternatives(api: ApiClient, barcode: string): Promise<Product[]> {
  const path = `/products/${barcode}/alternatives?limit=${maxAlternativeCount}`;
  return (await api.getJson(path, alternativesResponseSchema)).items;
}
