import type { TFunction } from 'i18next';

/** Returns "a, b and c". Hermes has no Intl.ListFormat. */
export function joinList(t: TFunction, items: string[]): string {
  if (items.length < 2) return items.join('');
  return t('product.listPair', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}
