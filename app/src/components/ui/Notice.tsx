import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, tintOpacity, useTheme, type TextColor } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color: TextColor;
  title?: string;
  message?: string;
  /** Further lines or an action below the message. */
  children?: ReactNode;
}

/** A tinted banner for an alert, a warning or a status. */
export function Notice({ icon, color, title, message, children }: Props) {
  const accentColor = useTheme().colors[color];
  const tint = {
    borderColor: applyOpacity(accentColor, 0.6),
    backgroundColor: applyOpacity(accentColor, tintOpacity),
  };
  return (
    <View aria-live="polite" style={[styles.notice, tint]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {title && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="secondary" color="text">
            {message}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 14, borderRadius: radii.card, borderWidth: 1 },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
});
