import { useTranslation } from 'react-i18next';
import { ScanButton } from '../components/history/ScanButton';
import { FrequentSealsCard } from '../components/period/FrequentSealsCard';
import { LowestScoredRow } from '../components/period/LowestScoredRow';
import { RatingSplitCard } from '../components/period/RatingSplitCard';
import { AppText, Screen, ScreenHeader, SectionLabel, Skeleton, StateView } from '../components/ui';
import { useRatingSplit, useSummaryDetails } from '../hooks/useHistorySummary';
import { radii } from '../theme';

export function SummaryScreen() {
  const { t } = useTranslation();
  const split = useRatingSplit();
  const details = useSummaryDetails();
  const header = <ScreenHeader title={t('history.summary.title')} />;

  if (!split || !details) {
    return (
      <Screen header={header}>
        <Skeleton height={230} radius={radii.card} />
        <Skeleton height={260} radius={radii.card} />
      </Screen>
    );
  }

  if (split.totalCount === 0) {
    return (
      <Screen header={header}>
        <StateView
          scene="emptyHistory"
          title={t('history.summary.empty.title')}
          message={t('history.summary.empty.message')}
        >
          <ScanButton />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <RatingSplitCard split={split} />
      <FrequentSealsCard sealCounts={details.sealCounts} productCount={split.totalCount} />
      {details.lowestScored.length > 0 && <SectionLabel>{t('history.summary.lowestTitle')}</SectionLabel>}
      {details.lowestScored.map((product) => (
        <LowestScoredRow key={product.barcode} product={product} />
      ))}
      <AppText variant="secondary" isCentered>
        {t('history.summary.note')}
      </AppText>
    </Screen>
  );
}
