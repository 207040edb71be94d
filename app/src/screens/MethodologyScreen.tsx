import { useTranslation } from 'react-i18next';
import { AdditiveRiskLevels } from '../components/methodology/AdditiveRiskLevels';
import { MethodologySection } from '../components/methodology/MethodologySection';
import { RatingBands } from '../components/methodology/RatingBands';
import { ScoreFormula } from '../components/methodology/ScoreFormula';
import { SealRules } from '../components/methodology/SealRules';
import { SourceList } from '../components/methodology/SourceList';
import { WithheldScores } from '../components/methodology/WithheldScores';
import { Screen, ScreenHeader } from '../components/ui';
import { useScoringRules } from '../hooks/useScoringRules';
import { useScrollToSection } from '../hooks/useScrollToSection';
import type { ScreenProps } from '../navigation/routes';

export function MethodologyScreen({ route: { params } }: ScreenProps<'Methodology'>) {
  const { t } = useTranslation();
  const { version, weights, sealThresholds } = useScoringRules();
  const { scrollRef, onSectionLayout } = useScrollToSection();
  const getLayoutHandler = (section: 'seals' | 'additives') =>
    params?.section === section ? onSectionLayout : undefined;

  return (
    <Screen scrollRef={scrollRef} header={<ScreenHeader title={t('common.howWeCalculate')} />}>
      <MethodologySection title={t('methodology.score.title')}>
        <ScoreFormula weights={weights} />
        <RatingBands />
        <WithheldScores />
      </MethodologySection>
      <MethodologySection title={t('methodology.seals.title')} onLayout={getLayoutHandler('seals')}>
        <SealRules thresholds={sealThresholds} />
      </MethodologySection>
      <MethodologySection title={t('methodology.additives.title')} onLayout={getLayoutHandler('additives')}>
        <AdditiveRiskLevels weight={weights.additives} />
      </MethodologySection>
      <MethodologySection title={t('methodology.sources.title')}>
        <SourceList rulesVersion={version} />
      </MethodologySection>
    </Screen>
  );
}
