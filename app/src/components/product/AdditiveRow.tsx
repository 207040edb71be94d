import type { ListedAdditive } from '@pilas/core/explanation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../hooks/useLocale';
import { AppText, Icon, Touchable } from '../ui';
import { AdditiveRiskBadge } from './AdditiveRiskBadge';
import { describeAdditive } from './describeAdditive';

/** In points at a font scale of 1. The badge moves below a name that would be narrower. */
const minTextWidth = 124;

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
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
        <AdditiveRiskBadge risk={additive.risk} />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 4 },
  text: { flexGrow: 1, flexShrink: 1 },
});
