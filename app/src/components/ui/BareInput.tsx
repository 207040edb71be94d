import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { defineStyles, minTouchSize, useTheme } from '../../theme';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without a frame. Its parent draws the border and the focus state. */
export function BareInput({ style, ...inputProps }: BareInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minTouchSize,
    paddingVertical: 11,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
