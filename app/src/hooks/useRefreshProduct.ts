import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui';
import { useRefreshSnapshot } from './useSnapshot';

/** Refreshes the History snapshot of `barcode` on request, and reports the outcome in a snackbar. */
export function useRefreshProduct(barcode: string) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate, isPending, data: outcome } = useRefreshSnapshot();

  return {
    isRefreshing: isPending,
    wasRefreshed: outcome === 'refreshed',
    refreshProduct: () =>
      mutate(barcode, {
        onSuccess: (result) => showSnackbar({ message: t(`product.snapshot.${result}`) }),
        onError: () => showSnackbar({ message: t('common.noConnection') }),
      }),
  };
}
