import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  hasHistoryEntries,
  historyPageSize,
  listHistoryEntries,
  type HistoryCriteria,
  type HistoryCursor,
  type HistoryEntry,
} from '../storage/historyList';
import { historyQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';

/** Undefined while loading. */
export function useHasHistory(): boolean | undefined {
  const { database } = useAppContext();
  return useQuery({
    queryKey: [...historyQueryKey, 'hasEntries'],
    queryFn: () => hasHistoryEntries(database),
  }).data;
}

function getNextCursor(page: HistoryEntry[]): HistoryCursor | null {
  const lastEntry = page[historyPageSize - 1];
  return lastEntry ? { scannedAt: lastEntry.scannedAt, id: lastEntry.id } : null;
}

/** `entries` is undefined until the first page has loaded, and keeps its value while `criteria` change. */
export function useHistoryEntries(criteria: HistoryCriteria) {
  const { database } = useAppContext();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...historyQueryKey, 'entries', criteria],
    queryFn: ({ pageParam }) => listHistoryEntries(database, criteria, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: getNextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A cached result of earlier criteria would briefly show rows that have since been deleted.
    gcTime: 0,
  });

  async function loadNextPage() {
    // Cancelling a running refetch would keep its stale pages, so the first call only waits for it.
    const entryCount = data?.length ?? 0;
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.hasNextPage && (result.data?.length ?? 0) <= entryCount) {
      await fetchNextPage({ cancelRefetch: false });
    }
  }

  return { entries: data, loadNextPage: hasNextPage ? loadNextPage : undefined };
}

function flattenPages({ pages }: { pages: HistoryEntry[][] }): HistoryEntry[] {
  return pages.flat();
}
