import { photoSteps, type PhotoStep } from '@pilas/core/contribution';
import type { Draft, DraftFailure } from '../storage/drafts';

export type DraftTask = 'upload' | 'poll' | 'submit' | 'delete';

/** `automaticRetry` failures are retried in the background; the others wait for the user. */
export const failureRemedies = {
  noConnection: 'automaticRetry',
  serverUnavailable: 'automaticRetry',
  extractionTimeout: 'retry',
  alreadySubmitted: 'retry',
  ownContributionPending: 'retry',
  contributionLimitReached: 'retry',
  unexpected: 'retry',
  notFood: 'retake',
  notALabel: 'retake',
  unreadable: 'retake',
  differentProducts: 'retake',
  photoTooLarge: 'retake',
  invalidPhoto: 'retake',
  contributionRejected: 'none',
  installBlocked: 'none',
} as const satisfies Record<DraftFailure, string>;

function isRetriedAutomatically(failure: DraftFailure): boolean {
  return failureRemedies[failure] === 'automaticRetry';
}

export function canRetry(failure: DraftFailure): boolean {
  return isRetriedAutomatically(failure) || failureRemedies[failure] === 'retry';
}

/** Returns the background work that `draft` needs next. The photos also upload while the user types. */
export function getDraftTask({ stage, failure, contributionId }: Draft): DraftTask | null {
  if (stage === 'published') return 'delete';
  if (stage === 'photos' || (failure && !isRetriedAutomatically(failure))) return null;
  if (contributionId === null) return 'upload';
  if (stage === 'review') return null;
  return stage === 'extracting' ? 'poll' : 'submit';
}

/** Changes whenever a task that is running for `draft` becomes obsolete. */
export function getDraftTaskKey(draft: Draft): string {
  return JSON.stringify([draft.id, getDraftTask(draft), draft.contributionId, draft.photos]);
}

/** Returns the failure that stops `draft`. A lost connection does not stop a review. */
export function getBlockingFailure({ stage, failure }: Draft): DraftFailure | null {
  return stage === 'review' && failure && isRetriedAutomatically(failure) ? null : failure;
}

export function findMissingSteps(photos: Draft['photos']): PhotoStep[] {
  return photoSteps.filter((step) => !photos[step]);
}
