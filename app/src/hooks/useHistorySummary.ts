import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getDayStart } from '../services/localDays';
import { countByRating, countBySeal, listLowestScored } from '../storage/historySummary';
import { historyQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';
import { useTodayStart } from './useTodayStart';

const summaryDayCount = 30;

/** The period includes today. */
function usePeriodStart(): number {
  return getDayStart(useTodayStart(), 1 - summaryDayCount);
}

/** Undefined while loading. */
export function useRatingSplit() {
  const { database } = useAppContext();
  const startTime = usePeriodStart();
  return useQuery({
    queryKey: [...historyQueryKey, 'ratingSplit', startTime],
    queryFn: () => countByRating(database, startTime),
    placeholderData: keepPreviousData,
  }).data;
}

/** Undefined while loading. */
export function useSummaryDetails() {
  const { database } = useAppContext();
  const startTime = usePeriodStart();
  return useQuery({
    queryKey: [...historyQueryKey, 'summaryDetails', startTime],
    queryFn: async () => ({
      sealCounts: await countBySeal(database, startTime),
      lowestScored: await listLowestScored(database, startTime),
    }),
    gcTime: 0,
  }).data;
}
