import { isBonusKey } from '@pilas/core/explanation';
import type { NutrientKey } from '@pilas/core/nutrients';
import { sealTypes, type FactorKey, type ScoringRules } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useLocale';
import { factorIcons } from '../product/FactorRow';
import { formatNutrientAmount, formatPoints } from '../../i18n/formatAmounts';
import { AppText, Icon } from '../ui';
import { DefinitionList, type Definition } from './DefinitionList';

export function ScoreFormula({ weights }: { weights: ScoringRules['weights'] }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatNumber } = formatters;

  function defineFactor(key: FactorKey, maxPoints: number, description: string): Definition {
    const isBonus = isBonusKey(key);
    return {
      term: t(`product.breakdown.factors.${key}`),
      description,
      graphic: <Icon name={factorIcons[key]} size={22} color="textSecondary" />,
      points: {
        label: t('methodology.score.upTo', {
          points: formatPoints(formatters, isBonus ? maxPoints : -maxPoints),
        }),
        color: isBonus ? 'ratingExcellent' : 'ratingPoor',
      },
    };
  }

  function defineLinearFactor(key: 'saturatedFat' | 'sodium' | 'fiber' | 'protein', nutrient: NutrientKey) {
    const amount = formatNutrientAmount(formatters, nutrient, weights[key].maxAmount);
    return defineFactor(key, weights[key].maxPoints, t('methodology.score.linear', { amount }));
  }

  const sugarsDescription = t('methodology.score.sugars', {
    amount: `${formatNumber(weights.solidSugars.maxAmount, 2)}\u00a0g`,
    liquidAmount: `${formatNumber(weights.liquidSugars.maxAmount, 2)}\u00a0g`,
  });
  const additivesDescription = t('methodology.score.additives', {
    high: formatNumber(weights.additives.highRiskPoints),
    moderate: formatNumber(weights.additives.moderateRiskPoints),
  });
  const sealsDescription = t('methodology.score.seals', { points: formatNumber(weights.pointsPerSeal) });

  return (
    <>
      <AppText>{t('methodology.score.introduction')}</AppText>
      <DefinitionList
        title={t('product.breakdown.penalties')}
        definitions={[
          defineFactor('sugars', weights.solidSugars.maxPoints, sugarsDescription),
          defineLinearFactor('saturatedFat', 'satFatG'),
          defineLinearFactor('sodium', 'sodiumMg'),
          defineFactor('additives', weights.additives.maxPoints, additivesDescription),
          defineFactor('seals', weights.pointsPerSeal * sealTypes.length, sealsDescription),
        ]}
      />
      <DefinitionList
        title={t('product.breakdown.bonuses')}
        definitions={[defineLinearFactor('fiber', 'fiberG'), defineLinearFactor('protein', 'proteinG')]}
      />
      <AppText variant="secondary">{t('methodology.score.rounding')}</AppText>
    </>
  );
}
