import { useTranslation } from 'react-i18next';
import { radii } from '../../theme';
import { ProductRowSkeleton } from '../summary';
import { Screen, ScreenHeader, Skeleton } from '../ui';

export function HistorySkeleton() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader isTab title={t('common.tabs.History')} />}>
      <Skeleton height={76} radius={radii.card} />
      <Skeleton height={48} radius={radii.input} />
      <ProductRowSkeleton />
      <ProductRowSkeleton />
      <ProductRowSkeleton />
    </Screen>
  );
}
