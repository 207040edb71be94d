import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingDrafts } from '../components/contribute/PendingDrafts';
import { HistorySkeleton } from '../components/history/HistorySkeleton';
import { HistoryView } from '../components/history/HistoryView';
import { ScanButton } from '../components/history/ScanButton';
import { Screen, ScreenHeader, StateView, useSnackbar } from '../components/ui';
import { useHasHistory } from '../hooks/useHistoryEntries';

export function HistoryScreen() {
  const { t } = useTranslation();
  const hasHistory = useHasHistory();
  const showSnackbar = useSnackbar();

  // Leaving History withdraws the undo action, which could otherwise restore a row after "delete all local data".
  useFocusEffect(useCallback(() => () => showSnackbar(null), [showSnackbar]));

  if (hasHistory === undefined) return <HistorySkeleton />;
  if (hasHistory) return <HistoryView />;
  return (
    <Screen header={<ScreenHeader isTab title={t('common.tabs.History')} />}>
      <PendingDrafts />
      <StateView scene="emptyHistory" title={t('history.empty.title')} message={t('history.empty.message')}>
        <ScanButton />
      </StateView>
    </Screen>
  );
}
