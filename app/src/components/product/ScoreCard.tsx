import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRating, describeScore, describeSealCount } from '../../i18n/describeProduct';
import { useRootNavigation } from '../../navigation/routes';
import { ratingColors } from '../../theme';
import { ScoreDial, SealDots } from '../summary';
import { AppText, Badge, Card, Divider, Icon, Touchable } from '../ui';
import { AnimatedScoreDial } from './AnimatedScoreDial';
import { describeMainReasons } from './describeScoreCard';
import { ProductIdentity } from './ProductIdentity';
import { useProductLayout } from '../../hooks/useProductLayout';

interface Props {
  product: Product;
  hasTriggeredAlert: boolean;
}

export function ScoreCard({ product, hasTriggeredAlert }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isCompact, hasLargeText } = useProductLayout();
  const { scoreResult, scoreDetails } = product;
  const scored = scoreResult.status === 'scored' ? scoreResult : null;
  const dialSize = isCompact && !hasLargeText ? 80 : 104;
  const reasons = describeMainReasons(t, product);
  const sealNames = scoreResult.seals.map((seal) => t(`common.seals.${seal}`));
  const isCelebrated = scored?.rating === 'excellent' && !scoreDetails.isProvisional && !hasTriggeredAlert;

  return (
    <Card style={isCompact && styles.compactCard}>
      <ProductIdentity product={product} />
      <Divider />
      <Touchable
        aria-label={[describeScore(t, product), ...sealNames, reasons].join('. ')}
        accessibilityHint={t('common.howWeCalculate')}
        onPress={() => navigation.navigate('Methodology', { section: 'score' })}
        style={hasLargeText ? styles.column : styles.row}
      >
        {scored ? (
          <AnimatedScoreDial result={scored} size={dialSize} isCelebrated={isCelebrated} />
        ) : (
          <ScoreDial result={scoreResult} size={dialSize} />
        )}
        <View style={[styles.text, !hasLargeText && styles.textBesideDial]}>
          <View style={styles.ratingLine}>
            <AppText
              variant={scored && !isCompact ? 'display' : 'title'}
              color={scored ? ratingColors[scored.rating] : 'text'}
              style={styles.rating}
            >
              {describeRating(t, scoreResult)}
            </AppText>
            <Icon name="information-circle-outline" size={18} color="textSecondary" />
          </View>
          <View style={styles.sealLine}>
            <SealDots seals={scoreResult.seals} />
            <AppText>{describeSealCount(t, scoreResult)}</AppText>
            {scored && scoreDetails.isProvisional && (
              <Badge label={t('common.scoreStatus.provisional')} color="highlight" />
            )}
          </View>
          <AppText variant="secondary">{reasons}</AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: 8, padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  column: { gap: 8 },
  text: { gap: 2 },
  textBesideDial: { flex: 1 },
  ratingLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  rating: { flexShrink: 1 },
  sealLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
});
