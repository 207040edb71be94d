import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupByLocalDay, type DaySection } from '../../services/localDays';
import type { HistoryEntry } from '../../storage/historyList';
import { spacing } from '../../theme';
import { DayLabel } from './DayLabel';

interface Props {
  entries: HistoryEntry[];
  header: ReactElement;
  emptyView: ReactElement;
  bottomInset: number;
  renderEntry: (entry: HistoryEntry) => ReactElement;
  onEndReached: (() => void) | undefined;
}

export function HistoryList({ entries, header, emptyView, bottomInset, renderEntry, onEndReached }: Props) {
  const listRef = useRef<SectionList<HistoryEntry, DaySection<HistoryEntry>>>(null);
  useScrollToTop(listRef);
  const sections = useMemo(() => groupByLocalDay(entries), [entries]);

  return (
    <SectionList
      ref={listRef}
      testID="historyList"
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{renderEntry(item)}</View>}
      renderSectionHeader={({ section }) => <DayLabel dayStart={section.dayStart} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyView}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.gap }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  header: { gap: 10 },
  row: { paddingBottom: 10 },
});
