import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDeleteHistoryEntries } from '../../hooks/useHistoryDeletion';
import { useHistoryEntries } from '../../hooks/useHistoryEntries';
import { useHistorySelection } from '../../hooks/useHistorySelection';
import { useRatingSplit } from '../../hooks/useHistorySummary';
import { useRootNavigation } from '../../navigation/routes';
import type { HistoryCriteria, HistoryEntry } from '../../storage/historyList';
import { PendingDrafts } from '../contribute/PendingDrafts';
import { PeriodCard } from '../period/PeriodCard';
import { Screen, useBottomInset } from '../ui';
import { HistoryControls } from './HistoryControls';
import { HistoryHeader } from './HistoryHeader';
import { HistoryList } from './HistoryList';
import { HistoryRow } from './HistoryRow';
import { HistorySkeleton } from './HistorySkeleton';
import { NoMatchView } from './NoMatchView';
import { RowMenuSheet } from './RowMenuSheet';
import { SelectionBar } from './SelectionBar';

const defaultCriteria: HistoryCriteria = { filter: 'all', searchText: '' };

/** History with at least one row. Its filter and selection are discarded when History becomes empty. */
export function HistoryView() {
  const navigation = useRootNavigation();
  const bottomInset = useBottomInset();
  const [criteria, setCriteria] = useState(defaultCriteria);
  const { entries, loadNextPage } = useHistoryEntries(criteria);
  const ratingSplit = useRatingSplit();
  const deleteEntries = useDeleteHistoryEntries();
  const { selectedBarcodes, startSelection, endSelection, toggleBarcode } = useHistorySelection();

  // The entry outlives `isOpen`, so that the sheet keeps its content while it fades out.
  const [menu, setMenu] = useState<{ entry: HistoryEntry; isOpen: boolean } | null>(null);
  const openMenu = useCallback((entry: HistoryEntry) => {
    Keyboard.dismiss();
    setMenu({ entry, isOpen: true });
  }, []);

  if (!entries || !ratingSplit) return <HistorySkeleton />;

  // The keyboard and the selection bar leave little height, which the rows need more than the cards do.
  const isBrowsing = !selectedBarcodes && criteria.searchText === '';
  const selectionBar = selectedBarcodes && (
    <SelectionBar
      selectedCount={selectedBarcodes.length}
      onCompare={() => {
        endSelection();
        navigation.navigate('Compare', { barcodes: selectedBarcodes });
      }}
      onDelete={() => {
        endSelection();
        deleteEntries(selectedBarcodes);
      }}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<HistoryHeader selectedCount={selectedBarcodes?.length} onEndSelection={endSelection} />}
      footer={selectionBar}
    >
      <HistoryList
        entries={entries}
        bottomInset={selectionBar ? 0 : bottomInset}
        onEndReached={loadNextPage}
        header={
          <>
            {isBrowsing && <PendingDrafts />}
            {isBrowsing && <PeriodCard split={ratingSplit} onPress={() => navigation.navigate('Summary')} />}
            <HistoryControls
              criteria={criteria}
              onChangeCriteria={setCriteria}
              onStartSelection={selectedBarcodes ? undefined : startSelection}
            />
          </>
        }
        emptyView={<NoMatchView criteria={criteria} onReset={() => setCriteria(defaultCriteria)} />}
        renderEntry={(entry) => (
          <HistoryRow
            entry={entry}
            isSelected={selectedBarcodes?.includes(entry.barcode)}
            onToggle={toggleBarcode}
            onOpenMenu={openMenu}
            onDelete={deleteEntries}
          />
        )}
      />
      {menu && (
        <RowMenuSheet
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onCompare={() => toggleBarcode(menu.entry.barcode)}
          onDelete={() => deleteEntries([menu.entry.barcode])}
        />
      )}
    </Screen>
  );
}
