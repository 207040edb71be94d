import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, fills, radii, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'highlight' | 'danger' | 'outline';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const labelColorsOnFill = {
  primary: fills.onPrimary,
  danger: fills.onPrimary,
  highlight: fills.onBright,
  outline: null,
};

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isBusy, style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const colorOnFill = labelColorsOnFill[variant];
  const labelColor = colorOnFill ?? colors.text;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={labelColor} />
      ) : (
        icon && <Icon name={icon} color={colorOnFill ?? 'text'} />
      )}
      <AppText variant="label" isCentered style={[styles.label, { color: labelColor }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 10,
    borderRadius: radii.round,
  },
  primary: { backgroundColor: fills.primary },
  highlight: { backgroundColor: fills.highlight },
  danger: { backgroundColor: fills.danger },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
