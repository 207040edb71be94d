import { maxComparedProductCount, minComparedProductCount } from '@pilas/core/comparison';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../ui';

interface Props {
  selectedCount: number;
  onCompare: () => void;
  onDelete: () => void;
}

export function SelectionBar({ selectedCount, onCompare, onDelete }: Props) {
  const { t } = useTranslation();
  const canCompare = selectedCount >= minComparedProductCount && selectedCount <= maxComparedProductCount;
  return (
    <View style={styles.bar}>
      <IconButton
        icon="trash-outline"
        color="danger"
        size={52}
        label={t('history.selection.delete')}
        isDisabled={selectedCount === 0}
        onPress={onDelete}
      />
      <Button
        icon="git-compare-outline"
        label={t(canCompare ? 'history.selection.compare' : 'history.selection.compareHint')}
        isDisabled={!canCompare}
        onPress={onCompare}
        style={styles.compareButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  compareButton: { flex: 1 },
});
