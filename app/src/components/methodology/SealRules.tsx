import { sealTypes, type ScoringRules, type SealType } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useLocale';
import { SealGraphic } from '../product/SealGraphic';
import { AppText, Card, Notice } from '../ui';
import { DefinitionList } from './DefinitionList';

export function SealRules({ thresholds }: { thresholds: ScoringRules['sealThresholds'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const descriptions: Record<SealType, string> = {
    sodium: t('methodology.seals.sodium', {
      perKcal: formatNumber(thresholds.sodiumMgPerKcal, 2),
      solid: formatNumber(thresholds.solidSodiumMg, 2),
      liquid: formatNumber(thresholds.energyFreeLiquidSodiumMg, 2),
      energy: formatNumber(thresholds.energyFreeMaxKcal, 2),
    }),
    sugars: t('methodology.seals.sugars', { percent: formatNumber(thresholds.sugarsPercentOfEnergy, 2) }),
    saturatedFat: t('methodology.seals.fat', {
      percent: formatNumber(thresholds.saturatedFatPercentOfEnergy, 2),
    }),
    transFat: t('methodology.seals.fat', { percent: formatNumber(thresholds.transFatPercentOfEnergy, 2) }),
    sweeteners: t('methodology.seals.sweeteners'),
  };

  return (
    <>
      <AppText>{t('methodology.seals.introduction')}</AppText>
      <DefinitionList
        definitions={sealTypes.map((seal) => ({
          term: t(`common.seals.${seal}`),
          description: descriptions[seal],
          graphic: <SealGraphic seal={seal} size={72} />,
        }))}
      />
      <AppText variant="secondary">{t('methodology.seals.unknown')}</AppText>
      <Notice
        icon="information-circle"
        color="highlight"
        title={t('methodology.seals.uncheckedTitle')}
        message={t('methodology.seals.unchecked')}
      />
      <Card>
        <AppText role="heading" variant="heading">
          {t('methodology.seals.exemptionsTitle')}
        </AppText>
        <AppText color="textSecondary">{t('methodology.seals.exemptions')}</AppText>
        <AppText color="textSecondary">{t('methodology.seals.otherExemptions')}</AppText>
      </Card>
    </>
  );
}
