import { parseBarcode, type BarcodeError } from '@pilas/core/barcode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { defineStyles, fills, fontFamilies, radii } from '../../theme';
import { AppText, BareInput, Icon, Touchable } from '../ui';

interface Props {
  onSubmit: (keys: [string, ...string[]]) => void;
  /** A control beside the field. */
  accessory?: ReactNode;
}

export function ManualEntry({ onSubmit, accessory }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<BarcodeError | null>(null);

  function changeText(newText: string) {
    setText(newText);
    setError(null);
  }

  function submitText() {
    const result = parseBarcode(text);
    if (result.status === 'invalid') {
      setError(result.error);
      AccessibilityInfo.announceForAccessibility(t(`scanner.errors.${result.error}`));
      return;
    }
    setText('');
    onSubmit(result.keys);
  }

  return (
    <View style={styles.container}>
      {error && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText variant="secondary" color="text" style={styles.errorText}>
            {t(`scanner.errors.${error}`)}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <View style={[styles.field, error && styles.invalidField]}>
          <Icon name="keypad" size={18} color="textSecondary" />
          <BareInput
            aria-label={t('scanner.manualEntry')}
            placeholder={t('scanner.manualEntry')}
            inputMode="numeric"
            maxLength={24}
            maxFontSizeMultiplier={1.3}
            submitBehavior="submit"
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitText}
            style={text !== '' && styles.digits}
          />
          {/* The iOS number pad has no return key. */}
          {text !== '' && (
            <Touchable aria-label={t('scanner.submitCode')} onPress={submitText} style={styles.submitButton}>
              <Icon name="arrow-forward" color={fills.onPrimary} />
            </Touchable>
          )}
        </View>
        {accessory}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  field: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.danger },
  digits: { fontFamily: fontFamilies.monospace, fontSize: 15 },
  submitButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fills.primary,
  },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: radii.row,
    backgroundColor: colors.surfaceRaised,
  },
  errorText: { flex: 1 },
}));
