import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card, Divider, Screen, ScreenHeader, Skeleton } from '../ui';

export function ProductSkeleton() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Card>
          <View style={styles.row}>
            <Skeleton width={76} height={76} radius={18} />
            <View style={styles.lines}>
              <Skeleton width="85%" height={20} />
              <Skeleton width="50%" height={14} />
            </View>
          </View>
          <Divider />
          <View style={styles.row}>
            <Skeleton width={104} height={104} radius={52} />
            <View style={styles.lines}>
              <Skeleton width="70%" height={26} />
              <Skeleton width="50%" height={14} />
              <Skeleton width="95%" height={14} />
            </View>
          </View>
        </Card>
        <Skeleton width="50%" height={20} />
        <View style={styles.row}>
          <Skeleton width={84} height={84} radius={30} />
          <Skeleton width={84} height={84} radius={30} />
        </View>
        <Card style={styles.factors}>
          {(['55%', '70%', '45%'] as const).map((width) => (
            <View key={width} style={styles.factor}>
              <Skeleton width={width} height={16} />
              <Skeleton height={6} />
            </View>
          ))}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  lines: { flex: 1, gap: 10 },
  factors: { gap: 28, paddingVertical: 24 },
  factor: { gap: 14 },
});
