import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card, Skeleton } from '../ui';
import { alternativeCardWidth } from './AlternativeCard';

const cardCount = 3;

export function AlternativesSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.row}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.graphics}>
            <Skeleton width={56} height={56} radius={14} />
            <Skeleton width={48} height={48} radius={radii.round} />
          </View>
          <Skeleton width="90%" height={16} />
          <Skeleton width="55%" height={12} />
          <Skeleton width="70%" height={12} />
          <Skeleton width="80%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, marginRight: -spacing.screen, overflow: 'hidden' },
  card: { width: alternativeCardWidth, gap: 12, padding: 12, borderRadius: radii.row },
  graphics: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
