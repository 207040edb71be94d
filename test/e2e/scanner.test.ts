import { sampleBarcodes, sampleProducts } from '../../dev/sample-catalog/index.ts';
import { expect, it } from './support/fixtures.ts';

const cookies = sampleProducts.find(({ barcode }) => barcode === sampleBarcodes.filledCookies);

it('opens Product for an EAN-13 in the camera video', async ({ openInstall }) => {
  const { showBarcode, getText } = await openInstall();

  await showBarcode(cookies.barcode);

  await expect(getText(cookies.name)).toBeVisible();
});

it('acceptance check 8: denied camera', async ({ openInstall }) => {
  const { page, getButton, getText, enterBarcode } = await openInstall({ camera: 'denied' });
  await expect(page.getByRole('heading', { name: 'The camera is turned off' })).toBeVisible();
  await expect(getButton('Open Settings')).toBeVisible();

  await enterBarcode(cookies.barcode);

  await expect(getText(cookies.name)).toBeVisible();
});

it('opens the product on a retry after the connection returns', async ({ openInstall }) => {
  const { goOffline, goOnline, enterBarcode, getButton, getText } = await openInstall();
  goOffline();
  await enterBarcode(cookies.barcode);
  await expect(getText('No connection, try again')).toBeVisible();

  goOnline();
  await getButton('Try again').click();

  await expect(getText(cookies.name)).toBeVisible();
});

it('starts at Scanner once the disclaimer has been accepted', async ({ openInstall }) => {
  const { page, restartApp } = await openInstall();

  await restartApp();

  await expect(page.getByRole('textbox', { name: 'Type the code' })).toBeVisible();
});
