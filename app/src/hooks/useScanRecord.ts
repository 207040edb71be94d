import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { SqlExecutor } from '../storage/database';
import { findScanRecord, setFavorite } from '../storage/scanRecords';
import { historyQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';

export function createScanRecordQuery(database: SqlExecutor, barcode: string) {
  return queryOptions({
    queryKey: [...historyQueryKey, 'record', barcode],
    queryFn: () => findScanRecord(database, barcode),
  });
}

/** Reads the History row of `barcode`. It sends no request. */
export function useScanRecord(barcode: string) {
  return useQuery(createScanRecordQuery(useAppContext().database, barcode));
}

export function useSetFavorite() {
  const { database } = useAppContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ barcode, isFavorite }: { barcode: string; isFavorite: boolean }) =>
      setFavorite(database, barcode, isFavorite),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: historyQueryKey }),
  }).mutate;
}
