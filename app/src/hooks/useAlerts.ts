import { emptyHealthProfile, evaluateAlerts, type Alert, type HealthProfile } from '@pilas/core/alerts';
import type { Product } from '@pilas/core/api';
import { useMemo } from 'react';
import { useSettings } from './useSettings';
import { useIsSubscriber } from './useSubscription';

/** The stored profile for a subscriber, otherwise an empty one. */
export function useActiveProfile(): HealthProfile {
  const { healthProfile } = useSettings();
  return useIsSubscriber() ? healthProfile : emptyHealthProfile;
}

/** One alert for each rule of the active profile, most severe first. */
export function useAlerts(product: Product): Alert[] {
  const profile = useActiveProfile();
  return useMemo(() => evaluateAlerts(product, profile), [product, profile]);
}
