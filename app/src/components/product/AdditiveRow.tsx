import type { ListedAdditive } from '@pilas/core/explanation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLocale';
import { AppText, Icon, Touchable } from '../ui';
import { AdditiveRiskBadge } from './AdditiveRiskBadge';
import { describeAdditive } from './describeAdditive';
import { useProductLayout } from './useProductLayout';

export function AdditiveRow({ additive, onPress }: { additive: ListedAdditive; onPress: () => void }) {
  const { t } = useTranslation();
  const { hasLargeText } = useProductLayout();
  const { name, subtitle } = describeAdditive(t, useLanguage(), additive);

  return (
    <Touchable
      aria-label={[name, additive.code, t(`product.additives.riskTitles.${additive.risk}`)].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={hasLargeText ? styles.text : styles.textBesideBadge}>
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
  // The badge moves below a name that leaves no room for it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  text: { flexShrink: 1 },
  textBesideBadge: { maxWidth: '60%' },
});
