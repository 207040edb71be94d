import type { TFunction } from 'i18next';
import { findMissingSteps, getBlockingFailure } from '../services/draftStatus';
import type { Draft } from '../storage/drafts';

export function getDraftName({ form, knownProduct, barcode }: Draft): string {
  return form?.name.trim() || knownProduct?.name || barcode;
}

/** One line that says what `draft` is waiting for, or why it was refused. */
export function describeDraftStatus(t: TFunction, draft: Draft): string {
  const failure = getBlockingFailure(draft);
  if (failure) return t(`contribute.failures.${failure}.title`);
  if (draft.stage === 'photos') {
    const count = findMissingSteps(draft.photos).length;
    return count > 0 ? t('contribute.statuses.photos', { count }) : t('contribute.statuses.photosReady');
  }
  if (draft.stage === 'review') return t('contribute.statuses.review');
  if (draft.contributionId === null) return t('contribute.statuses.uploading');
  return draft.stage === 'extracting'
    ? t('contribute.statuses.extracting')
    : t('contribute.statuses.submitting');
}
