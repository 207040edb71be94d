import type { Product } from '@pilas/core/api';
import { findImprovement, type Improvement } from '@pilas/core/explanation';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAlerts } from '../../hooks/useAlerts';
import { describeScore, getProductName } from '../../i18n/describeProduct';
import { useRootNavigation } from '../../navigation/routes';
import { defineStyles, radii } from '../../theme';
import { AlertMarker, ProductThumbnail, RatingLine, ScoreDial, summarizeAlerts } from '../summary';
import { AppText, Touchable } from '../ui';
import { useProductLayout } from '../../hooks/useProductLayout';

export const alternativeCardWidth = 160;

function describeImprovement(t: TFunction, improvement: Improvement): string {
  switch (improvement.kind) {
    case 'lessNutrient':
      return t(`product.alternatives.lessNutrient.${improvement.key}`, { percent: improvement.percent });
    case 'moreNutrient':
      return t(`product.alternatives.moreNutrient.${improvement.key}`);
    case 'fewerSeals':
      return t('product.alternatives.fewerSeals', { count: improvement.count });
    default:
      return t(`product.alternatives.${improvement.kind}`);
  }
}

/** Opening an alternative is a scan, so the quota applies. */
export function AlternativeCard({ product, alternative }: { product: Product; alternative: Product }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { hasLargeText } = useProductLayout();
  const alerts = useAlerts(alternative);
  const name = getProductName(t, alternative);
  const improvement = describeImprovement(t, findImprovement(product, alternative));
  const alertText = summarizeAlerts(t, alerts)?.text;

  return (
    <Touchable
      aria-label={[name, alternative.brand, describeScore(t, alternative), improvement, alertText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.push('Product', { origin: 'scan', keys: [alternative.barcode] })}
      style={[styles.card, hasLargeText && styles.wideCard]}
    >
      <View style={styles.graphics}>
        <ProductThumbnail product={alternative} size={56} />
        <ScoreDial result={alternative.scoreResult} />
      </View>
      <AppText variant="label" numberOfLines={2}>
        {name}
      </AppText>
      {alternative.brand && (
        <AppText variant="secondary" numberOfLines={1}>
          {alternative.brand}
        </AppText>
      )}
      <RatingLine product={alternative} />
      <AlertMarker alerts={alerts} />
      <View style={styles.improvement}>
        <AppText variant="secondary" color="selected" style={styles.improvementText}>
          {improvement}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    width: alternativeCardWidth,
    gap: 2,
    padding: 12,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideCard: { width: 250 },
  graphics: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: 6 },
  improvement: { marginTop: 'auto', paddingTop: 6 },
  improvementText: { fontWeight: '600' },
}));
