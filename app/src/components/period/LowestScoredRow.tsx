import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getProductName } from '../../i18n/describeProduct';
import { useRootNavigation } from '../../navigation/routes';
import { ProductRow } from '../summary';
import { AppText, Card, Divider, Icon, Touchable } from '../ui';

/** An uncategorized product has no alternatives, so its row has no link to them. */
export function LowestScoredRow({ product }: { product: Product }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const productParams = { origin: 'history', barcode: product.barcode } as const;

  return (
    <Card style={styles.card}>
      <ProductRow
        product={product}
        onPress={() => navigation.navigate('Product', productParams)}
        style={styles.product}
      />
      {product.categoryId !== null && (
        <>
          <Divider />
          <Touchable
            aria-label={t('history.summary.alternativesLabel', { name: getProductName(t, product) })}
            onPress={() =>
              navigation.navigate('Product', { ...productParams, initialSection: 'alternatives' })
            }
            style={styles.link}
          >
            <Icon name="swap-horizontal" size={18} color="primary" />
            <AppText variant="label" color="primary" maxFontSizeMultiplier={1.5} style={styles.linkLabel}>
              {t('history.summary.alternatives')}
            </AppText>
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  product: { borderWidth: 0 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16 },
  linkLabel: { flex: 1 },
});
