import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RatingSplit } from '../../storage/historySummary';
import { AppText, Card, Icon, Touchable } from '../ui';
import { RatingBar } from './RatingBar';

export function PeriodCard({ split, onPress }: { split: RatingSplit; onPress: () => void }) {
  const { t } = useTranslation();
  const title = t('history.summary.title');
  const productCount = t('history.summary.productCount', { count: split.totalCount });
  return (
    <Touchable aria-label={`${title}, ${productCount}`} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="chip" color="textSecondary">
              {productCount}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
        <RatingBar split={split} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
