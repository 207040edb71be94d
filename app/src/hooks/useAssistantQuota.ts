import { computeQuotaResetTime } from '@pilas/core/assistant';
import { useSyncExternalStore } from 'react';
import { subscribeToAppState } from './useIsForeground';
import { useSettings, useUpdateSettings } from './useSettings';

/** The count that the server last stated today, or null. The clock is read again on every render. */
export function useRemainingCount(): number | null {
  const quota = useSettings().assistantQuota;
  return useSyncExternalStore(subscribeToAppState, () =>
    quota && Date.now() < quota.resetsAt ? quota.remainingCount : null,
  );
}

export function useSaveRemainingCount(): (remainingCount: number) => void {
  const updateSettings = useUpdateSettings();
  return (remainingCount) =>
    updateSettings({ assistantQuota: { remainingCount, resetsAt: computeQuotaResetTime(Date.now()) } });
}
