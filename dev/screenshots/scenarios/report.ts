import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario } from '../scenario.ts';

export const scenario: Scenario = async ({ openInstall }) => {
  const { t, page, getText, getButton, enterBarcode, goOffline, goOnline, capture } = await openInstall();
  await enterBarcode(sampleBarcodes.filledCookies);
  await getButton(t('product.actions.report')).click();
  await page.getByRole('radio', { name: t('report.productReasons.nutrients') }).click();
  await capture('reasons');

  goOffline();
  await getButton(t('report.send')).click();
  await getText(t('report.failed')).waitFor();
  await capture('failed');

  goOnline();
  await getButton(t('report.send')).click();
  await getText(t('report.thanksTitle')).waitFor();
  await capture('thanks');
};
