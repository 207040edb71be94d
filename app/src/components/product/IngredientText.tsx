import { segmentIngredients } from '@pilas/core/explanation';
import { analyzeIngredients } from '@pilas/core/ingredients';
import { useMemo } from 'react';
import { Text } from 'react-native';
import { defineStyles } from '../../theme';
import { AppText } from '../ui';

interface Props {
  text: string;
  onOpenAdditive: (code: string) => void;
}

/** Allergens are bold, traces are bold italic, and additives are underlined and open their sheet. */
export function IngredientText({ text, onOpenAdditive }: Props) {
  const styles = useStyles();
  const segments = useMemo(() => segmentIngredients(text, analyzeIngredients(text)), [text]);

  return (
    <AppText color="textSecondary">
      {segments.map(({ start, text: segmentText, allergenStatus, additiveCode }) => (
        <Text
          key={start}
          onPress={additiveCode ? () => onOpenAdditive(additiveCode) : undefined}
          style={[additiveCode !== null && styles.additive, allergenStatus && styles[allergenStatus]]}
        >
          {segmentText}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = defineStyles((colors) => ({
  additive: { color: colors.text, textDecorationLine: 'underline' },
  contains: { color: colors.danger, fontWeight: '700' },
  traces: { color: colors.warning, fontWeight: '700', fontStyle: 'italic' },
}));
