import type { history as spanish } from '../es/history';

export const history: typeof spanish = {
  clearAll: 'Clear all',
  clearConfirmation: {
    title: 'Clear your whole history?',
    message: 'Every product is deleted from this phone, including your favorites. This cannot be undone.',
    action: 'Clear history',
  },
  cleared: 'History cleared',
  deleted_one: 'Product deleted',
  deleted_other: '{{count}} products deleted',
  undo: 'Undo',
  search: 'Name or brand',
  filters: { all: 'All', favorites: 'Favorites', unscored: 'No score' },
  today: 'Today',
  yesterday: 'Yesterday',
  favorite: 'Favorite',
  empty: {
    title: 'Scan your first product',
    message: 'What you scan stays here, only on your phone, and opens even without a signal.',
    action: 'Scan a product',
  },
  noMatch: {
    title: 'Nothing here',
    message: 'No product in your history matches this search or filter.',
    action: 'Show all history',
  },
  noFavorites: {
    title: 'No favorites yet',
    message: 'Tap the heart on a product to keep it at hand for your next shopping trip.',
  },
  actions: {
    openMenu: 'Options for {{name}}',
    compare: 'Compare with another',
    delete: 'Delete',
  },
  unreadable: {
    message: 'We could not read the saved copy',
    refreshLabel: 'Refresh {{name}}',
  },
  selection: {
    title: 'Select products',
    count_one: '{{count}} selected',
    count_other: '{{count}} selected',
    compare: 'Compare',
    compareHint: 'Select 2 or 3',
    delete: 'Delete selected',
  },
  summary: {
    title: 'Last 30 days',
    productCount_one: '{{count}} product',
    productCount_other: '{{count}} products',
    percent: '{{value}}%',
    sealsTitle: 'Most frequent seals',
    sealShare: '{{count}} of {{total}}',
    noSeals: 'We found no seals on these products.',
    sealsNote: 'Products with incomplete data may have seals that we did not count.',
    lowestTitle: 'Lowest scores',
    alternatives: 'See alternatives',
    alternativesLabel: 'See alternatives to {{name}}',
    note: 'Each product that you scanned counts once. This does not measure what you eat.',
    empty: {
      title: 'No scans in 30 days',
      message: 'Scan your groceries to see their ratings and most frequent seals here.',
    },
  },
};
