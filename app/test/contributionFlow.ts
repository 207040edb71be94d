import { convertTranscription, photoSteps } from '@pilas/core/contribution';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { sampleTranscription } from '../../test/fakes/fake-extractor';
import { buildProduct } from '../../test/fixtures/build-product';
import { saveDraftPhoto } from '../src/services/draftPhotos';
import { findDraft, saveDraft } from '../src/storage/drafts';
import { createTestContext } from './createTestContext';
import { createErrorResponse, createJsonResponse } from './fakeApi';
import { enterBarcode, launchApp, pressButton } from './renderApp';

export const barcode = '9529999000019';
export const uploadPath = /^\/contributions$/;
export const statusPath = /^\/contributions\/[^/]+$/;
export const submitPath = /^\/contributions\/([^/]+)\/submit$/;

export const sampleReview = {
  status: 'review',
  ...convertTranscription(sampleTranscription),
  emptyDraftReason: null,
};

/** A test context whose API accepts contributions. Changing `contributions` changes its next responses. */
export async function createContributionContext({ settings = {}, ...options } = {}) {
  const context = await createTestContext({
    ...options,
    settings: { photoConsentAccepted: true, ...settings },
  });
  const { fakeApi } = context;
  const contributions = { response: sampleReview, hasPendingCorrection: false, barcodesById: new Map() };

  fakeApi.addRoute('POST', uploadPath, ({ body }) => {
    const id = randomUUID();
    contributions.barcodesById.set(id, body.get('barcode'));
    return createJsonResponse({ id, status: 'processing' }, 202);
  });
  fakeApi.addRoute('GET', statusPath, () => createJsonResponse(contributions.response));
  fakeApi.addRoute('POST', submitPath, ({ body }, [, id]) => {
    if (!contributions.barcodesById.has(id)) return createErrorResponse(404, 'contributionNotFound');
    const product = buildProduct({ barcode: contributions.barcodesById.get(id), name: body.name });
    return createJsonResponse({ ...product, hasPendingCorrection: contributions.hasPendingCorrection });
  });
  return { ...context, contributions };
}

/** Stores a draft whose three photos wait for their upload. */
export async function seedDraft(context, { mode = 'add', ...changes } = {}) {
  const target = { barcode: changes.barcode ?? barcode, mode };
  for (const step of photoSteps) await saveDraftPhoto(context, target, step, `file:///camera/${step}.jpg`);
  const draft = await findDraft(context.database, target.barcode);
  await saveDraft(context.database, { ...draft, stage: 'extracting', ...changes });
}

/** Launches the app and opens Contribute through Not Found. */
export async function openContribute({ services }) {
  await launchApp(services);
  await enterBarcode(barcode);
  await pressButton(/Add this product|Continue my draft/);
}

export async function openReview(context) {
  await seedDraft(context);
  await openContribute(context);
  await screen.findByLabelText('Name');
}

export async function takePhotos(...tabNames) {
  for (const tabName of tabNames) {
    await pressButton('Take the photo');
    await screen.findByRole('tab', { name: `${tabName}, photo taken`, disabled: false });
  }
}

export async function typeInField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function listRequests({ fakeApi }, pathPattern) {
  return fakeApi.requests.filter(({ path }) => pathPattern.test(path));
}
