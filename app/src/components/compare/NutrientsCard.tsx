import type { Comparison } from '@pilas/core/comparison';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useLocale';
import { ComparisonCard } from './ComparisonCard';
import { ComparisonRow } from './ComparisonRow';
import { describeNutrientBasis, describeNutrientCell } from './describeCells';

export function NutrientsCard({
  comparison: { bases, hasMixedBases, nutrients },
}: {
  comparison: Comparison;
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const basisTexts = bases.map((basis) => describeNutrientBasis(t, basis));
  if (nutrients.length === 0) return null;

  return (
    <ComparisonCard title={t('compare.sections.nutrients')} note={hasMixedBases ? undefined : basisTexts[0]}>
      {hasMixedBases && (
        <ComparisonRow
          label={t('compare.basis')}
          cells={basisTexts.map((text) => ({ text, color: 'highlight' }))}
        />
      )}
      {nutrients.map(({ key, cells }) => (
        <ComparisonRow
          key={key}
          label={t(`common.nutrients.${key}`)}
          cells={cells.map((cell) => describeNutrientCell(t, formatters, key, cell))}
        />
      ))}
    </ComparisonCard>
  );
}
