import { draftFormSchema, extractionTimeoutMs, photoSteps } from '@pilas/core/contribution';
import type { Language } from '@pilas/core/language';
import { StorageError } from '../storage/database';
import { findDraft, updateDraft, type Draft, type DraftFailure } from '../storage/drafts';
import { addOwnContribution, isOwnContribution } from '../storage/ownContributions';
import { ApiError, ConnectionError, hasErrorCode } from './apiClient';
import type { AppContext } from './appContext';
import { fetchContribution, submitContribution, uploadPhotos } from './contributionsApi';
import { deleteDraftAndPhotos } from './draftPhotos';
import { startExtractedReview, startManualReview } from './draftReview';
import { getDraftTask, getDraftTaskKey } from './draftStatus';
import { fetchProduct } from './productsApi';
import { admitProduct, type ScanOutcome } from './scanBarcode';

export interface DraftTaskOptions {
  language: Language;
  signal: AbortSignal;
  /** Awaited after the published product has entered History and before the draft's stage changes. */
  onAdmitted: (outcome: ScanOutcome) => Promise<void>;
}

type TaskContext = AppContext & DraftTaskOptions;

const refusalCodes = [
  'invalidPhoto',
  'alreadySubmitted',
  'contributionLimitReached',
  'contributionRejected',
  'installBlocked',
] as const satisfies DraftFailure[];

/** Makes one attempt at the next task of the draft of `barcode`, and stores its result or its failure. */
export async function runDraftTask(
  context: AppContext,
  barcode: string,
  options: DraftTaskOptions,
): Promise<void> {
  const draft = await findDraft(context.database, barcode);
  if (!draft) return;

  const changes = await attemptTask({ ...context, ...options }, draft).catch(convertErrorToChanges);
  if (options.signal.aborted) return;
  await updateDraft(context.database, draft, (current) =>
    getDraftTaskKey(current) === getDraftTaskKey(draft) ? { failure: null, ...changes } : {},
  );
}

async function attemptTask(context: TaskContext, draft: Draft): Promise<Partial<Draft>> {
  const task = getDraftTask(draft);
  if (task === 'upload') return uploadDraft(context, draft);
  if (task === 'poll' && draft.contributionId) return pollExtraction(context, draft, draft.contributionId);
  if (task === 'submit' && draft.contributionId) return submitDraft(context, draft, draft.contributionId);
  if (task === 'delete') await deleteDraftAndPhotos(context, draft);
  return { failure: draft.failure };
}

async function uploadDraft(context: TaskContext, draft: Draft): Promise<Partial<Draft>> {
  const { api, database, services, signal } = context;
  const photos = [];
  for (const step of photoSteps) {
    const fileName = draft.photos[step];
    const file = fileName && (await services.photoFiles.readPhoto(fileName));
    if (!file) return { failure: 'invalidPhoto' };
    photos.push({ step, file });
  }
  // A completion that starts at the Paywall has no History row to take the known values from.
  const knownProduct =
    draft.knownProduct ??
    (draft.mode === 'complete' ? await fetchProduct(api, [draft.barcode], signal) : null);
  try {
    const { id } = await uploadPhotos(api, draft.barcode, photos, signal);
    return { contributionId: id, extractionStartedAt: Date.now(), knownProduct };
  } catch (error) {
    if (hasErrorCode(error, 'alreadySubmitted') && (await isOwnContribution(database, draft.barcode))) {
      return { failure: 'ownContributionPending' };
    }
    throw error;
  }
}

async function pollExtraction(
  { api, language, signal }: TaskContext,
  draft: Draft,
  contributionId: string,
): Promise<Partial<Draft>> {
  const contribution = await fetchContribution(api, contributionId, signal);
  switch (contribution.status) {
    case 'processing':
      return Date.now() - draft.extractionStartedAt < extractionTimeoutMs
        ? {}
        : { failure: 'extractionTimeout' };
    case 'review':
      return {
        ...startExtractedReview(draft, contribution, language),
        formOrigin: contribution.emptyDraftReason ?? 'extracted',
      };
    case 'rejected': {
      const reason = contribution.rejectionReason;
      return { failure: reason === 'moderator' ? 'contributionRejected' : reason };
    }
    case 'published':
      return startManualReview(draft, language);
  }
}

async function submitDraft(
  context: TaskContext,
  draft: Draft,
  contributionId: string,
): Promise<Partial<Draft>> {
  const { api, database, signal, onAdmitted } = context;
  const productDraft = draftFormSchema.safeParse(draft.form).data;
  if (!productDraft) return { stage: 'review' };

  const response = await submitContribution(api, contributionId, productDraft, signal).catch(
    async (error: unknown) => {
      if (!hasErrorCode(error, 'alreadySubmitted')) throw error;
      const { status } = await fetchContribution(api, contributionId, signal);
      if (status !== 'published') throw error;
      return null;
    },
  );
  // After "Delete all local data", a late response must not add a row to the empty History.
  if ((await findDraft(database, draft.barcode))?.id !== draft.id) return {};
  await addOwnContribution(database, draft.barcode);
  // An attempt whose response was lost has published earlier values, so the edits need a new contribution.
  if (!response) return { contributionId: null };

  const { hasPendingCorrection, ...product } = response;
  await onAdmitted(await admitProduct(context, product));
  return { stage: 'published', hasPendingCorrection };
}

function convertErrorToChanges(error: unknown): Partial<Draft> {
  if (error instanceof StorageError) throw error;
  // The contribution has expired or was replaced, so the photos are uploaded again.
  if (hasErrorCode(error, 'contributionNotFound')) return { contributionId: null };
  return { failure: classifyError(error) };
}

function classifyError(error: unknown): DraftFailure {
  if (error instanceof ConnectionError) return 'noConnection';
  if (!(error instanceof ApiError)) return 'unexpected';
  const refusalCode = refusalCodes.find((code) => code === error.code);
  if (refusalCode) return refusalCode;
  if (error.status === 413) return 'photoTooLarge';
  return error.status === 429 || error.status >= 500 ? 'serverUnavailable' : 'unexpected';
}
