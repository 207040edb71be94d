import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useRefreshSnapshot } from '../../hooks/useSnapshot';
import { getProductName } from '../../i18n/describeProduct';
import type { HistoryEntry } from '../../storage/historyList';
import { useTheme } from '../../theme';
import { ProductThumbnail } from '../summary';
import { useProductRowStyles } from '../summary/ProductRow';
import { AppText, Icon, Touchable, useSnackbar } from '../ui';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  entry: HistoryEntry;
}

/** A row whose snapshot cannot be parsed. Pressing it downloads the product again, unless `onPress` is set. */
export function UnreadableRow({ entry, style, onPress, ...touchableProps }: Props) {
  const rowStyles = useProductRowStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate: refresh, isPending } = useRefreshSnapshot();
  const name = getProductName(t, entry);

  function refreshEntry() {
    if (isPending) return;
    refresh(entry.barcode, {
      onSuccess(result) {
        if (result === 'notFound') showSnackbar({ message: t('history.unreadable.notFound') });
      },
      onError: () => showSnackbar({ message: t('common.noConnection') }),
    });
  }

  return (
    <Touchable
      aria-label={onPress ? name : t('history.unreadable.refreshLabel', { name })}
      aria-busy={isPending}
      {...touchableProps}
      onPress={onPress ?? refreshEntry}
      style={[rowStyles.row, style]}
    >
      <ProductThumbnail product={{ imageUrl: null, categoryId: null }} />
      <View style={rowStyles.text}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary">{t('history.unreadable.message')}</AppText>
        <View style={styles.action}>
          {isPending ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="refresh" size={16} color="primary" />
          )}
          <AppText variant="label" color="primary" style={styles.actionLabel}>
            {t('history.unreadable.refresh')}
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
