import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getDraftTask, getDraftTaskKey } from '../services/draftStatus';
import { runDraftTask } from '../services/runDraftTask';
import type { Draft } from '../storage/drafts';
import { useAppContext } from './useAppContext';
import { useInvalidateDrafts } from './useDrafts';
import { useIsForeground } from './useIsForeground';
import { useLanguage } from './useLocale';
import { useApplyScanOutcome } from './useScanBarcode';

const pollIntervalMs = 1000;
const retryIntervalMs = 10_000;

/**
 * Repeats the next task of `draft` until the draft moves on. It is a query because a query runs one attempt at
 * a time, and aborts it when its key changes or the draft is deleted.
 */
export function useDraftTask(draft: Draft): void {
  const context = useAppContext();
  const language = useLanguage();
  const isForeground = useIsForeground();
  const onAdmitted = useApplyScanOutcome();
  const invalidateDrafts = useInvalidateDrafts();
  const hasTask = getDraftTask(draft) !== null;
  const hasFailed = draft.failure !== null;

  const { refetch } = useQuery({
    queryKey: ['draftTask', getDraftTaskKey(draft)],
    queryFn: async ({ signal }) => {
      await runDraftTask(context, draft.barcode, { language, signal, onAdmitted });
      await invalidateDrafts();
      return null;
    },
    // Disabling the query lets a running attempt finish in the background. Enabling it starts one at once.
    enabled: hasTask && isForeground,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: hasFailed ? retryIntervalMs : pollIntervalMs,
  });

  // "Try again" clears the failure, which starts an attempt without waiting for the interval.
  useEffect(() => {
    if (hasTask && !hasFailed) void refetch({ cancelRefetch: false });
  }, [hasTask, hasFailed, refetch]);
}
