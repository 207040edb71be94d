import type { Alert } from '@pilas/core/alerts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import { applyOpacity, radii, tintOpacity, useTheme } from '../../theme';
import { alertAppearances } from '../summary';
import { AppText, Icon } from '../ui';
import { listAlertEntries } from './describeAlert';

/** One accessibility element that lists the sorted `alerts` with their evidence. The most severe one tints it. */
export function AlertBanner({ alerts, isLiquid }: { alerts: Alert[]; isLiquid: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entries = listAlertEntries(t, useFormatters(), alerts, isLiquid);
  if (!entries[0]) return null;

  const accentColor = colors[alertAppearances[entries[0].status].color];
  const tint = { borderColor: accentColor, backgroundColor: applyOpacity(accentColor, tintOpacity) };
  return (
    <View
      accessible
      role="alert"
      aria-label={entries.map(({ title, evidence }) => `${title}. ${evidence}`).join(' ')}
      style={[styles.banner, tint]}
    >
      {entries.map(({ key, status, title, evidence }) => {
        const { icon, color } = alertAppearances[status];
        return (
          <View key={key} style={styles.entry}>
            <Icon name={icon} color={color} />
            <View style={styles.text}>
              <AppText variant="label" color={color}>
                {title}
              </AppText>
              <AppText variant="secondary" color="text">
                {evidence}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 8, paddingHorizontal: 14, paddingVertical: 12, borderRadius: radii.card, borderWidth: 1 },
  entry: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
