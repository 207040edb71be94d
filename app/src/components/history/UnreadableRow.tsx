import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useRefreshProduct } from '../../hooks/useRefreshProduct';
import { getProductName } from '../../i18n/describeProduct';
import type { HistoryEntry } from '../../storage/historyList';
import { useTheme } from '../../theme';
import { ProductThumbnail } from '../summary';
import { useProductRowStyles } from '../summary/ProductRow';
import { AppText, Icon, Touchable } from '../ui';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  entry: HistoryEntry;
}

/** A row whose snapshot cannot be parsed. Pressing it downloads the product again, unless `onPress` is set. */
export function UnreadableRow({ entry, style, onPress, ...touchableProps }: Props) {
  const rowStyles = useProductRowStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { refreshProduct, isRefreshing } = useRefreshProduct(entry.barcode);
  const name = getProductName(t, entry);

  return (
    <Touchable
      aria-label={onPress ? name : t('history.unreadable.refreshLabel', { name })}
      aria-busy={isRefreshing}
      {...touchableProps}
      disabled={isRefreshing}
      onPress={onPress ?? refreshProduct}
      style={[rowStyles.row, style]}
    >
      <ProductThumbnail product={{ imageUrl: null, categoryId: null }} />
      <View style={rowStyles.text}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary">{t('history.unreadable.message')}</AppText>
        <View style={styles.action}>
          {isRefreshing ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="refresh" size={16} color="primary" />
          )}
          <AppText variant="label" color="primary" style={styles.actionLabel}>
            {t('product.snapshot.refresh')}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  actionLabel: { flexShrink: 1 },
});
