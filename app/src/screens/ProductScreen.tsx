import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductSkeleton } from '../components/product/ProductSkeleton';
import { ProductView } from '../components/product/ProductView';
import { Button, Screen, ScreenHeader, StateView } from '../components/ui';
import { useScanBarcode } from '../hooks/useScanBarcode';
import { useRootNavigation, type ScreenProps } from '../navigation/routes';
import type { ScanOutcome } from '../services/scanBarcode';

export function ProductScreen({ route: { params } }: ScreenProps<'Product'>) {
  if (params.origin === 'scan') return <ScannedProduct keys={params.keys} />;
  return (
    <ProductView
      barcode={params.barcode}
      isFresh={params.origin === 'contribution'}
      initialSection={params.initialSection}
    />
  );
}

/** Shows no product data until the lookup has passed the quota. */
function ScannedProduct({ keys }: { keys: [string, ...string[]] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: outcome, mutate: scan } = useScanBarcode();
  const [attemptCount, setAttemptCount] = useState(1);

  const redirectByOutcome = useEffectEvent((result: ScanOutcome) => {
    if (result.status === 'notFound') navigation.replace('NotFound', { barcode: result.barcode });
    if (result.status === 'paywall') {
      navigation.replace('Paywall', {
        reason: 'quota',
        barcode: result.barcode,
        isIncomplete: result.isIncomplete,
      });
    }
  });

  useEffect(() => {
    // Leaving the screen aborts the lookup, so a product that was never shown uses no scan.
    const controller = new AbortController();
    scan({ keys, signal: controller.signal }, { onSuccess: (result) => redirectByOutcome(result) });
    return () => controller.abort();
  }, [scan, keys, attemptCount]);

  if (outcome?.status === 'opened')
    return <ProductView barcode={outcome.barcode} isFresh={outcome.isFresh} />;
  if (outcome?.status !== 'noConnection') return <ProductSkeleton />;
  return (
    <Screen header={<ScreenHeader />}>
      <StateView scene="offline" title={t('common.noConnection')} message={t('common.noConnectionDetail')}>
        <Button label={t('common.retry')} icon="refresh" onPress={() => setAttemptCount(attemptCount + 1)} />
      </StateView>
    </Screen>
  );
}
