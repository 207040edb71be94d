import { isDeepStrictEqual } from 'node:util';
import type { SubmitContributionResponse } from '@pilas/core/api';
import { compareDraft, emptyDraft, type ProductDraft } from '@pilas/core/contribution';
import type pg from 'pg';
import type { Queryable } from '../database/pool.ts';
import { findProduct } from '../products/product-repository.ts';
import { assertCanContribute, getOwnContribution, withBarcodeLock } from './contribution-access.ts';
import { ContributionError } from './contribution-error.ts';
import { markSubmitted, type Contribution } from './contribution-repository.ts';
import { fillUnknownFields } from './product-changes.ts';
import { findVisibleRecord, saveRevision } from './revision-repository.ts';

/** Publishes `draft` in one transaction. Submitting the same draft again changes nothing. */
export async function submitContribution(
  pool: pg.Pool,
  { id, installId, draft }: { id: string; installId: string; draft: ProductDraft },
): Promise<SubmitContributionResponse> {
  const { barcode } = await getOwnContribution(pool, id, installId);

  return withBarcodeLock(pool, barcode, async (client) => {
    const contribution = await getOwnContribution(client, id, installId);
    const hasPendingCorrection = contribution.submittedDraft
      ? confirmRetry(contribution, draft)
      : await publishDraft(client, contribution, draft);

    const product = await findProduct(client, barcode);
    if (!product) throw new ContributionError('contributionRejected', 'A moderator has hidden this product');
    return { ...product, hasPendingCorrection };
  });
}

/** Returns whether a correction awaits a moderator. */
function confirmRetry(contribution: Contribution, draft: ProductDraft): boolean {
  if (contribution.status === 'rejected') {
    throw new ContributionError('contributionRejected', 'A moderator has rejected this contribution');
  }
  // The JSON round trip matches the stored form, in which -0 is 0.
  if (!isDeepStrictEqual(contribution.submittedDraft, JSON.parse(JSON.stringify(draft)))) {
    throw new ContributionError('alreadySubmitted', 'This contribution was submitted with another draft');
  }
  return contribution.hasPendingCorrection;
}

/** Returns whether a correction awaits a moderator. */
async function publishDraft(database: Queryable, contribution: Contribution, draft: ProductDraft) {
  const { id, barcode, installId, extraction } = contribution;
  await assertCanContribute(database, barcode, installId);

  const current = await findVisibleRecord(database, barcode);
  const { record, hasPendingCorrection } = fillUnknownFields(current, { id, barcode, submittedDraft: draft });
  if (record !== current) await saveRevision(database, record, 'contribution');

  const { filledFields, changedFields } = compareDraft(extraction?.extracted ?? emptyDraft, draft);
  const userEdited = filledFields.length + changedFields.length > 0;
  if (!(await markSubmitted(database, id, { draft, userEdited, hasPendingCorrection }))) {
    throw new ContributionError('contributionNotFound', 'The contribution has expired');
  }
  return hasPendingCorrection;
}
