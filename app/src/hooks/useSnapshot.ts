import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { completeSnapshot } from '../services/completeSnapshot';
import { fetchProduct } from '../services/productsApi';
import { replaceSnapshot } from '../storage/scanRecords';
import { historyQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';

const completionMutationKey = ['completeSnapshot'];

/** Returns a function that downloads the alternatives and thumbnails of a History row in the background. */
export function useCompleteSnapshot(): (barcode: string) => void {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const invalidateHistory = () => queryClient.invalidateQueries({ queryKey: historyQueryKey });
  return useMutation({
    mutationKey: completionMutationKey,
    mutationFn: (barcode: string) => completeSnapshot(context, barcode, () => void invalidateHistory()),
    onSettled: invalidateHistory,
  }).mutate;
}

export function useIsCompletingSnapshot(barcode: string): boolean {
  const mutationCount = useIsMutating({
    mutationKey: completionMutationKey,
    predicate: (mutation) => mutation.state.variables === barcode,
  });
  return mutationCount > 0;
}

/** Downloads a History row's product again, without the quota and without moving the row. Fails when offline. */
export function useRefreshSnapshot() {
  const { api, database } = useAppContext();
  const queryClient = useQueryClient();
  const startCompletion = useCompleteSnapshot();
  return useMutation({
    mutationFn: async (barcode: string): Promise<'refreshed' | 'notFound'> => {
      const product = await fetchProduct(api, [barcode]);
      if (!product) return 'notFound';
      await replaceSnapshot(database, product, Date.now());
      startCompletion(barcode);
      await queryClient.invalidateQueries({ queryKey: historyQueryKey });
      return 'refreshed';
    },
  });
}
