import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRating, describeSealCount } from '../../i18n/describeProduct';
import { ratingColors } from '../../theme';
import { AppText } from '../ui';
import { SealDots } from './SealDots';

/** The rating word with the seals. The formula can rate a product with seals "good", so they are never apart. */
export function RatingLine({ product: { scoreResult, scoreDetails } }: { product: Product }) {
  const { t } = useTranslation();
  const isScored = scoreResult.status === 'scored';
  const notes = [
    scoreResult.seals.length === 0 && describeSealCount(t, scoreResult),
    scoreDetails.isProvisional && t('common.scoreStatus.provisional'),
  ];
  const note = notes.filter(Boolean).join(' · ');

  return (
    <View style={styles.line}>
      <AppText variant="secondary" color={isScored ? ratingColors[scoreResult.rating] : 'textSecondary'}>
        {describeRating(t, scoreResult)}
      </AppText>
      <SealDots seals={scoreResult.seals} />
      {isScored && note !== '' && <AppText variant="secondary">{note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
