import { emptyDraft, extractionTimeoutMs } from '@pilas/core/contribution';
import { screen, waitFor } from '@testing-library/react-native';
import {
  barcode,
  createContributionContext,
  listRequests,
  openContribute,
  openReview,
  sampleReview,
  seedDraft,
  submitPath,
  typeInField,
  uploadPath,
} from '../../test/contributionFlow';
import { createErrorResponse, waitForAbort } from '../../test/fakeApi';
import { pressButton, setAppState } from '../../test/renderApp';
import { listDrafts } from '../storage/drafts';
import { findScanRecord } from '../storage/scanRecords';
import { readSettings } from '../storage/settings';

afterEach(() => jest.restoreAllMocks());

async function openWithResponse(response) {
  const context = await createContributionContext();
  context.contributions.response = response;
  await seedDraft(context);
  await openContribute(context);
  return context;
}

async function submitProduct() {
  await pressButton('Submit product');
  await screen.findByText(/^Thank you/);
}

async function typeRequiredFields() {
  await typeInField('Name', 'Achiras');
  await typeInField('Calories, in kcal', '480');
}

describe('extraction', () => {
  async function openAfterTimeout() {
    const context = await openWithResponse({ status: 'processing' });
    await screen.findByRole('heading', { name: 'Reading the label' });
    const readClock = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => readClock() + extractionTimeoutMs);
    await screen.findByText('Reading is taking too long');
    return context;
  }

  it('resumes polling on a retry after 60 s', async () => {
    const { contributions } = await openAfterTimeout();
    contributions.response = sampleReview;

    await pressButton('Try again');

    expect(await screen.findByDisplayValue(sampleReview.extracted.name)).toBeOnTheScreen();
  });

  it('accepts manual entry after 60 s', async () => {
    const { database } = await openAfterTimeout();

    await pressButton('Type the data');
    await typeRequiredFields();
    await submitProduct();

    expect((await findScanRecord(database, barcode)).name).toBe('Achiras');
  });

  it('offers a retake and manual entry for rejected photos', async () => {
    await openWithResponse({ status: 'rejected', rejectionReason: 'unreadable' });

    await screen.findByText('The photos are hard to read');

    expect(screen.getByRole('button', { name: 'Retake the photos' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Type the data' })).toBeOnTheScreen();
  });

  it('fills only the empty fields when the photos are read again', async () => {
    const emptyReview = { ...sampleReview, extracted: emptyDraft, emptyDraftReason: 'modelUnavailable' };
    const { contributions } = await openWithResponse(emptyReview);
    await typeInField('Name', 'Achiras');
    contributions.response = sampleReview;

    await pressButton('Try reading them again');

    expect(await screen.findByDisplayValue('498')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Achiras')).toBeOnTheScreen();
  });

  it('fills a manually opened form with an extraction that ended later', async () => {
    const { contributions } = await openWithResponse({ status: 'processing' });
    await pressButton('Type the data');
    contributions.response = sampleReview;

    await pressButton('Fill in from the photos');

    expect(await screen.findByDisplayValue('498')).toBeOnTheScreen();
  });

  it('lets the user type while the photos upload', async () => {
    const context = await createContributionContext();
    context.fakeApi.addRoute('POST', uploadPath, waitForAbort);
    await seedDraft(context);
    await openContribute(context);

    await pressButton('Type the data');
    await typeRequiredFields();

    expect(listRequests(context, uploadPath).map(({ signal }) => signal.aborted)).toEqual([false]);
  });
});

describe('submission', () => {
  async function openForm(options) {
    const context = await createContributionContext(options);
    await openReview(context);
    return context;
  }

  it('opens Product when the free scan is already used', async () => {
    await openForm({ settings: { freeScansUsed: 1 } });
    await typeInField('Name', 'Achiras');

    await submitProduct();

    expect(await screen.findByText('Achiras')).toBeOnTheScreen();
  });

  it('uses no free scan', async () => {
    const { database } = await openForm();

    await submitProduct();

    expect((await readSettings(database)).freeScansUsed).toBe(0);
  });

  it('leads back from Product to the tabs', async () => {
    await openForm();
    await submitProduct();
    await screen.findByText(sampleReview.extracted.name);

    await pressButton('Back');

    expect(await screen.findByLabelText('Type the code')).toBeOnTheScreen();
  });

  it('deletes the draft and its photos', async () => {
    const { database, services } = await openForm();

    await submitProduct();

    await waitFor(() => expect(services.photoFiles.files.size).toBe(0));
    expect(await listDrafts(database)).toEqual([]);
  });

  it('uploads an expired contribution again and keeps the edits', async () => {
    const context = await openForm();
    await typeInField('Name', 'Achiras');
    context.contributions.barcodesById.clear();

    await submitProduct();

    expect(listRequests(context, uploadPath)).toHaveLength(2);
    expect(listRequests(context, submitPath).at(-1).body.name).toBe('Achiras');
  });

  it('submits on the return to the foreground after a lost connection', async () => {
    const { fakeApi } = await openForm();
    fakeApi.isOffline = true;
    await pressButton('Submit product');
    await screen.findByRole('heading', { name: 'Waiting for a connection' });
    await setAppState('background');
    fakeApi.isOffline = false;

    await setAppState('active');

    expect(await screen.findByText(/^Thank you/, {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  it('shows a 409 as "Already submitted"', async () => {
    const { fakeApi } = await openForm();
    fakeApi.addRoute('POST', submitPath, () => createErrorResponse(409, 'alreadySubmitted'));

    await pressButton('Submit product');

    expect(await screen.findByRole('heading', { name: 'Already submitted' })).toBeOnTheScreen();
  });
});
