import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getProductName } from '../../i18n/describeProduct';
import { useRootNavigation } from '../../navigation/routes';
import { defineStyles, spacing } from '../../theme';
import { ProductThumbnail } from '../summary';
import { AppText, Touchable } from '../ui';
import { getDistinctName } from './describeRecommendation';
import { tableMetrics } from './tableMetrics';

const shortScreenHeight = 700;

/** The column headers. They stay pinned, so a short screen gets smaller thumbnails. */
export function ProductColumns({ products }: { products: Product[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const thumbnailSize = useWindowDimensions().height < shortScreenHeight ? 32 : 52;

  return (
    <View style={styles.columns}>
      {products.map((product) => (
        <Touchable
          key={product.barcode}
          aria-label={t('compare.openProduct', { name: getDistinctName(t, product, products) })}
          onPress={() => navigation.push('Product', { origin: 'history', barcode: product.barcode })}
          style={styles.column}
        >
          <ProductThumbnail product={product} size={thumbnailSize} />
          <AppText
            variant="label"
            isCentered
            numberOfLines={3}
            maxFontSizeMultiplier={1.15}
            style={styles.name}
          >
            {getProductName(t, product)}
          </AppText>
          {product.brand && (
            <AppText variant="secondary" isCentered numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {product.brand}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  columns: {
    flexDirection: 'row',
    gap: tableMetrics.columnGap,
    paddingHorizontal: spacing.screen + tableMetrics.cardPadding,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  column: { flex: 1, alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: 5, fontSize: 14, lineHeight: 16 },
}));
