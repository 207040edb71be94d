import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdditiveNote } from '../../hooks/useAdditiveNote';
import { radii } from '../../theme';
import { AppText, Card, IconButton } from '../ui';

export function AvoidedIngredientRow({ term, onRemove }: { term: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const additiveNote = useAdditiveNote(term);
  return (
    <Card style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label">{term}</AppText>
        {additiveNote && <AppText variant="secondary">{additiveNote}</AppText>}
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('profile.avoided.remove', { term })}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingRight: 8,
    borderRadius: radii.row,
  },
  text: { flex: 1, gap: 1 },
});
