import type { Product } from '@pilas/core/api';
import { findCategory } from '@pilas/core/categories';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useThumbnailUri, type ThumbnailSource } from '../../hooks/useThumbnail';
import { defineStyles } from '../../theme';
import { CategoryArt } from '../illustrations/CategoryArt';

interface Props {
  product: Pick<Product, 'imageUrl' | 'categoryId'>;
  size?: number;
  source?: ThumbnailSource;
}

/** The photo covers the category illustration once it has loaded. */
export function ProductThumbnail({ product, size = 52, source = 'snapshot' }: Props) {
  const styles = useStyles();
  const uri = useThumbnailUri(product.imageUrl, source);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size * 0.24 }]}>
      <CategoryArt name={findCategory(product.categoryId)?.illustration ?? 'groceries'} size={size * 0.74} />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={product.imageUrl}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
}));
