import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { defineStyles, radii, spacing } from '../../theme';
import { AppText, Icon, SectionLabel, Touchable } from '../ui';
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

  if (isCompact) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {buttons}
      </ScrollView>
    );
  }
  return (
    <View style={styles.list}>
      <SectionLabel>{t('assistant.suggestionsLabel')}</SectionLabel>
      {buttons}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  list: { gap: 8 },
  row: { marginHorizontal: -spacing.screen },
  rowContent: { gap: 8, paddingHorizontal: spacing.screen },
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
