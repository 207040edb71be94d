import { findAdditive } from '@pilas/core/additives';
import type { Comparison } from '@pilas/core/comparison';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLocale';
import { ComparisonCard } from './ComparisonCard';
import { ComparisonRow } from './ComparisonRow';
import { describeCountCell, describePresenceCell } from './describeCells';

export function AdditivesCard({
  comparison: { additiveCounts, riskyAdditives },
}: {
  comparison: Comparison;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ComparisonCard title={t('product.additives.title')}>
      <ComparisonRow
        label={t('compare.total')}
        cells={additiveCounts.map((cell) => describeCountCell(t, cell))}
      />
      {riskyAdditives.map(({ code, risk, cells }) => (
        <ComparisonRow
          key={code}
          label={`${findAdditive(code)?.name[language] ?? code} · ${t(`product.additives.riskTitles.${risk}`)}`}
          cells={cells.map((cell) => describePresenceCell(t, cell))}
        />
      ))}
    </ComparisonCard>
  );
}
