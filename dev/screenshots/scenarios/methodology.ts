import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import type { Scenario } from '../scenario.ts';

export const scenario: Scenario = async ({ openInstall }) => {
  const { page, t, enterBarcode, getButton, getText, capture } = await openInstall();
  await enterBarcode(sampleBarcodes.filledCookies);
  await getButton(t('product.seals.why')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.howWeCalculate') })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getText(t('methodology.seals.introduction')).waitFor();
  await capture('opened-at-seals');
  await capture('all-sections', { isFullLength: true });
};
