import { useMutation, useQueryClient } from '@tanstack/react-query';
import { scanBarcode, type ScanOutcome } from '../services/scanBarcode';
import { historyQueryKey, settingsQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';
import { createScanRecordQuery } from './useScanRecord';
import { useCompleteSnapshot } from './useSnapshot';

interface ScanRequest {
  keys: [string, ...string[]];
  signal?: AbortSignal;
}

/** Returns a function that updates the queries after `scanBarcode` or `admitProduct`. */
export function useApplyScanOutcome(): (outcome: ScanOutcome) => Promise<void> {
  const { database } = useAppContext();
  const queryClient = useQueryClient();
  const startCompletion = useCompleteSnapshot();

  return async (outcome) => {
    if (outcome.status !== 'opened') return;
    // The record is read first, so that the Product screen never shows the previous snapshot.
    await queryClient.fetchQuery({ ...createScanRecordQuery(database, outcome.barcode), staleTime: 0 });
    void queryClient.invalidateQueries({ queryKey: historyQueryKey });
    void queryClient.invalidateQueries({ queryKey: settingsQueryKey });
    if (outcome.isFresh) startCompletion(outcome.barcode);
  };
}

/** A scan: one lookup, the quota, and the History row. Its result is a `ScanOutcome`, also when offline. */
export function useScanBarcode() {
  const context = useAppContext();
  return useMutation({
    mutationFn: ({ keys, signal }: ScanRequest) => scanBarcode(context, keys, signal),
    onSuccess: useApplyScanOutcome(),
  });
}
