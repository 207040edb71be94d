import { isEntitlementCurrent } from '@pilas/core/subscription';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { Entitlement } from '../services/billing';
import { useAppContext } from './useAppContext';
import { subscribeToAppState, useIsForeground } from './useIsForeground';
import { useSettings, useSettingsMutation } from './useSettings';

/** The clock is read again on every render and on each return to the foreground. */
export function useIsSubscriber(): boolean {
  const settings = useSettings();
  return useSyncExternalStore(subscribeToAppState, () => isEntitlementCurrent(settings, Date.now()));
}

/** The returned function resolves once the entitlement is stored, where the quota reads it. */
export function useSaveEntitlement(): (entitlement: Entitlement) => Promise<void> {
  const updateSettings = useSettingsMutation().mutateAsync;
  return useCallback(
    ({ isActive, managementUrl }) =>
      updateSettings({
        entitlementActive: isActive,
        entitlementCheckedAt: Date.now(),
        entitlementManagementUrl: managementUrl,
      }),
    [updateSettings],
  );
}

/** Checks the entitlement on launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const { billing } = useAppContext().services;
  const saveEntitlement = useSaveEntitlement();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    // A failed check keeps the cached entitlement, which expires after 7 days.
    billing
      .getEntitlement()
      .then(saveEntitlement)
      .catch(() => undefined);
  }, [billing, isForeground, saveEntitlement]);
}
