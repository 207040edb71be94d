import type { Alert } from '@pilas/core/alerts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRuleName } from '../../i18n/describeProduct';
import { AppText, Icon } from '../ui';

export const alertAppearances = {
  contains: { icon: 'warning', color: 'danger' },
  traces: { icon: 'alert-circle', color: 'warning' },
  cannotVerify: { icon: 'help-circle', color: 'highlight' },
} as const;

/** Names the rules that share the most severe status of the sorted `alerts`; null when none matches. */
export function summarizeAlerts(t: TFunction, alerts: Alert[]) {
  const status = alerts[0]?.status;
  if (!status || status === 'noMatch') return null;
  const ruleNames = alerts.filter((alert) => alert.status === status).map(({ rule }) => getRuleName(t, rule));
  return { status, text: t(`common.alertMarker.${status}`, { rules: ruleNames.join(', ') }) };
}

export function AlertMarker({ alerts }: { alerts: Alert[] }) {
  const { t } = useTranslation();
  const summary = summarizeAlerts(t, alerts);
  if (!summary) return null;

  const { icon, color } = alertAppearances[summary.status];
  return (
    <View style={styles.marker}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="secondary" color={color} numberOfLines={2} style={styles.text}>
        {summary.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
