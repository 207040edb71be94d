import type { search as spanish } from '../es/search';

export const search: typeof spanish = {
  placeholder: 'Product or brand',
  browse: 'Browse by category',
  allCategories: 'All',
  locked: {
    title: 'Search without scanning',
    message: 'With a subscription, you can find products by name, brand or category.',
    action: 'Upgrade to search',
  },
  none: {
    title: 'No results for “{{query}}”',
    emptyCategory: 'No products here yet',
    scanToAdd: 'If you have one at hand, scan it and add it.',
    scan: 'Scan a product',
    otherCategories: 'It may be in another category.',
    searchEverywhere: 'Search all categories',
  },
  offline: 'Search needs mobile data or Wi-Fi.',
  failed: { title: 'We could not search', message: 'The fault is ours. Try again in a moment.' },
  nextPageFailed: 'We could not load more products.',
};
