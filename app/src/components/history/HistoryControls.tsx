import { maxSearchQueryLength } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { historyFilters, type HistoryCriteria } from '../../storage/historyList';
import { minTouchSize, radii } from '../../theme';
import { Button, Chip, ChipRow, SearchField } from '../ui';
import { describeFilter, filterColors } from './describeFilter';

interface Props {
  criteria: HistoryCriteria;
  onChangeCriteria: (criteria: HistoryCriteria) => void;
  /** Absent in selection mode. */
  onStartSelection?: () => void;
}

export function HistoryControls({ criteria, onChangeCriteria, onStartSelection }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            placeholder={t('history.search')}
            value={criteria.searchText}
            maxLength={maxSearchQueryLength}
            onChangeText={(searchText) => onChangeCriteria({ ...criteria, searchText })}
          />
        </View>
        {onStartSelection && (
          <Button
            variant="outline"
            label={t('history.selection.compare')}
            onPress={onStartSelection}
            style={styles.compareButton}
          />
        )}
      </View>
      <ChipRow>
        {historyFilters.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={describeFilter(t, filter)}
            color={filterColors[filter]}
            isSelected={filter === criteria.filter}
            onPress={() => onChangeCriteria({ ...criteria, filter })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4 },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // The field takes the spare width. With large text the button wraps, and then fills its own line.
  searchField: { flexGrow: 100, flexBasis: 160 },
  compareButton: { flexGrow: 1, minHeight: minTouchSize, paddingHorizontal: 14, borderRadius: radii.input },
});
