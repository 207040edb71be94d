import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { TextColor, TextVariant } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  color?: TextColor;
  isUnderlined?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  variant = 'label',
  color = 'primary',
  isUnderlined,
  isDisabled,
  style,
}: Props) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <AppText variant={variant} color={color} style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
  disabled: { opacity: 0.4 },
});
