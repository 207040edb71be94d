import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, tintOpacity, useTheme, type TextColor } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  color: TextColor;
  icon?: IconName;
}

/** An outlined label that cannot be pressed. */
export function Badge({ label, color, icon }: Props) {
  const accentColor = useTheme().colors[color];
  const tint = {
    borderColor: applyOpacity(accentColor, 0.45),
    backgroundColor: applyOpacity(accentColor, tintOpacity),
  };
  return (
    <View style={[styles.badge, tint]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="chip" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.row,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
