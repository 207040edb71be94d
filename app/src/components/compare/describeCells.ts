import type { Alert } from '@pilas/core/alerts';
import type { ComparisonCell, Count, NutrientBasis } from '@pilas/core/comparison';
import type { NutrientKey } from '@pilas/core/nutrients';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import { describeBasis, formatNutrientAmount } from '../../i18n/formatAmounts';
import { alertAppearances } from '../summary';
import type { DisplayedCell } from './ComparisonRow';

function describeUnknownCell(t: TFunction): DisplayedCell {
  return { text: t('common.unknown'), color: 'textSecondary' };
}

export function describePresenceCell(
  t: TFunction,
  { value, isBest }: ComparisonCell<boolean | null>,
): DisplayedCell {
  if (value === null) return describeUnknownCell(t);
  return value ? { text: t('compare.present'), color: 'warning' } : { text: t('compare.absent'), isBest };
}

export function describeCountCell(t: TFunction, { value, isBest }: ComparisonCell<Count>): DisplayedCell {
  if (!value.isLowerBound) return { text: String(value.count), isNumeric: true, isBest };
  if (value.count === 0) return describeUnknownCell(t);
  return { text: t('compare.atLeast', { count: value.count }), isBest };
}

export function describeNutrientCell(
  t: TFunction,
  formatters: Formatters,
  nutrient: NutrientKey,
  { value, isBest }: ComparisonCell<number | null>,
): DisplayedCell {
  if (value === null) return describeUnknownCell(t);
  // A narrow column must be able to wrap before the unit.
  const text = formatNutrientAmount(formatters, nutrient, value).replace('\u00a0', ' ');
  return { text, isNumeric: true, isBest };
}

export function describeAlertCell(
  t: TFunction,
  { value, isBest }: ComparisonCell<Alert['status']>,
): DisplayedCell {
  const color = value === 'noMatch' ? undefined : alertAppearances[value].color;
  return { text: t(`compare.alertStatuses.${value}`), color, isBest };
}

export function describeNutrientBasis(t: TFunction, { unit, preparation }: NutrientBasis): string {
  const basis = describeBasis(t, unit === 'ml');
  return preparation === 'prepared' ? t('compare.preparedBasis', { basis }) : basis;
}
