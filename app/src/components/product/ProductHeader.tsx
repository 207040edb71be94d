import type { Product } from '@pilas/core/api';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../hooks/useAppContext';
import { useSetFavorite } from '../../hooks/useScanRecord';
import { useShareProduct } from '../../hooks/useShareProduct';
import { AppText, IconButton, ScreenHeader, Touchable, useSnackbar } from '../ui';

export function ProductHeader({ product, isFavorite }: { product: Product; isFavorite: boolean }) {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const showSnackbar = useSnackbar();
  const setFavorite = useSetFavorite();
  const shareProduct = useShareProduct();
  const { barcode } = product;

  async function copyBarcode() {
    const isCopied = await setStringAsync(barcode).catch(() => false);
    showSnackbar({ message: t(isCopied ? 'product.header.barcodeCopied' : 'product.header.copyFailed') });
  }

  function toggleFavorite() {
    services.vibrate('selection');
    setFavorite({ barcode, isFavorite: !isFavorite });
  }

  return (
    <ScreenHeader>
      <Touchable
        aria-label={t('product.header.copyBarcode', { barcode })}
        onPress={() => void copyBarcode()}
        style={styles.barcode}
      >
        <AppText variant="chip" color="textSecondary" maxFontSizeMultiplier={1.1} numberOfLines={1}>
          {barcode}
        </AppText>
      </Touchable>
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        color={isFavorite ? 'primary' : 'text'}
        label={t(isFavorite ? 'product.header.removeFavorite' : 'product.header.addFavorite')}
        onPress={toggleFavorite}
      />
      <IconButton
        icon="share-outline"
        label={t('product.header.share')}
        onPress={() => void shareProduct(product)}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ barcode: { flexShrink: 1, justifyContent: 'center' } });
