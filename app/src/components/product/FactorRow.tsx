import { getLevelBand, isBonusKey, roundPoints } from '@pilas/core/explanation';
import type { Factor, FactorKey } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import type { TextColor } from '../../theme';
import { AppText, Divider, Icon, type IconName } from '../ui';
import { formatPoints } from '../../i18n/formatAmounts';
import { LevelBar } from './LevelBar';
import { useProductLayout } from '../../hooks/useProductLayout';

interface Props {
  factorKey: FactorKey;
  /** Absent when the factor's input is unknown. */
  factor?: Factor;
  amount?: string;
  description: string;
}

export const factorIcons: Record<FactorKey, IconName> = {
  sugars: 'cube-outline',
  saturatedFat: 'water-outline',
  sodium: 'beaker-outline',
  additives: 'flask-outline',
  seals: 'warning-outline',
  fiber: 'leaf-outline',
  protein: 'barbell-outline',
};

function getPointsColor(points: number, level: number): TextColor {
  if (points === 0) return 'textSecondary';
  if (points > 0) return 'ratingExcellent';
  return getLevelBand(level) === 'veryHigh' ? 'ratingPoor' : 'ratingMediocre';
}

export function FactorRow({ factorKey, factor, amount, description }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { hasLargeText } = useProductLayout();
  const name = t(`product.breakdown.factors.${factorKey}`);
  const points = factor ? roundPoints(factor) : 0;
  const spokenPoints =
    points !== 0 &&
    t(points < 0 ? 'product.breakdown.pointsLost' : 'product.breakdown.pointsGained', {
      count: Math.abs(points),
    });

  return (
    <>
      <Divider />
      <View
        accessible
        aria-label={[name, amount, description, spokenPoints].filter(Boolean).join(', ')}
        style={styles.row}
      >
        <Icon name={factorIcons[factorKey]} size={22} color="textSecondary" />
        <View style={styles.content}>
          <View style={hasLargeText ? undefined : styles.headline}>
            <AppText variant="label" style={!hasLargeText && styles.name}>
              {name}
            </AppText>
            {factor && (
              <View style={styles.values}>
                <AppText variant="number">{amount}</AppText>
                <AppText variant="label" color={getPointsColor(points, factor.level)} style={styles.points}>
                  {formatPoints(formatters, points)}
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="secondary">{description}</AppText>
          {factor && points !== 0 && <LevelBar level={factor.level} isBonus={isBonusKey(factorKey)} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  content: { flex: 1 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  values: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  points: { minWidth: 32, textAlign: 'right' },
});
