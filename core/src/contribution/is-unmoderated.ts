import type { Product } from '../api/products.ts';

/** True while the product shows the community badge. */
export function isUnmoderated({ source, moderatedAt }: Pick<Product, 'source' | 'moderatedAt'>): boolean {
  return source === 'community' && moderatedAt === null;
}
