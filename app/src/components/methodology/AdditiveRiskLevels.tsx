import { additiveRisks, type AdditiveRisk } from '@pilas/core/additives';
import type { ScoringRules } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useLocale';
import { riskColors } from '../product/AdditiveRiskBadge';
import { formatPoints } from '../../i18n/formatAmounts';
import { AppText } from '../ui';
import { DefinitionList } from './DefinitionList';

const descendingRisks = [...additiveRisks].reverse();

export function AdditiveRiskLevels({ weight }: { weight: ScoringRules['weights']['additives'] }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const pointsByRisk: Partial<Record<AdditiveRisk, number>> = {
    high: -weight.highRiskPoints,
    moderate: -weight.moderateRiskPoints,
  };

  return (
    <>
      <AppText>{t('methodology.additives.introduction')}</AppText>
      <DefinitionList
        definitions={descendingRisks.map((risk) => ({
          term: t(`product.additives.risks.${risk}`),
          termColor: riskColors[risk],
          description: t(`methodology.additives.${risk}`),
          points: { label: formatPoints(formatters, pointsByRisk[risk] ?? 0), color: 'text' },
        }))}
      />
    </>
  );
}
