import type { ListedAdditive } from '@pilas/core/explanation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../hooks/useLocale';
import { AppText, Icon, Touchable } from '../ui';
import { AdditiveRiskBadge } from './AdditiveRiskBadge';
import { describeAdditive } from './describeAdditive';

/** In points at a font scale of 1. The badge moves below a subtitle that would be narrower. */
const minSubtitleWidth = 100;

export function AdditiveRow({ additive, onPress }: { additive: ListedAdditive; onPress: () => void }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { name, subtitle } = describeAdditive(t, useLanguage(), additive);

  return (
    <Touchable
      aria-label={[name, additive.code, t(`product.additives.riskTitles.${additive.risk}`)].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.headline}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      <View style={styles.details}>
        <AppText variant="secondary" style={[styles.subtitle, { flexBasis: minSubtitleWidth * fontScale }]}>
          {subtitle}
        </AppText>
        <AdditiveRiskBadge risk={additive.risk} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  subtitle: { flexGrow: 1, flexShrink: 1 },
});
