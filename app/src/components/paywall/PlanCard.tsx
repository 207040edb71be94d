import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import type { Plan } from '../../services/billing';
import { defineStyles, fills, fontFamilies, radii } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

export const planCardHeights = { regular: 108, compact: 88 };

interface Props {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
  style: StyleProp<ViewStyle>;
}

export function PlanCard({ plan, savingPercent, isSelected, isDisabled, onSelect, style }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const price = useFormatters().formatPrice(plan.price, plan.currencyCode);
  const name = t(`paywall.plans.${plan.id}.name`);
  const period = t(`paywall.plans.${plan.id}.period`);
  const saving = savingPercent === null ? null : t('paywall.saving', { percent: savingPercent });

  return (
    <Touchable
      role="radio"
      aria-label={[name, `${price} ${period}`, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <View style={styles.nameRow}>
        {isSelected && <Icon name="checkmark-circle" size={16} color="selected" />}
        <AppText variant="label">{name}</AppText>
      </View>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.price}>
        {price}
      </AppText>
      <AppText variant="secondary">{period}</AppText>
      {saving && (
        <View style={styles.savingBadge}>
          <AppText variant="secondary" maxFontSizeMultiplier={1.3} style={styles.savingLabel}>
            {saving}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingTop: 12,
    paddingBottom: 6,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.selected },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  price: { fontFamily: fontFamilies.bold },
  savingBadge: {
    position: 'absolute',
    top: -12,
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: fills.selected,
  },
  savingLabel: { fontFamily: fontFamilies.semiBold, color: fills.onBright },
}));
