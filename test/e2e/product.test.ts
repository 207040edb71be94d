import { sampleBarcodes } from '../../dev/sample-catalog/index.ts';
import { expect, it } from './support/fixtures.ts';

it('opens a better alternative from the carousel', async ({ openInstall }) => {
  const { page, enterBarcode, getButton } = await openInstall({ isSubscribed: true });
  await enterBarcode(sampleBarcodes.filledCookies);

  await getButton(/^Galletas de avena y cacao.*less sugar$/).click();

  await expect(page.getByRole('heading', { name: 'Galletas de avena y cacao' })).toBeVisible();
});

it('counts the dial up to the score when motion is allowed', async ({ openInstall }) => {
  const { page, restartApp, enterBarcode, getButton } = await openInstall();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await restartApp();

  await enterBarcode(sampleBarcodes.filledCookies);

  await expect(getButton(/^35 out of 100/).getByText('35', { exact: true })).toBeVisible();
});
