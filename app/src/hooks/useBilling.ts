import { useMutation, useQuery } from '@tanstack/react-query';
import { runBillingAction, type BillingAction } from '../services/billingActions';
import { useAppContext } from './useAppContext';
import { useSaveEntitlement } from './useSubscription';

/** Prices are not cached, so each Paywall shows the store's current ones. */
export function usePlans() {
  const { billing } = useAppContext().services;
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
}

/** A purchase or a restore. The entitlement is stored before the mutation succeeds, even after an unmount. */
export function useBillingAction() {
  const { billing } = useAppContext().services;
  const saveEntitlement = useSaveEntitlement();
  return useMutation({
    mutationFn: async (action: BillingAction) => {
      const outcome = await runBillingAction(billing, action);
      if (outcome.entitlement) await saveEntitlement(outcome.entitlement);
      return outcome;
    },
  });
}
