import { ratingMinScores, ratings } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fills, ratingColors } from '../../theme';
import { AppText, Card } from '../ui';

const bands = ratings.map((rating, index) => {
  const higherRating = ratings[index - 1];
  return {
    rating,
    min: ratingMinScores[rating],
    max: higherRating ? ratingMinScores[higherRating] - 1 : 100,
  };
});

export function RatingBands() {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('methodology.ratings.title')}
      </AppText>
      {bands.map(({ rating, min, max }) => (
        <View key={rating} accessible style={styles.band}>
          <View style={styles.labels}>
            <AppText variant="label" color={ratingColors[rating]}>
              {t(`common.ratings.${rating}`)}
            </AppText>
            <AppText variant="number">{t('methodology.ratings.range', { min, max })}</AppText>
          </View>
          <View style={[styles.bar, { width: `${max}%`, backgroundColor: fills[rating] }]} />
        </View>
      ))}
      <AppText variant="secondary">{t('methodology.ratings.note')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { gap: 4 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  bar: { height: 6, borderRadius: 3 },
});
