import { createDraftForm } from '@pilas/core/contribution';
import { buildProduct } from '../../../test/fixtures/build-product';
import {
  barcode,
  createContributionContext,
  sampleReview,
  seedDraft,
  submitPath,
  uploadPath,
} from '../../test/contributionFlow';
import { createErrorResponse, createJsonResponse, createTextResponse } from '../../test/fakeApi';
import { deleteDraft, findDraft, listDrafts } from '../storage/drafts';
import { isOwnContribution } from '../storage/ownContributions';
import { findScanRecord } from '../storage/scanRecords';
import { saveDraftPhoto } from './draftPhotos';
import { runDraftTask } from './runDraftTask';

const contributionId = '0b0f1d5e-6c53-4d0b-9a55-3f1c2f6f7a10';
const submission = { stage: 'submitting', contributionId, form: createDraftForm(sampleReview.extracted) };

async function createContextWithDraft(changes, options) {
  const context = await createContributionContext(options);
  await seedDraft(context, changes);
  return context;
}

async function runTask(context) {
  const { signal } = new AbortController();
  await runDraftTask(context, barcode, { language: 'es', signal, onAdmitted: async () => undefined });
  return findDraft(context.database, barcode);
}

function interruptUpload({ fakeApi }, interrupt) {
  fakeApi.addRoute('POST', uploadPath, async () => {
    await interrupt();
    return createJsonResponse({ id: contributionId, status: 'processing' }, 202);
  });
}

it.each([
  ['noConnection', createTextResponse('<html>Wi-Fi login</html>')],
  ['serverUnavailable', createErrorResponse(503, 'photoStoreUnavailable')],
  ['serverUnavailable', createErrorResponse(429, 'rateLimited')],
  ['contributionLimitReached', createErrorResponse(429, 'contributionLimitReached')],
  ['alreadySubmitted', createErrorResponse(409, 'alreadySubmitted')],
  ['installBlocked', createErrorResponse(403, 'installBlocked')],
  ['unexpected', createErrorResponse(400, 'invalidRequest')],
])('stores the failure %s for upload response %#', async (failure, response) => {
  const context = await createContextWithDraft();
  context.fakeApi.addRoute('POST', uploadPath, () => response);

  expect((await runTask(context)).failure).toBe(failure);
});

it('reports a missing photo file as an invalid photo', async () => {
  const context = await createContextWithDraft();
  context.services.photoFiles.files.clear();

  expect((await runTask(context)).failure).toBe('invalidPhoto');
});

it('does not restore a draft that was deleted during its upload', async () => {
  const context = await createContextWithDraft();
  interruptUpload(context, () => deleteDraft(context.database, barcode));

  await runTask(context);

  expect(await listDrafts(context.database)).toEqual([]);
});

it('ignores an upload whose photo was retaken meanwhile', async () => {
  const context = await createContextWithDraft();
  interruptUpload(context, () =>
    saveDraftPhoto(context, { barcode, mode: 'add' }, 'front', 'file:///new.jpg'),
  );

  expect((await runTask(context)).contributionId).toBeNull();
});

it('adds no History row for a draft that was deleted during its submission', async () => {
  const context = await createContextWithDraft(submission);
  context.fakeApi.addRoute('POST', submitPath, async () => {
    await deleteDraft(context.database, barcode);
    return createJsonResponse({ ...buildProduct({ barcode }), hasPendingCorrection: false });
  });

  await runTask(context);

  expect(await findScanRecord(context.database, barcode)).toBeNull();
});

describe('edits after an attempt that published earlier values', () => {
  async function createContextAfterLostResponse() {
    const context = await createContextWithDraft(submission);
    context.fakeApi.addRoute('POST', new RegExp(`${contributionId}/submit$`), () =>
      createErrorResponse(409, 'alreadySubmitted'),
    );
    context.contributions.response = { status: 'published', hasPendingCorrection: false };
    await runTask(context);
    return context;
  }

  it('keeps the product free', async () => {
    const { database } = await createContextAfterLostResponse();

    expect(await isOwnContribution(database, barcode)).toBe(true);
  });

  it('submits the edits as a new contribution', async () => {
    const context = await createContextAfterLostResponse();

    await runTask(context);

    expect((await runTask(context)).stage).toBe('published');
  });

  it('keeps the edits while the earlier values await a moderator', async () => {
    const context = await createContextAfterLostResponse();
    context.fakeApi.addRoute('POST', uploadPath, () => createErrorResponse(409, 'alreadySubmitted'));

    expect(await runTask(context)).toMatchObject({
      failure: 'ownContributionPending',
      form: submission.form,
    });
  });
});

it('returns to the form when the polled contribution is already published', async () => {
  const context = await createContextWithDraft({ ...submission, stage: 'extracting' });
  context.contributions.response = { status: 'published', hasPendingCorrection: false };

  expect(await runTask(context)).toMatchObject({ stage: 'review', form: submission.form });
});

it('downloads the known values of a completion that has no History row', async () => {
  const products = [buildProduct({ barcode, name: 'Achiras' })];
  const context = await createContextWithDraft({ mode: 'complete' }, { products });

  expect((await runTask(context)).knownProduct.name).toBe('Achiras');
});

it('writes extracted amounts with a decimal comma in Spanish', async () => {
  const context = await createContextWithDraft({ contributionId });

  expect((await runTask(context)).form.nutrients.sugarsG).toBe('2,4');
});
