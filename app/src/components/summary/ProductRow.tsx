import type { Product } from '@pilas/core/api';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAlerts } from '../../hooks/useAlerts';
import type { ThumbnailSource } from '../../hooks/useThumbnail';
import { describeScore, getProductName } from '../../i18n/describeProduct';
import { defineStyles, radii } from '../../theme';
import { AppText, Touchable } from '../ui';
import { AlertMarker, summarizeAlerts } from './AlertMarker';
import { ProductThumbnail } from './ProductThumbnail';
import { RatingLine } from './RatingLine';
import { ScoreDial } from './ScoreDial';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  product: Product;
  /** Follows the brand: the scan time or the quantity. */
  detail?: string | null;
  thumbnailSource?: ThumbnailSource;
  /** Drawn over the thumbnail, such as a selection or favorite mark. */
  thumbnailOverlay?: ReactNode;
}

/** In points at a font scale of 1. Below it, names would break inside words beside a thumbnail. */
const minWidthForThumbnail = 250;

export function ProductRow({
  product,
  detail,
  thumbnailSource,
  thumbnailOverlay,
  style,
  ...touchableProps
}: Props) {
  const styles = useProductRowStyles();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnail = width / fontScale >= minWidthForThumbnail;
  const alerts = useAlerts(product);
  const name = getProductName(t, product);
  const subtitle = [product.brand, detail].filter(Boolean).join(' · ');
  const labelParts = [name, product.brand, describeScore(t, product), summarizeAlerts(t, alerts)?.text];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      {...touchableProps}
      style={[styles.row, style]}
    >
      <View>
        {hasThumbnail && <ProductThumbnail product={product} source={thumbnailSource} />}
        {thumbnailOverlay}
      </View>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={hasThumbnail ? 2 : 3} maxFontSizeMultiplier={1.7}>
          {name}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        <RatingLine product={product} />
        <AlertMarker alerts={alerts} />
      </View>
      <ScoreDial result={product.scoreResult} />
    </Touchable>
  );
}

export const useProductRowStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 1 },
}));
