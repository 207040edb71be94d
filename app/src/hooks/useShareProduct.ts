import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { createShareText } from '../components/product/describeScoreCard';
import { useSnackbar } from '../components/ui';
import { useAppContext } from './useAppContext';

/** Returns a function that shares a product's score and seals, and resolves when the share sheet closes. */
export function useShareProduct(): (product: Product) => Promise<void> {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const showSnackbar = useSnackbar();
  return (product) =>
    services
      .shareText(createShareText(t, product))
      .catch(() => showSnackbar({ message: t('product.header.shareFailed') }));
}
