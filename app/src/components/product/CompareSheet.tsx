import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { useRecentProducts } from '../../hooks/useRecentProducts';
import { useIsSubscriber } from '../../hooks/useSubscription';
import { useRootNavigation } from '../../navigation/routes';
import { ProductRow } from '../summary';
import { AppText, Button, SectionLabel, Sheet, StateView } from '../ui';

interface Props {
  barcode: string;
  alternatives: Product[];
  isOpen: boolean;
  onClose: () => void;
}

/** Chooses the second product. The Compare screen applies the quota. */
export function CompareSheet({ barcode, alternatives, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSubscriber = useIsSubscriber();
  const recentProducts = useRecentProducts(barcode)?.filter(
    (recent) => !alternatives.some((alternative) => alternative.barcode === recent.barcode),
  );

  function openComparison(otherBarcode: string) {
    onClose();
    navigation.push('Compare', { barcodes: [barcode, otherBarcode] });
  }

  function openScanner() {
    onClose();
    navigation.popTo('Tabs', { screen: 'Scanner' });
  }

  const renderProduct = (product: Product) => (
    <ProductRow
      key={product.barcode}
      product={product}
      detail={product.quantity}
      onPress={() => openComparison(product.barcode)}
    />
  );

  return (
    <Sheet isOpen={isOpen} title={t('product.compare.title')} onClose={onClose}>
      {alternatives.length > 0 && (
        <>
          <SectionLabel>{t('product.alternatives.title')}</SectionLabel>
          {!isSubscriber && <AppText variant="secondary">{t('product.compare.countsAsScan')}</AppText>}
          {alternatives.map(renderProduct)}
        </>
      )}
      {recentProducts && recentProducts.length > 0 && (
        <>
          <SectionLabel>{t('product.compare.recent')}</SectionLabel>
          {recentProducts.map(renderProduct)}
        </>
      )}
      {alternatives.length === 0 && recentProducts?.length === 0 && (
        <StateView
          scene="scan"
          title={t('product.compare.emptyTitle')}
          message={t('product.compare.emptyMessage')}
        >
          <Button label={t('product.compare.scan')} onPress={openScanner} />
        </StateView>
      )}
    </Sheet>
  );
}
