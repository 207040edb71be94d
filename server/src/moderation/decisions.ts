import { isDeepStrictEqual } from 'node:util';
import type pg from 'pg';
import { withBarcodeLock } from '../contributions/contribution-access.ts';
import {
  deleteUnsubmittedOfInstall,
  findContribution,
  listPendingContributions,
  markModerated,
  setPendingCorrection,
  type SubmittedContribution,
} from '../contributions/contribution-repository.ts';
import { applyAllFields, fillUnknownFields } from '../contributions/product-changes.ts';
import {
  findTrustedRecord,
  findTrustedRevision,
  findVisibleRecord,
  listRevisions,
  saveRevision,
  type Revision,
  type RevisionCause,
} from '../contributions/revision-repository.ts';
import type { Queryable } from '../database/pool.ts';
import { withTransaction } from '../database/transaction.ts';
import { HttpError } from '../http/http-error.ts';
import { schedulePhotoDeletion } from '../photos/contribution-photos.ts';
import { findProductRecord, type ProductRecord } from '../products/product-repository.ts';
import { insertBlock, listSubmissions } from './moderation-repository.ts';

export type RecordEdit = (record: ProductRecord) => ProductRecord;

export async function getPendingContribution(
  database: Queryable,
  id: string,
): Promise<SubmittedContribution> {
  const contribution = await findContribution(database, id);
  const { submittedDraft, submittedAt } = contribution ?? {};
  if (!contribution || !submittedDraft || !submittedAt) {
    throw new HttpError(404, 'notFound', 'No submitted contribution has this id');
  }
  if (contribution.moderatedAt) {
    throw new HttpError(409, 'alreadyModerated', 'The contribution is not pending');
  }
  return { ...contribution, submittedDraft, submittedAt };
}

/** Returns a product that a moderator can change directly, which is one without pending contributions. */
export async function getEditableRecord(database: Queryable, barcode: string): Promise<ProductRecord> {
  const record = await findProductRecord(database, barcode, { forUpdate: true });
  if (!record) throw new HttpError(404, 'notFound', 'No product has this barcode');
  if ((await listPendingContributions(database, barcode)).length > 0) {
    throw new HttpError(409, 'hasPendingContributions', 'The product has pending contributions');
  }
  return record;
}

/** Applies every value of the contribution, then `edit`, and removes the badge. */
export async function approveContribution(pool: pg.Pool, id: string, edit?: RecordEdit): Promise<void> {
  const { barcode } = await getPendingContribution(pool, id);
  await withBarcodeLock(pool, barcode, async (client) => {
    const contribution = await getPendingContribution(client, id);
    const record = applyAllFields(await findTrustedRecord(client, barcode), contribution);
    await markModerated(client, id, true);
    await rebuildProduct(client, barcode, markApproved(edit?.(record) ?? record), edit ? 'edit' : 'approval');
  });
}

/** Restores the product without the contribution, or hides it if the contribution created it. */
export async function rejectContribution(pool: pg.Pool, id: string): Promise<void> {
  const { barcode } = await getPendingContribution(pool, id);
  await withBarcodeLock(pool, barcode, async (client) => {
    await getPendingContribution(client, id);
    await markModerated(client, id, false);
    await schedulePhotoDeletion(client, [id]);
    await rebuildProduct(client, barcode, await findTrustedRecord(client, barcode), 'rejection');
  });
}

/** Also frees the barcodes that the install has reserved, and rejects its pending contributions. */
export async function blockInstall(pool: pg.Pool, installId: string): Promise<void> {
  await withTransaction(pool, async (client) => {
    await insertBlock(client, installId);
    await deleteUnsubmittedOfInstall(client, installId);
  });
  for (const { id, moderatedAt } of await listSubmissions(pool, installId)) {
    if (!moderatedAt) await rejectContribution(pool, id);
  }
}

export function editProduct(pool: pg.Pool, barcode: string, edit: RecordEdit): Promise<void> {
  return withBarcodeLock(pool, barcode, async (client) => {
    await saveRevision(client, markApproved(edit(await getEditableRecord(client, barcode))), 'edit');
  });
}

export function removeProduct(pool: pg.Pool, barcode: string): Promise<void> {
  return withBarcodeLock(pool, barcode, async (client) => {
    const record = await getEditableRecord(client, barcode);
    if (record.status === 'rejected') return;
    await saveRevision(client, { ...markApproved(record), status: 'rejected' }, 'removal');
  });
}

/** A `contribution` revision is excluded: nobody has approved it, and its photos may be deleted. */
export function canRestore({ cause, record }: Revision): boolean {
  return cause !== 'contribution' && record.status !== 'rejected';
}

export function restoreRevision(pool: pg.Pool, barcode: string, revisionId: number): Promise<void> {
  return withBarcodeLock(pool, barcode, async (client) => {
    await getEditableRecord(client, barcode);
    const revision = (await listRevisions(client, barcode)).find(({ id }) => id === revisionId);
    if (!revision || !canRestore(revision)) {
      throw new HttpError(404, 'notFound', 'The product has no restorable revision with this id');
    }
    await saveRevision(client, revision.record, 'restoration');
  });
}

function markApproved(record: ProductRecord): ProductRecord {
  return { ...record, hasUnmoderatedIngredients: false, moderatedAt: new Date().toISOString() };
}

/** An import may replace a rejected product, unless a moderator had removed the one before it. */
async function markRejected(database: Queryable, record: ProductRecord): Promise<ProductRecord> {
  const earlierRecord = findTrustedRevision(await listRevisions(database, record.barcode))?.record;
  return { ...record, status: 'rejected', moderatedAt: earlierRecord?.moderatedAt ?? null };
}

/**
 * Stores `trusted`, or hides the product if it is null. The contributions that are still pending are then applied
 * again, so that they can be moderated in any order and stay unmoderated.
 */
async function rebuildProduct(
  database: Queryable,
  barcode: string,
  trusted: ProductRecord | null,
  cause: RevisionCause,
): Promise<void> {
  const visible = await findVisibleRecord(database, barcode);
  const next = trusted ?? (visible && (await markRejected(database, visible)));
  if (next && !isDeepStrictEqual(next, visible)) await saveRevision(database, next, cause);

  let current = trusted;
  for (const contribution of await listPendingContributions(database, barcode)) {
    const { record, hasPendingCorrection } = fillUnknownFields(current, contribution);
    if (record !== current) await saveRevision(database, record, 'contribution');
    await setPendingCorrection(database, contribution.id, hasPendingCorrection);
    current = record;
  }
}
