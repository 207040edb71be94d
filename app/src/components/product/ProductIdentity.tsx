import type { Product } from '@pilas/core/api';
import { isUnmoderated } from '@pilas/core/contribution';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getProductName } from '../../i18n/describeProduct';
import { ProductThumbnail } from '../summary';
import { AppText, Badge } from '../ui';
import { useProductLayout } from '../../hooks/useProductLayout';

export function ProductIdentity({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useProductLayout();
  const name = getProductName(t, product);
  const subtitle = [product.brand, product.quantity].filter(Boolean).join(' · ');

  return (
    <>
      <View style={[styles.row, hasLargeText && styles.column]}>
        <ProductThumbnail product={product} size={isCompact ? 52 : 76} />
        <View style={[styles.text, !hasLargeText && styles.textBesideThumbnail]}>
          <AppText
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            numberOfLines={hasLargeText ? 8 : 4}
          >
            {name}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {isUnmoderated(product) && (
        <View style={styles.row}>
          <Badge icon="people-outline" color="highlight" label={t('product.communityBadge')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  column: { flexDirection: 'column', alignItems: 'stretch', gap: 8 },
  text: { gap: 2 },
  textBesideThumbnail: { flex: 1 },
});
