import type { Product } from '@pilas/core/api';
import type { SealType } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import { defineStyles } from '../../theme';
import { AppText, Badge, Card } from '../ui';
import { describeSealArithmetic, describeSealNote, getSealStatus } from './describeSeal';

const statusColors = { applies: 'danger', unknown: 'highlight', absent: 'textSecondary' } as const;

export function SealExplanation({ product, seal }: { product: Product; seal: SealType }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatters = useFormatters();
  const status = getSealStatus(product, seal);
  const comparisons = product.scoreDetails.sealComparisons.filter((comparison) => comparison.seal === seal);
  const note = describeSealNote(t, product, seal);

  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.title}>
          {t(`common.seals.${seal}`)}
        </AppText>
        <Badge label={t(`product.seals.statuses.${status}`)} color={statusColors[status]} />
      </View>
      {comparisons.map((comparison) => {
        const isReached = comparison.value >= comparison.threshold;
        const limit = t(`product.seals.limits.${comparison.unit}`, {
          threshold: formatters.formatNumber(comparison.threshold, 2),
        });
        return (
          <View key={comparison.unit} style={styles.comparison}>
            <AppText variant="chip">{describeSealArithmetic(t, formatters, product, comparison)}</AppText>
            <AppText variant="secondary" color={isReached ? 'danger' : 'textSecondary'}>
              {t(isReached ? 'product.seals.limitReached' : 'product.seals.belowLimit', { limit })}
            </AppText>
          </View>
        );
      })}
      {note && <AppText variant="secondary">{note}</AppText>}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: 8, padding: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  title: { flexShrink: 1 },
  comparison: { gap: 2, padding: 10, borderRadius: 12, backgroundColor: colors.surfaceRaised },
}));
