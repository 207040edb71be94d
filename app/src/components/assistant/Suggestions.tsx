import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii } from '../../theme';
import { AppText, Icon, SectionLabel, Touchable } from '../ui';
import type { Suggestion } from './listSuggestions';

interface Props {
  suggestions: Suggestion[];
  onSelect: (text: string) => void;
}

export function Suggestions({ suggestions, onSelect }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionLabel>{t('assistant.suggestionsLabel')}</SectionLabel>
      {suggestions.map(({ icon, text }) => (
        <Touchable key={text} aria-label={text} onPress={() => onSelect(text)} style={styles.suggestion}>
          <Icon name={icon} size={18} color="primary" />
          <AppText style={styles.text}>{text}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  list: { gap: 8 },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
