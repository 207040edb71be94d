import { photoSteps } from '@pilas/core/contribution';
import sharp from 'sharp';
import { sampleBarcodes } from '../../dev/sample-catalog/index.ts';
import {
  choosePhoto,
  startContribution,
  submitFirstPhotos,
  takePhotos,
} from './support/contribution-steps.ts';
import { expect, it } from './support/fixtures.ts';

const communityBadge = 'community-added, under review';

it('acceptance check 6: not found', async ({ openInstall }) => {
  const [contributor, shopper] = await Promise.all([openInstall(), openInstall()]);
  await startContribution(contributor, sampleBarcodes.unknown);
  await takePhotos(contributor, photoSteps);
  await submitFirstPhotos(contributor);

  await contributor.page.getByRole('textbox', { name: 'Name' }).fill('Rosquitas de la abuela');
  await contributor.getButton('Submit product').click();

  await expect(contributor.getText(communityBadge)).toBeVisible();
  await shopper.enterBarcode(sampleBarcodes.unknown);
  await expect(shopper.getText('Rosquitas de la abuela')).toBeVisible();
  await expect(shopper.getText(communityBadge)).toBeVisible();
});

it('acceptance check 7: missing photo', async ({ openInstall }) => {
  const install = await openInstall();
  await startContribution(install, '9529999000026');

  await takePhotos(install, ['front', 'nutrition']);

  expect(await install.getButton('Submit photos').isDisabled()).toBe(true);
});

it('sends photos that were taken offline after a restart', async ({ openInstall }) => {
  const install = await openInstall();
  await startContribution(install, '9529999000033');
  install.goOffline();
  await takePhotos(install, photoSteps);
  await submitFirstPhotos(install);
  await expect(install.getText('Waiting for a connection')).toBeVisible();
  await install.restartApp();
  await install.openTab('History');
  await expect(install.getText('Waiting for a connection')).toBeVisible();

  install.goOnline();

  await expect(install.getText('Waiting for your review')).toBeVisible();
});

it('completes an incomplete product', async ({ openInstall }) => {
  const install = await openInstall();
  await install.enterBarcode(sampleBarcodes.incomplete);
  await install.getButton('Complete this product').click();
  await takePhotos(install, photoSteps);
  await submitFirstPhotos(install);

  await install.getButton('Submit product').click();

  await expect(install.getText(communityBadge)).toBeVisible();
  await expect(install.getText('Incomplete data')).not.toBeVisible();
});

it('compresses a noisy gallery photo below the upload limit', async ({ openInstall }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 90 };
  const png = await sharp({ create: { width: 2100, height: 2100, channels: 3, noise } })
    .png()
    .toBuffer();
  const install = await openInstall();
  await startContribution(install, '9529999000040');
  await takePhotos(install, ['front', 'nutrition']);
  await choosePhoto(install, 'ingredients', png);

  await submitFirstPhotos(install);

  await expect(install.getButton('Submit product')).toBeVisible();
});
