import { runStatementsWithoutRestart } from '../../../test/e2e/support/local-history.ts';
import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario, ScenarioInstall } from '../scenario.ts';

const fullLength = { isFullLength: true };

/** The sample product of each state that needs no further steps. */
const barcodesByState = {
  excellent: sampleBarcodes.excellent,
  'five-seals': sampleBarcodes.fiveSeals,
  exempt: sampleBarcodes.exempt,
  provisional: sampleBarcodes.provisional,
  incomplete: sampleBarcodes.incomplete,
  'not-rated': sampleBarcodes.notRated,
  'as-prepared': sampleBarcodes.asPrepared,
  community: sampleBarcodes.community,
  'unrecognized-list': sampleBarcodes.unrecognizedList,
  'open-food-facts': sampleBarcodes.openFoodFacts,
  'long-name': sampleBarcodes.longName,
  'without-name': sampleBarcodes.withoutName,
};

async function openProduct({ t, enterBarcode, getButton }: ScenarioInstall, barcode: string) {
  await enterBarcode(barcode);
  await getButton(t('product.header.copyBarcode', { barcode })).waitFor();
}

async function captureSheet(install: ScenarioInstall, buttonName: string | RegExp, stateName: string) {
  const closeButton = install.getButton(install.t('common.close'));
  await install.getButton(buttonName).click();
  await closeButton.waitFor();
  await install.capture(stateName);
  await closeButton.click();
  await closeButton.waitFor({ state: 'hidden' });
}

async function setUpProfile({ page, t, openTab, getButton }: ScenarioInstall) {
  await openTab('Settings');
  await page.getByRole('button', { name: t('profile.title') }).click();
  for (const rule of ['milk', 'peanut']) {
    await page.getByRole('switch', { name: new RegExp(`^${t(`common.rules.${rule}`)}`) }).click();
  }
  await getButton(t('common.back')).click();
  await openTab('Scanner');
}

async function captureScoredProduct(install: ScenarioInstall) {
  const { page, t, getButton, capture } = install;
  await openProduct(install, sampleBarcodes.filledCookies);
  await capture('first-viewport');
  await capture('scored', fullLength);
  await captureSheet(install, t('product.seals.why'), 'seal-sheet');
  await captureSheet(install, /E129/, 'additive-sheet');
  await captureSheet(install, t('product.actions.compare'), 'compare-sheet');
  await page.getByRole('radio', { name: t('product.portions.package') }).click();
  await capture('whole-package', fullLength);
  await captureSheet(install, t('product.breakdown.nutritionTable'), 'nutrition-sheet');
  await getButton(t('common.back')).click();
}

async function captureNetworkStates(install: ScenarioInstall) {
  const { t, getButton, getText, enterBarcode, delayResponses, failResponses, capture } = install;
  const restoreLookup = delayResponses(/^\/products\/\d+$/);
  const restoreAlternatives = failResponses(/alternatives/);
  await enterBarcode(sampleBarcodes.poor);
  await capture('loading');

  restoreLookup();
  await getText(t('product.alternatives.notLoaded')).waitFor();
  await capture('alternatives-failed', fullLength);
  restoreAlternatives();
  await getButton(t('common.back')).click();

  const restoreDelayedAlternatives = delayResponses(/alternatives/);
  await openProduct(install, sampleBarcodes.good);
  await capture('alternatives-loading', {
    prepareState: () =>
      getText(t('product.alternatives.title')).evaluate((element) => element.scrollIntoView()),
  });
  restoreDelayedAlternatives();
  await getButton(t('common.back')).click();

  install.goOffline();
  await openProduct(install, sampleBarcodes.filledCookies);
  await capture('snapshot');
  install.goOnline();
}

/** Applies `sql` after History has been read, and opens its first row. */
async function captureChangedRow(install: ScenarioInstall, stateName: 'unreadable' | 'deleted', sql: string) {
  const { t, getButton, getText } = install;
  await install.restartApp();
  await install.openTab('History');
  const firstRow = getButton(/100/).first();
  await firstRow.waitFor();
  await runStatementsWithoutRestart(install, [[sql, []]]);
  await firstRow.click();
  await getText(t(`product.snapshot.${stateName}Title`)).waitFor();
  await install.capture(`snapshot-${stateName}`);
}

export const scenario: Scenario = async ({ openInstall }) => {
  const install = await openInstall({ isSubscribed: true });
  await setUpProfile(install);
  await captureScoredProduct(install);

  for (const [stateName, barcode] of Object.entries(barcodesByState)) {
    await openProduct(install, barcode);
    await install.capture(stateName, fullLength);
    await install.getButton(install.t('common.back')).click();
  }
  await captureNetworkStates(install);

  await install.updateStore({ isSubscribed: false });
  await install.restartApp();
  await openProduct(install, sampleBarcodes.filledCookies);
  await install.getText(install.t('product.alerts.offTitle')).waitFor();
  await install.capture('alerts-off');
  await captureChangedRow(install, 'unreadable', "UPDATE scan_records SET product_snapshot = '{'");

  const freeInstall = await openInstall();
  await openProduct(freeInstall, sampleBarcodes.uncategorized);
  await freeInstall.capture('free-uncategorized', fullLength);
  await captureSheet(freeInstall, freeInstall.t('product.actions.compare'), 'compare-empty');
  await captureChangedRow(freeInstall, 'deleted', 'DELETE FROM scan_records');
};
