import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton } from '../ui';

export function ComparisonSkeleton({ columnCount }: { columnCount: number }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.columns}>
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} style={styles.column}>
            <Skeleton width={52} height={52} radius={12} />
            <Skeleton width="70%" height={14} />
            <Skeleton width="45%" height={12} />
          </View>
        ))}
      </View>
      <Skeleton height={96} radius={radii.card} />
      <Skeleton height={180} radius={radii.card} />
      <Skeleton height={220} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 8 },
});
