import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { applyOpacity, radii, spacing, tintOpacity, useTheme, type TextColor } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  color?: TextColor;
  icon?: IconName;
  /** `radio` for one choice among several, `checkbox` for an independent filter. */
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, isSelected = false, color = 'text', icon, role = 'button' }: Props) {
  const { colors } = useTheme();
  const tint = isSelected
    ? { borderColor: colors[color], backgroundColor: applyOpacity(colors[color], tintOpacity) }
    : { borderColor: applyOpacity(colors[color], 0.3), backgroundColor: colors.surface };
  const visibleIcon = icon ?? (isSelected ? 'checkmark' : undefined);

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, tint]}>
        {visibleIcon && <Icon name={visibleIcon} size={14} color={color} />}
        <AppText variant="chip" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Scrolls chips horizontally from edge to edge, inside a parent that has the screen padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { gap: 8, paddingHorizontal: spacing.screen },
});
