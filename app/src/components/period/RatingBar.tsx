import { View } from 'react-native';
import type { RatingSplit } from '../../storage/historySummary';
import { defineStyles, fills, radii } from '../../theme';

/** One segment for each rating, in proportion to its count. Its parent states the counts as text. */
export function RatingBar({ split, height = 10 }: { split: RatingSplit; height?: number }) {
  const styles = useRatingFillStyles();
  return (
    <View aria-hidden style={[styles.bar, { height }, split.totalCount === 0 && styles.emptyBar]}>
      {split.shares
        .filter(({ count }) => count > 0)
        .map(({ rating, count }) => (
          <View key={rating} style={[styles.segment, styles[rating], { flex: count, minWidth: height }]} />
        ))}
    </View>
  );
}

export const useRatingFillStyles = defineStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 3, borderRadius: radii.round },
  emptyBar: { backgroundColor: colors.border },
  segment: { borderRadius: radii.round },
  excellent: { backgroundColor: fills.excellent },
  good: { backgroundColor: fills.good },
  mediocre: { backgroundColor: fills.mediocre },
  poor: { backgroundColor: fills.poor },
  unscored: { backgroundColor: colors.textSecondary, opacity: 0.5 },
}));
