import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario, ScenarioInstall } from '../scenario.ts';

/** The fake store answers at once, so a state in progress needs a call that never settles. */
function stallStoreCall({ page }: ScenarioInstall, method: 'getPlans' | 'purchase') {
  return page.evaluate(`window.fakeBilling.${method} = () => new Promise(() => {}); undefined`);
}

async function captureOutcomes({ t, getButton, getText, updateStore, capture }: ScenarioInstall) {
  const purchaseButton = getButton(/79[.,]900/);
  const outcomes = [
    ['refused', { purchaseOutcome: 'failure' }],
    ['cancelled', { purchaseOutcome: 'cancellation' }],
  ] as const;
  for (const [status, storeState] of outcomes) {
    await updateStore(storeState);
    await purchaseButton.click();
    await getText(t(`paywall.outcomes.${status}`)).waitFor();
    await capture(status);
  }

  await getButton(t('paywall.restore')).click();
  await getText(t('paywall.outcomes.nothingToRestore')).waitFor();
  await capture('nothing-to-restore');

  await updateStore({ isReachable: false });
  await purchaseButton.click();
  await getText(t('paywall.outcomes.purchaseFailed')).waitFor();
  await capture('purchase-failed');
}

export const scenario: Scenario = async ({ openInstall }) => {
  const install = await openInstall();
  const { t, getButton, getText, enterBarcode, updateStore, capture } = install;
  await enterBarcode(sampleBarcodes.excellent);
  await getText(t('common.ratings.excellent')).waitFor();
  await getButton(t('common.back')).click();

  await enterBarcode(sampleBarcodes.filledCookies);
  await getText(t('paywall.plans.annual.name')).waitFor();
  await capture('quota');
  await captureOutcomes(install);
  await getButton(t('common.close')).click();

  await updateStore({ isReachable: true });
  await enterBarcode(sampleBarcodes.incomplete);
  await getText(t('paywall.incomplete.title')).waitFor();
  await capture('incomplete');

  await stallStoreCall(install, 'purchase');
  await getButton(/79[.,]900/).click();
  await getText(t('paywall.progress.purchase')).waitFor();
  await capture('purchasing');
  await getButton(t('common.close')).click();

  await updateStore({ isReachable: false });
  await enterBarcode(sampleBarcodes.filledCookies);
  await getText(t('paywall.unavailable.title')).waitFor();
  await capture('unavailable');

  await stallStoreCall(install, 'getPlans');
  await getButton(t('common.retry')).click();
  await getText(t('paywall.loadingPlans')).waitFor();
  await capture('loading');
};
