import { View, type ViewProps } from 'react-native';
import { defineStyles, radii, spacing } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = defineStyles((colors) => ({
  card: {
    gap: 12,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
