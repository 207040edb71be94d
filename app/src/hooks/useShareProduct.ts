import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { createShareText } from '../components/product/describeScoreCard';
import { useSnackbar } from '../components/ui';
import { useAppContext } from './useAppContext';

/** Returns a function that opens the system share sheet with a product's score and seals. */
export function useShareProduct(): (product: Product) => void {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const showSnackbar = useSnackbar();
  return (product) => {
    services
      .shareText(createShareText(t, product))
      .catch(() => showSnackbar({ message: t('product.header.shareFailed') }));
  };
}
