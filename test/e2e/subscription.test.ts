import { sampleBarcodes, sampleProducts } from '../../dev/sample-catalog/index.ts';
import { expect, it } from './support/fixtures.ts';

const cookies = sampleProducts.find(({ barcode }) => barcode === sampleBarcodes.filledCookies);
const yogurt = sampleProducts.find(({ barcode }) => barcode === sampleBarcodes.excellent);
const cookiesScore = /^\d+ out of 100, Mediocre/;
const quotaMessage = 'You have used your free scan.';

async function consumeFreeScan({ enterBarcode, getButton }) {
  await enterBarcode(cookies.barcode);
  await getButton(cookiesScore).waitFor();
  await getButton('Back').click();
}

async function enableMilkAlert({ page, openTab, getButton }) {
  await openTab('Settings');
  await getButton(/^Profile & Alerts/).click();
  await page.getByRole('switch', { name: /^Milk/ }).click();
  await getButton('Back').click();
  await openTab('Scanner');
}

it('acceptance check 1: free scan', async ({ openInstall }) => {
  const { showBarcode, getButton, getText, openTab, restartApp, deviceCalls } = await openInstall();
  await expect(getText('1 free scan')).toBeVisible();

  await showBarcode(cookies.barcode);

  await expect(getButton(cookiesScore)).toBeVisible();
  expect(deviceCalls.filter((call) => call === 'playBeep')).toHaveLength(1);
  await showBarcode(null);
  await restartApp();
  await openTab('Settings');
  await expect(getText('You have used your scan.')).toBeVisible();
});

it('acceptance check 2: paywall', async ({ openInstall }) => {
  const install = await openInstall();
  await consumeFreeScan(install);

  await install.enterBarcode(yogurt.barcode);

  await expect(install.getText(quotaMessage)).toBeVisible();
  expect(await install.page.content()).not.toContain(yogurt.name);
});

it('acceptance check 3: history replay', async ({ openInstall }) => {
  const install = await openInstall();
  const { enterBarcode, getButton, getText, openTab } = install;
  await consumeFreeScan(install);
  await enterBarcode(yogurt.barcode);
  await getText(quotaMessage).waitFor();
  await getButton('Close').click();

  await openTab('History');
  await getText(cookies.name).click();

  await expect(getButton(cookiesScore)).toBeVisible();
  await expect(getText(quotaMessage)).not.toBeVisible();
});

it('opens the blocked product after a purchase', async ({ openInstall }) => {
  const install = await openInstall();
  await consumeFreeScan(install);
  await install.enterBarcode(yogurt.barcode);

  await install.getButton(/^Subscribe for/).click();

  await expect(install.getText(yogurt.name)).toBeVisible();
});

it('acceptance check 9: allergy alert', async ({ openInstall }) => {
  const install = await openInstall({ isSubscribed: true });
  await enableMilkAlert(install);

  await install.enterBarcode(cookies.barcode);

  const banner = install.page.getByRole('alert').filter({ hasText: 'Contains milk' });
  await expect(banner.filter({ hasText: 'leche' })).toBeVisible();
});

it('acceptance check 10: search', async ({ openInstall }) => {
  const { page, openTab, getButton, getText } = await openInstall({ isSubscribed: true });
  await openTab('Search');

  await page.getByRole('searchbox').fill(cookies.brand);
  await expect(getText('Gomitas ácidas')).toBeVisible();
  await getText(cookies.name).click();

  await expect(getButton(cookiesScore)).toBeVisible();
});

it('acceptance check 11: offline lookup', async ({ openInstall }) => {
  const { goOffline, enterBarcode, getText, restartApp } = await openInstall();
  goOffline();

  await enterBarcode(cookies.barcode);

  await expect(getText('No connection, try again')).toBeVisible();
  await restartApp();
  await expect(getText('1 free scan')).toBeVisible();
});

it('acceptance check 12: clear data', async ({ openInstall }) => {
  const install = await openInstall();
  const { page, enterBarcode, getButton, getText, openTab, restartApp, updateStore } = install;
  await consumeFreeScan(install);
  await updateStore({ isSubscribed: true });
  await restartApp();
  await enableMilkAlert(install);
  await openTab('Settings');
  await getText('1 active alert').waitFor();

  await getButton('Delete all local data').click();
  await getButton('Delete everything').click();
  await getText('Your data has been deleted from this phone.').waitFor();

  await getButton(/^Profile & Alerts/).click();
  await expect(page.getByRole('switch', { name: /^Milk/, checked: false })).toBeVisible();
  await updateStore({ isSubscribed: false });
  await restartApp();
  await openTab('History');
  await expect(getText('Scan your first product')).toBeVisible();
  await openTab('Scanner');
  await enterBarcode(cookies.barcode);
  await expect(getText(quotaMessage)).toBeVisible();
});
