import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import type { RatingSplit } from '../../storage/historySummary';
import { describeFilter } from '../history/describeFilter';
import { AppText, Card } from '../ui';
import { RatingBar, useRatingFillStyles } from './RatingBar';

export function RatingSplitCard({ split }: { split: RatingSplit }) {
  const fillStyles = useRatingFillStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const visibleShares = split.shares.filter(({ rating, count }) => rating !== 'unscored' || count > 0);

  return (
    <Card>
      <AppText role="heading" variant="display">
        {t('history.summary.productCount', { count: split.totalCount })}
      </AppText>
      <RatingBar split={split} height={16} />
      {visibleShares.map(({ rating, count }) => {
        const name = describeFilter(t, rating);
        const percent = t('history.summary.percent', {
          value: formatNumber((100 * count) / split.totalCount, 0),
        });
        const productCount = t('history.summary.productCount', { count });
        return (
          <View
            key={rating}
            accessible
            aria-label={`${name}, ${productCount}, ${percent}`}
            style={styles.row}
          >
            <View style={[styles.swatch, fillStyles[rating]]} />
            <AppText maxFontSizeMultiplier={1.5} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="label" maxFontSizeMultiplier={1.5}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="chip" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.percent}>
              {percent}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  swatch: { width: 12, height: 12, borderRadius: 6 },
  name: { flex: 1 },
  percent: { minWidth: 44, textAlign: 'right' },
});
