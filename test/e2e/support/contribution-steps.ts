import type { PhotoStep } from '@pilas/core/contribution';
import type { Install } from './install.ts';

/** Opens Contribute from Scanner, for a barcode that the catalog lacks. */
export async function startContribution({ t, enterBarcode, getButton }: Install, barcode: string) {
  await enterBarcode(barcode);
  await getButton(t('contribute.notFound.add')).click();
}

async function waitForPhoto({ t, page }: Install, step: PhotoStep) {
  const name = t('contribute.capture.takenTab', { step: t(`contribute.steps.${step}.tab`) });
  await page.getByRole('tab', { name, disabled: false }).waitFor();
}

/** In a browser, expo-camera reports that it is ready before its video has the frames that a photo needs. */
export async function waitForCamera({ page }: Install) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhotos(install: Install, steps: readonly PhotoStep[]) {
  await waitForCamera(install);
  for (const step of steps) {
    await install.getButton(install.t('contribute.capture.takePhoto')).click();
    await waitForPhoto(install, step);
  }
}

export async function choosePhoto(install: Install, step: PhotoStep, png: Buffer) {
  const fileChooser = install.page.waitForEvent('filechooser');
  await install.getButton(install.t('contribute.capture.gallery')).click();
  await (await fileChooser).setFiles({ name: `${step}.png`, mimeType: 'image/png', buffer: png });
  await waitForPhoto(install, step);
}

/** Submits the photos of an install that has not given its consent yet. */
export async function submitFirstPhotos({ t, getButton }: Install) {
  await getButton(t('contribute.capture.submit')).click();
  await getButton(t('contribute.consent.accept')).click();
}
