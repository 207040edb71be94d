import { emptyDraft, photoSteps } from '@pilas/core/contribution';
import {
  choosePhoto,
  startContribution,
  submitFirstPhotos,
  waitForCamera,
} from '../../../test/e2e/support/contribution-steps.ts';
import { sampleBarcodes } from '../../sample-catalog/sample-barcodes.ts';
import { renderLabelPhoto } from '../label-photos.ts';
import type { Scenario, ScenarioInstall } from '../scenario.ts';

const uploadPath = /^\/contributions$/;
const statusPath = /^\/contributions\/[^/]+$/;
const submitPath = /\/submit$/;

async function captureNotFound({ t, getText, getButton, enterBarcode, capture }: ScenarioInstall) {
  const states = [
    ['not-found', 'product', sampleBarcodes.unknown],
    ['store-code', 'storeInternal', '2406024003177'],
    ['publication', 'publication', '9780306406157'],
  ] as const;
  for (const [stateName, kind, barcode] of states) {
    await enterBarcode(barcode);
    await getText(t(`contribute.notFound.${kind}.title`)).waitFor();
    await capture(stateName);
    await getButton(t('contribute.notFound.scanAnother')).click();
  }
}

async function capturePhotos(install: ScenarioInstall) {
  const { t, getButton, capture } = install;
  await startContribution(install, sampleBarcodes.unknown);
  for (const step of photoSteps) {
    await waitForCamera(install);
    if (step !== 'nutrition') await capture(`camera-${step}`);
    await choosePhoto(install, step, await renderLabelPhoto(step));
  }
  await capture('photos-ready');
  await getButton(t('contribute.capture.submit')).click();
  await capture('consent');
}

async function captureExtraction(install: ScenarioInstall) {
  const { t, getText, getButton, capture, stubResponses } = install;
  const releaseUpload = install.delayResponses(uploadPath);
  await getButton(t('contribute.consent.accept')).click();
  await getText(t('contribute.statuses.uploading')).waitFor();
  await capture('uploading');

  const restoreProcessing = stubResponses(statusPath, { status: 'processing' });
  releaseUpload();
  await getText(t('contribute.statuses.extracting')).waitFor();
  await capture('extracting');

  const restoreRejection = stubResponses(statusPath, { status: 'rejected', rejectionReason: 'unreadable' });
  restoreProcessing();
  await getText(t('contribute.failures.unreadable.title')).waitFor();
  await capture('photos-rejected');

  const restoreEmptyDraft = stubResponses(statusPath, {
    status: 'review',
    extracted: emptyDraft,
    labelBasis: 'per100',
    servingColumn: null,
    emptyDraftReason: 'modelUnavailable',
  });
  restoreRejection();
  await getButton(t('contribute.actions.typeData')).click();
  await getText(t('contribute.review.manual')).waitFor();
  await capture('review-manual');
  await getButton(t('contribute.review.resumeExtraction')).click();
  await getText(t('contribute.review.notExtracted')).waitFor();
  await getButton(t('contribute.review.submit')).click();
  await getText(t('contribute.review.invalid')).waitFor();
  await capture('review-empty');
  restoreEmptyDraft();
  await getButton(t('contribute.review.repeatExtraction')).click();
}

async function captureReview({ t, page, getText, getButton, capture }: ScenarioInstall) {
  const sodiumLabel = t('contribute.review.amountLabel', {
    name: t('common.nutrients.sodiumMg'),
    unit: 'mg',
  });
  await getText(t('contribute.review.extracted')).waitFor();
  await capture('review');

  await getButton(new RegExp(`^${t('contribute.fields.categoryId')}`)).click();
  await capture('categories');
  await getButton(t('common.close')).click();

  await page.getByRole('tab', { name: t('contribute.steps.nutrition.tab') }).click();
  await page.getByRole('textbox', { name: sodiumLabel }).fill('1840');
  await page.getByRole('textbox', { name: sodiumLabel }).blur();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('review-photo-and-warning');
  await page.getByRole('img', { name: t('contribute.steps.nutrition.title') }).dblclick({ delay: 40 });
  await capture('review-photo-zoomed');
  await getButton(t('contribute.review.hidePhoto')).click();

  await page.getByRole('radio', { name: t('contribute.review.perServing') }).click();
  await capture('review-per-serving', { isFullLength: true });
  await page.getByRole('radio', { name: t('contribute.review.per100', { unit: 'g' }) }).click();
}

async function captureSubmission(install: ScenarioInstall) {
  const { t, getText, getButton, capture } = install;
  install.goOffline();
  await getButton(t('contribute.review.submit')).click();
  await getText(t('contribute.failures.noConnection.title')).waitFor();
  await capture('offline');
  await getButton(t('common.back')).click();
  await capture('not-found-with-draft');
  await getButton(t('contribute.notFound.scanAnother')).click();
  await install.openTab('History');
  await getText(t('contribute.drafts.title')).waitFor();
  await capture('drafts');

  install.failResponses(submitPath, 409, 'alreadySubmitted');
  install.goOnline();
  await getText(t('contribute.failures.alreadySubmitted.title')).click();
  await getButton(t('contribute.actions.findProduct')).waitFor();
  await capture('already-submitted');

  install.stubResponses(statusPath, { status: 'published', hasPendingCorrection: false });
  install.failResponses(uploadPath, 409, 'alreadySubmitted');
  await getButton(t('common.retry')).click();
  await getText(t('contribute.failures.ownContributionPending.message')).waitFor();
  await capture('own-contribution-pending');
}

async function captureCompletion(install: ScenarioInstall) {
  const { t, getText, getButton, capture } = install;
  await install.enterBarcode(sampleBarcodes.provisional);
  await getButton(t('product.complete.action')).click();
  await getText(t('contribute.camera.denied.message')).waitFor();
  await capture('camera-denied');

  for (const step of photoSteps) await choosePhoto(install, step, await renderLabelPhoto(step));
  await submitFirstPhotos(install);
  await getButton(t('contribute.actions.retakePhotos')).scrollIntoViewIfNeeded();
  await capture('completion-changes');
}

export const scenario: Scenario = async ({ openInstall }) => {
  const install = await openInstall();
  await captureNotFound(install);
  await capturePhotos(install);
  await captureExtraction(install);
  await captureReview(install);
  await captureSubmission(install);
  await captureCompletion(await openInstall({ camera: 'denied' }));
};
