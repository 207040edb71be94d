import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui';
import {
  clearHistory,
  deleteHistoryEntries,
  restoreHistoryEntries,
  type DeletedHistory,
} from '../storage/historyDeletion';
import { historyQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';

/** Returns a function that deletes the History rows of `barcodes` and offers to undo it. */
export function useDeleteHistoryEntries(): (barcodes: string[]) => void {
  const { database } = useAppContext();
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const invalidateHistory = () => queryClient.invalidateQueries({ queryKey: historyQueryKey });

  const { mutate: restoreEntries } = useMutation({
    mutationFn: (deleted: DeletedHistory) => restoreHistoryEntries(database, deleted),
    onSuccess: invalidateHistory,
  });

  return useMutation({
    mutationFn: (barcodes: string[]) => deleteHistoryEntries(database, barcodes),
    onSuccess: async (deleted) => {
      // Undo is offered once the swiped row has unmounted, so that it returns in its closed position.
      await invalidateHistory();
      showSnackbar({
        message: t('history.deleted', { count: deleted.records.length }),
        action: { label: t('history.undo'), onPress: () => restoreEntries(deleted) },
      });
    },
  }).mutate;
}

export function useClearHistory(): () => void {
  const { database } = useAppContext();
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: () => clearHistory(database),
    onSuccess: () => {
      // This message also replaces the undo action of an earlier deletion.
      showSnackbar({ message: t('history.cleared') });
      return queryClient.invalidateQueries({ queryKey: historyQueryKey });
    },
  }).mutate;
}
