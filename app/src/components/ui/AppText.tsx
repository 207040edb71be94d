import { Text, type TextProps } from 'react-native';
import { textVariants, useTheme, type TextColor, type TextVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const defaultColor = variant === 'secondary' ? 'textSecondary' : 'text';
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? 1.5 : 2}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
