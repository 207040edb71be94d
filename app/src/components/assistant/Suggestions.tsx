import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii } from '../../theme';
import { AppText, ChipRow, Icon, SectionLabel, Touchable } from '../ui';
import type { Suggestion } from './listSuggestions';

interface Props {
  suggestions: Suggestion[];
  /** One scrolling row, which leaves the height to the reply above it. */
  isCompact: boolean;
  onSelect: (text: string) => void;
}

export function Suggestions({ suggestions, isCompact, onSelect }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;

  const buttons = suggestions.map(({ icon, text }) => (
    <Touchable
      key={text}
      aria-label={text}
      onPress={() => onSelect(text)}
      style={[styles.suggestion, isCompact && styles.compactSuggestion]}
    >
      <Icon name={icon} size={18} color="primary" />
      <AppText variant={isCompact ? 'secondary' : 'body'} color="text" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  ));

  if (isCompact) return <ChipRow>{buttons}</ChipRow>;
  return (
    <View style={styles.list}>
      <SectionLabel>{t('assistant.suggestionsLabel')}</SectionLabel>
      {buttons}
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
  compactSuggestion: { maxWidth: 280, gap: 6, borderRadius: radii.round },
  text: { flexShrink: 1 },
}));
