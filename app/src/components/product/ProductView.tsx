import { useTranslation } from 'react-i18next';
import { useRefreshProduct } from '../../hooks/useRefreshProduct';
import { useScanRecord } from '../../hooks/useScanRecord';
import { useRootNavigation } from '../../navigation/routes';
import { Button, Screen, ScreenHeader, StateView } from '../ui';
import { ProductDetails } from './ProductDetails';
import { ProductSkeleton } from './ProductSkeleton';
import { SnapshotNotice } from './SnapshotNotice';

interface Props {
  /** The History row to show. */
  barcode: string;
  /** False when the snapshot was not downloaded just now. */
  isFresh: boolean;
  initialSection?: 'alternatives';
}

export function ProductView({ barcode, isFresh, initialSection }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: record } = useScanRecord(barcode);
  const { refreshProduct, isRefreshing, wasRefreshed } = useRefreshProduct(barcode);

  if (record === undefined) return <ProductSkeleton />;

  if (record === null) {
    return (
      <Screen header={<ScreenHeader />}>
        <StateView scene="emptyHistory" title={t('product.snapshot.deletedTitle')}>
          <Button
            label={t('product.snapshot.deletedAction')}
            onPress={() => navigation.replace('Product', { origin: 'scan', keys: [barcode] })}
          />
        </StateView>
      </Screen>
    );
  }

  if (record.product === null) {
    return (
      <Screen header={<ScreenHeader title={record.name ?? undefined} />}>
        <StateView
          scene="error"
          title={t('product.snapshot.unreadableTitle')}
          message={t('product.snapshot.unreadableMessage')}
        >
          <Button
            label={t('product.snapshot.refresh')}
            icon="refresh"
            isBusy={isRefreshing}
            onPress={refreshProduct}
          />
        </StateView>
      </Screen>
    );
  }

  const isStale = !isFresh && !wasRefreshed;
  return (
    <ProductDetails
      product={record.product}
      storedAlternatives={record.alternatives}
      isFavorite={record.isFavorite}
      initialSection={initialSection}
      snapshotNotice={
        isStale && (
          <SnapshotNotice
            snapshotAt={record.snapshotAt}
            isRefreshing={isRefreshing}
            onRefresh={refreshProduct}
          />
        )
      }
    />
  );
}
