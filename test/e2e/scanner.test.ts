import { sampleBarcodes, sampleProducts } from '../../dev/sample-catalog/index.ts';
import { expect, it } from './support/fixtures.ts';

const cookies = sampleProducts.find(({ barcode }) => barcode === sampleBarcodes.filledCookies);

it('opens Product for an EAN-13 in the camera video', async ({ openInstall }) => {
  const { showBarcode, getText } = await openInstall();

  await showBarcode(cookies.barcode);

  await expect(getText(cookies.name)).toBeVisible();
});

it('shows the score after one response, while every other request is held', async ({ openInstall }) => {
  const { delayResponses, enterBarcode, getText, apiRequests } = await openInstall();
  const lookupPath = `/products/${cookies.barcode}`;
  delayResponses(new RegExp(`^(?!${lookupPath}$)`));

  await enterBarcode(cookies.barcode);

  await expect(getText('Mediocre')).toBeVisible();
  expect(apiRequests.filter((request) => request.url().endsWith(lookupPath))).toHaveLength(1);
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
