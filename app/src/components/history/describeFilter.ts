import type { TFunction } from 'i18next';
import type { HistoryFilter } from '../../storage/historyList';
import { ratingColors, type TextColor } from '../../theme';

export const filterColors: Record<HistoryFilter, TextColor> = {
  all: 'text',
  favorites: 'primary',
  ...ratingColors,
  unscored: 'textSecondary',
};

export function describeFilter(t: TFunction, filter: HistoryFilter): string {
  return filter === 'all' || filter === 'favorites' || filter === 'unscored'
    ? t(`history.filters.${filter}`)
    : t(`common.ratings.${filter}`);
}
