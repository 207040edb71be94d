import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import type { PaywallState } from '../../hooks/usePaywall';
import { Button } from '../ui';

export function PurchaseButton({ paywall }: { paywall: PaywallState }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { selectedPlan, pendingAction, isLoadingPlans, reloadPlans, startAction } = paywall;
  const isBusy = pendingAction !== null || isLoadingPlans;

  if (!selectedPlan && !isBusy) {
    return <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={reloadPlans} />;
  }

  function getLabel(): string {
    if (pendingAction) return t(`paywall.progress.${pendingAction}`);
    if (!selectedPlan) return t('paywall.loadingPlans');
    const price = formatPrice(selectedPlan.price, selectedPlan.currencyCode);
    return t(`paywall.plans.${selectedPlan.id}.action`, { price });
  }

  return (
    <Button
      variant="highlight"
      label={getLabel()}
      isBusy={isBusy}
      onPress={() => selectedPlan && startAction({ type: 'purchase', planId: selectedPlan.id })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 12 } });
