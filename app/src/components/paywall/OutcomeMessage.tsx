import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { BillingOutcome } from '../../services/billingActions';
import type { TextColor } from '../../theme';
import { AppText, Icon, type IconName } from '../ui';

type Status = BillingOutcome['status'];

const appearances: Record<Status, { icon: IconName; color: TextColor } | null> = {
  // The Paywall closes after these two, and a snackbar confirms them.
  purchased: null,
  restored: null,
  pending: { icon: 'time', color: 'warning' },
  cancelled: { icon: 'information-circle', color: 'text' },
  nothingToRestore: { icon: 'information-circle', color: 'text' },
  refused: { icon: 'alert-circle', color: 'danger' },
  purchaseFailed: { icon: 'alert-circle', color: 'danger' },
  restoreFailed: { icon: 'alert-circle', color: 'danger' },
};

export function OutcomeMessage({ status }: { status: Status }) {
  const { t } = useTranslation();
  const appearance = appearances[status];
  const message = t(`paywall.outcomes.${status}`);

  useEffect(() => {
    if (appearance) AccessibilityInfo.announceForAccessibility(message);
  }, [appearance, message]);

  if (!appearance) return null;
  return (
    <View style={styles.row}>
      <Icon name={appearance.icon} size={18} color={appearance.color} />
      <AppText
        variant="secondary"
        color={appearance.color}
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingBottom: 4 },
  message: { flexShrink: 1 },
});
