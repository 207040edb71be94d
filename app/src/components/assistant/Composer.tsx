import { maxMessageLength } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, fills, minTouchSize, radii } from '../../theme';
import { AppText, BareInput, Icon, Touchable } from '../ui';

interface Props {
  text: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

const lengthWarningThreshold = maxMessageLength - 100;

/** Always editable: an emergency is answered offline, past the limit and without a subscription. */
export function Composer({ text, canSend, onChangeText, onSend }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      {text.length >= lengthWarningThreshold && (
        <AppText variant="chip" color="warning" style={styles.length}>
          {t('assistant.composer.length', { length: text.length, maxLength: maxMessageLength })}
        </AppText>
      )}
      <View style={styles.field}>
        <BareInput
          multiline
          aria-label={t('assistant.composer.label')}
          placeholder={t('assistant.composer.label')}
          maxLength={maxMessageLength}
          maxFontSizeMultiplier={1.4}
          value={text}
          onChangeText={onChangeText}
          style={[styles.input, text === '' && styles.emptyInput]}
        />
        <Touchable
          aria-label={t('assistant.composer.send')}
          disabled={!canSend}
          onPress={onSend}
          style={[styles.sendButton, !canSend && styles.disabledButton]}
        >
          <Icon name="arrow-up" size={22} color={canSend ? fills.onPrimary : 'textSecondary'} />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  length: { alignSelf: 'flex-end' },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    padding: 4,
    paddingLeft: 18,
    borderRadius: 27,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { maxHeight: 120, textAlignVertical: 'top' },
  // A multiline input on iOS can keep its height after its text is cleared from JavaScript.
  emptyInput: { height: minTouchSize, paddingBottom: 0 },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fills.primary,
  },
  disabledButton: { backgroundColor: colors.surfaceRaised },
}));
