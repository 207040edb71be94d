import type { DraftFormValues } from '@pilas/core/contribution';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReviewField, type TextFieldName } from '../../../hooks/useReviewForm';
import { defineStyles, fontFamilies, radii, useTheme } from '../../../theme';
import { AppText, BareInput } from '../../ui';

interface Props {
  name: TextFieldName;
  /** The field that the keyboard's next key moves to. */
  nextName?: TextFieldName;
  label: string;
  unit: string;
  warning?: string;
  hint?: string;
}

const inputWidth = 124;

export function AmountRow({ name, nextName, label, unit, warning, hint }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { setFocus } = useFormContext<DraftFormValues>();
  const { inputProps, error } = useReviewField(name);
  const [isFocused, setIsFocused] = useState(false);

  const problem = error ?? warning;
  const problemColor = error ? 'danger' : 'warning';
  const restingColor = isFocused ? 'selected' : 'border';
  const frameStyle = {
    width: inputWidth * Math.min(Math.max(fontScale, 1), 1.7),
    borderColor: colors[problem ? problemColor : restingColor],
  };

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText aria-hidden style={[styles.label, { flexBasis: 100 * fontScale }]}>
          {label}
        </AppText>
        <View style={[styles.frame, frameStyle]}>
          <BareInput
            {...inputProps}
            aria-label={t('contribute.review.amountLabel', { name: label, unit })}
            inputMode="decimal"
            enterKeyHint={nextName ? 'next' : 'done'}
            submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
            selectTextOnFocus
            onSubmitEditing={() => nextName && setFocus(nextName)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          <AppText aria-hidden variant="secondary">
            {unit}
          </AppText>
        </View>
      </View>
      {problem ? (
        <AppText role="alert" variant="secondary" color={problemColor}>
          {problem}
        </AppText>
      ) : (
        hint && (
          <AppText variant="secondary" style={styles.hint}>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { gap: 4, paddingVertical: 7, borderTopWidth: 1, borderTopColor: colors.border },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  label: { flexGrow: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: radii.input,
    borderWidth: 1,
    backgroundColor: colors.background,
  },
  input: { fontFamily: fontFamilies.monospace },
  hint: { textAlign: 'right' },
}));
