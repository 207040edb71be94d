import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii } from '../../theme';
import { BareInput, type BareInputProps } from './BareInput';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props extends BareInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <Icon name="search" size={18} color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('common.clearText')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
}));
