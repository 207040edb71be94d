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
  const { isCompact, hasLargeText } = useProductLayout();
  const { name, subtitle } = describeAdditive(t, useLanguage(), additive);

  return (
    <Touchable
      aria-label={[name, additive.code, t(`product.additives.riskTitles.${additive.risk}`)].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={isCompact || hasLargeText ? styles.stackedContent : styles.content}>
        <View style={styles.text}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
        <View style={styles.badge}>
          <AdditiveRiskBadge risk={additive.risk} />
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: 6 },
  badge: { flexDirection: 'row', maxWidth: '100%' },
  text: { flexGrow: 1, flexShrink: 1 },
});
