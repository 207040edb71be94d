import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import { defineStyles, radii } from '../../theme';
import { AppText, Icon, TextButton } from '../ui';

interface Props {
  snapshotAt: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function SnapshotNotice({ snapshotAt, isRefreshing, onRefresh }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.notice}>
      <Icon name="time-outline" size={16} color="textSecondary" />
      <AppText variant="secondary" style={styles.date}>
        {t('product.snapshot.savedAt', { date: formatDate(snapshotAt) })}
      </AppText>
      <TextButton
        variant="secondary"
        label={t(isRefreshing ? 'product.snapshot.refreshing' : 'product.snapshot.refresh')}
        isDisabled={isRefreshing}
        onPress={onRefresh}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radii.row,
    backgroundColor: colors.surfaceRaised,
  },
  date: { flex: 1, paddingVertical: 6 },
}));
