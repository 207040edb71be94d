import { useState } from 'react';
import { View } from 'react-native';
import { defineStyles, radii } from '../../theme';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';

interface Props extends BareInputProps {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, onFocus, onBlur, style, ...inputProps }: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="secondary">{label}</AppText>
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
        <BareInput
          aria-label={label}
          // On iOS, an input that scrolls by itself does not bring its caret above the keyboard.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...inputProps}
          style={[inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </View>
      {error ? (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      ) : (
        hint && <AppText variant="secondary">{hint}</AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.selected },
  invalidFrame: { borderColor: colors.danger },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
}));
