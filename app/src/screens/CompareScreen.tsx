import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ComparisonSkeleton } from '../components/compare/ComparisonSkeleton';
import { ComparisonView } from '../components/compare/ComparisonView';
import { Button, Screen, ScreenHeader, StateView } from '../components/ui';
import { useComparedProducts } from '../hooks/useComparedProducts';
import type { ScreenProps } from '../navigation/routes';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const { barcodes } = route.params;
  const result = useComparedProducts(barcodes);
  const { status } = result;

  useEffect(() => {
    if (status === 'paywall') navigation.replace('Paywall', { reason: 'comparison', barcodes });
  }, [status, navigation, barcodes]);

  if (result.status === 'ready') return <ComparisonView products={result.products} />;
  return (
    <Screen header={<ScreenHeader title={t('compare.title')} />}>
      {(status === 'loading' || status === 'paywall') && <ComparisonSkeleton columnCount={barcodes.length} />}
      {result.status === 'noConnection' && (
        <StateView scene="offline" title={t('common.noConnection')} message={t('common.noConnectionDetail')}>
          <Button label={t('common.retry')} icon="refresh" onPress={result.retry} />
        </StateView>
      )}
      {status === 'notFound' && (
        <StateView
          scene="notFound"
          title={t('compare.notFound.title')}
          message={t('compare.notFound.message')}
        >
          <Button label={t('compare.notFound.action')} onPress={navigation.goBack} />
        </StateView>
      )}
    </Screen>
  );
}
