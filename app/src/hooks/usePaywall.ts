import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui';
import { useRootNavigation, type PaywallParams } from '../navigation/routes';
import type { PlanId } from '../services/billing';
import type { BillingAction, BillingOutcome } from '../services/billingActions';
import { useBillingAction, usePlans } from './useBilling';

export type PaywallState = ReturnType<typeof usePaywall>;

export function usePaywall(params: PaywallParams) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const plansQuery = usePlans();
  const billingAction = useBillingAction();
  const [selectedPlanId, selectPlan] = useState<PlanId>('annual');
  const plans = plansQuery.data ?? [];

  /** `popTo` returns to a screen that is already in the stack, and otherwise replaces the Paywall. */
  function openDestination() {
    switch (params.reason) {
      case 'quota':
        return navigation.replace('Product', { origin: 'scan', keys: [params.barcode] });
      case 'comparison':
        return navigation.replace('Compare', { barcodes: params.barcodes });
      case 'assistant':
        return navigation.popTo('Assistant', { barcode: params.barcode });
      case 'alerts':
        return navigation.popTo('Profile');
      case 'search':
      case 'upgrade':
        return navigation.goBack();
    }
  }

  function leaveIfEntitled({ status, entitlement }: BillingOutcome) {
    if (!entitlement?.isActive) return;
    showSnackbar({ message: t(`paywall.outcomes.${status}`) });
    openDestination();
  }

  return {
    plans,
    isLoadingPlans: plansQuery.isFetching,
    reloadPlans: () => void plansQuery.refetch(),
    selectedPlan: plans.find(({ id }) => id === selectedPlanId) ?? plans[0],
    selectPlan,
    pendingAction: billingAction.isPending ? billingAction.variables.type : null,
    outcome: billingAction.data,
    startAction: (action: BillingAction) => billingAction.mutate(action, { onSuccess: leaveIfEntitled }),
  };
}
