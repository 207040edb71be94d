import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaywallState } from '../../hooks/usePaywall';
import { computeAnnualSaving } from '../../services/computeAnnualSaving';
import { radii } from '../../theme';
import { Notice, Skeleton } from '../ui';
import { PlanCard, planCardHeights } from './PlanCard';

interface Props {
  paywall: PaywallState;
  isStacked: boolean;
  isCompact: boolean;
}

export function PlanPicker({ paywall, isStacked, isCompact }: Props) {
  const { t } = useTranslation();
  const { plans, selectedPlan, selectPlan, pendingAction } = paywall;
  const height = isCompact ? planCardHeights.compact : planCardHeights.regular;

  if (paywall.isLoadingPlans) {
    return (
      <View accessible role="progressbar" aria-label={t('paywall.loadingPlans')} style={styles.row}>
        <Skeleton width="48%" height={height} radius={radii.row} />
        <Skeleton width="48%" height={height} radius={radii.row} />
      </View>
    );
  }
  if (plans.length === 0) {
    return (
      <Notice
        icon="cloud-offline-outline"
        color="warning"
        title={t('paywall.unavailable.title')}
        message={t('paywall.unavailable.message')}
      />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.choosePlan')}
      style={isStacked ? styles.stack : styles.row}
    >
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={plan.id === 'annual' ? computeAnnualSaving(plans) : null}
          isSelected={plan === selectedPlan}
          isDisabled={pendingAction !== null}
          onSelect={() => selectPlan(plan.id)}
          style={[{ minHeight: height }, !isStacked && styles.column]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, marginTop: 4, marginBottom: 4 },
  // The annual plan is preselected and listed last, so reversing shows the billed price first.
  stack: { flexDirection: 'column-reverse', gap: 14, marginTop: 8 },
  column: { flex: 1 },
});
