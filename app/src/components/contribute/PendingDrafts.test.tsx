import { screen, waitFor } from '@testing-library/react-native';
import { createContributionContext, seedDraft, uploadPath } from '../../../test/contributionFlow';
import { createErrorResponse, createJsonResponse } from '../../../test/fakeApi';
import { launchApp, openTab, pressButton } from '../../../test/renderApp';
import { listDrafts } from '../../storage/drafts';

async function openHistory({ services }) {
  await launchApp(services);
  await openTab('History');
}

async function openWithOfflineDraft() {
  const context = await createContributionContext();
  context.fakeApi.isOffline = true;
  await seedDraft(context);
  await openHistory(context);
  await screen.findByText('Waiting for a connection');
  return context;
}

it('keeps an offline draft and its photos, with a status, after a restart', async () => {
  const context = await openWithOfflineDraft();

  await openHistory(context);

  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  expect(context.services.photoFiles.files.size).toBe(3);
});

it('sends an offline draft on a retry', async () => {
  const { fakeApi } = await openWithOfflineDraft();
  fakeApi.isOffline = false;

  await pressButton('Try again');

  expect(await screen.findByText('Waiting for your review', {}, { timeout: 5000 })).toBeOnTheScreen();
});

it('shows the reason of a draft refused with 413, and sends the other draft', async () => {
  const context = await createContributionContext();
  const refusedBarcode = '9529999000026';
  await seedDraft(context);
  await seedDraft(context, { barcode: refusedBarcode });
  context.fakeApi.addRoute('POST', uploadPath, ({ body }) =>
    body.get('barcode') === refusedBarcode
      ? createErrorResponse(413, 'photoTooLarge')
      : createJsonResponse({ id: context.services.createId(), status: 'processing' }, 202),
  );

  await openHistory(context);

  expect(await screen.findByText('A photo is too large')).toBeOnTheScreen();
  expect(await screen.findByText('Waiting for your review')).toBeOnTheScreen();
});

it('opens a draft at its stage', async () => {
  const context = await createContributionContext();
  await seedDraft(context);
  await openHistory(context);

  await pressButton(/^Continue .*Waiting for your review/);

  expect(await screen.findByRole('button', { name: 'Submit product' })).toBeOnTheScreen();
});

it('deletes a discarded draft and its photos', async () => {
  const { database, services } = await openWithOfflineDraft();

  await pressButton('Discard draft');
  await pressButton('Discard');

  await waitFor(() => expect(services.photoFiles.files.size).toBe(0));
  expect(await listDrafts(database)).toEqual([]);
});
