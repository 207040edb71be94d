import { useSyncExternalStore } from 'react';
import { getDayStart } from '../services/localDays';
import { subscribeToAppState } from './useIsForeground';

/** Local midnight. The clock is read again on every render and on each return to the foreground. */
export function useTodayStart(): number {
  return useSyncExternalStore(subscribeToAppState, () => getDayStart(Date.now()));
}
