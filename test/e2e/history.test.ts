import { sampleBarcodes } from '../../dev/sample-catalog/index.ts';
import { expect, it } from './support/fixtures.ts';
import { swipeRowLeft } from './support/local-history.ts';

async function scanProduct({ enterBarcode, getText, getButton }, barcode, name) {
  await enterBarcode(barcode);
  await getText(name).waitFor();
  await getButton('Back').click();
}

it('opens a product from History offline after a restart', async ({ openInstall }) => {
  const install = await openInstall();
  const { goOffline, restartApp, openTab, getButton, getText } = install;
  await scanProduct(install, sampleBarcodes.filledCookies, 'Galletas rellenas de chocolate');
  goOffline();
  await restartApp();

  await openTab('History');
  await getButton(/^Galletas rellenas de chocolate/).click();

  await expect(getText('Warning seals')).toBeVisible();
});

it('restores a swiped row on undo', async ({ openInstall }) => {
  const install = await openInstall();
  const { openTab, getButton, getText } = install;
  await scanProduct(install, sampleBarcodes.excellent, 'Yogur natural');
  await openTab('History');
  await swipeRowLeft(getButton(/^Yogur natural/), 200);
  await expect(getText('Scan your first product')).toBeVisible();

  await getButton('Undo').click();

  await expect(getButton(/^Yogur natural/)).toBeVisible();
});

it('says which of two selected products is better', async ({ openInstall }) => {
  const install = await openInstall({ isSubscribed: true });
  const { page, openTab, getButton, getText } = install;
  await scanProduct(install, sampleBarcodes.filledCookies, 'Galletas rellenas de chocolate');
  await scanProduct(install, sampleBarcodes.milkFreeAlternative, 'Galletas de avena y cacao');
  await openTab('History');

  await getButton('Compare').click();
  await page.getByRole('checkbox', { name: 'Galletas rellenas de chocolate' }).click();
  await page.getByRole('checkbox', { name: 'Galletas de avena y cacao' }).click();
  await getButton('Compare').click();

  await expect(getText(/^Galletas de avena y cacao is the better choice, with less/)).toBeVisible();
});
