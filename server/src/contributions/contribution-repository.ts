import type { ContributionStatus, EmptyDraftReason, RejectionReason } from '@pilas/core/api';
import type { Extraction, ProductDraft } from '@pilas/core/contribution';
import type { Queryable } from '../database/pool.ts';
import { schedulePhotoDeletion } from '../photos/contribution-photos.ts';

export interface Contribution {
  id: string;
  barcode: string;
  installId: string;
  photosHash: string;
  status: ContributionStatus;
  extraction: Extraction | null;
  emptyDraftReason: EmptyDraftReason | null;
  rejectionReason: RejectionReason | null;
  submittedDraft: ProductDraft | null;
  userEdited: boolean | null;
  hasPendingCorrection: boolean;
  submittedAt: Date | null;
  moderatedAt: Date | null;
}

export type SubmittedContribution = Contribution & { submittedDraft: ProductDraft; submittedAt: Date };

export type ExtractionOutcome =
  { extraction: Extraction } | { emptyDraftReason: EmptyDraftReason } | { rejectionReason: RejectionReason };

/** How long an unsubmitted contribution keeps other installs from its barcode. */
const reservationMinutes = 30;

/** How long an unsubmitted contribution can still be submitted, if no other install takes the barcode. */
const unsubmittedRetentionDays = 7;

export const contributionSelectList = `
  id, barcode, install_id AS "installId", photos_hash AS "photosHash", status, extraction,
  empty_draft_reason AS "emptyDraftReason", rejection_reason AS "rejectionReason",
  submitted_draft AS "submittedDraft", user_edited AS "userEdited",
  has_pending_correction AS "hasPendingCorrection", submitted_at AS "submittedAt", moderated_at AS "moderatedAt"`;

export const isPendingSql = `(contributions.status = 'published' AND contributions.moderated_at IS NULL)`;

export async function findContribution(database: Queryable, id: string): Promise<Contribution | null> {
  const { rows } = await database.query<Contribution>(
    `SELECT ${contributionSelectList} FROM contributions WHERE id = $1`,
    [id],
  );
  return rows[0] ?? null;
}

/** Returns the unsubmitted contribution that currently reserves `barcode`. */
export async function findReservation(database: Queryable, barcode: string): Promise<Contribution | null> {
  const { rows } = await database.query<Contribution>(
    `SELECT ${contributionSelectList} FROM contributions
     WHERE barcode = $1 AND status IN ('processing', 'review') AND created_at > now() - make_interval(mins => $2)`,
    [barcode, reservationMinutes],
  );
  return rows[0] ?? null;
}

/** Returns the submitted contributions of `barcode` that await a moderator, oldest first. */
export async function listPendingContributions(
  database: Queryable,
  barcode: string,
): Promise<SubmittedContribution[]> {
  const { rows } = await database.query<SubmittedContribution>(
    `SELECT ${contributionSelectList} FROM contributions
     WHERE barcode = $1 AND ${isPendingSql} ORDER BY submitted_at`,
    [barcode],
  );
  return rows;
}

/** Inserts a contribution in place of the install's unsubmitted one for the same barcode. */
export async function replaceContribution(
  database: Queryable,
  { id, barcode, installId, photosHash }: Pick<Contribution, 'id' | 'barcode' | 'installId' | 'photosHash'>,
): Promise<void> {
  await deleteUnsubmitted(database, 'barcode = $1 AND install_id = $2', [barcode, installId]);
  await database.query(
    `INSERT INTO contributions (id, barcode, install_id, photos_hash, status) VALUES ($1, $2, $3, $4, 'processing')`,
    [id, barcode, installId, photosHash],
  );
}

/** `database` must be in a transaction. */
export async function deleteAbandonedContributions(database: Queryable): Promise<void> {
  await deleteUnsubmitted(database, 'created_at < now() - make_interval(days => $1)', [
    unsubmittedRetentionDays,
  ]);
}

/** `database` must be in a transaction. */
export async function deleteUnsubmittedOfInstall(database: Queryable, installId: string): Promise<void> {
  await deleteUnsubmitted(database, 'install_id = $1', [installId]);
}

async function deleteUnsubmitted(database: Queryable, conditionSql: string, values: unknown[]) {
  const { rows } = await database.query<{ id: string }>(
    `DELETE FROM contributions WHERE submitted_at IS NULL AND ${conditionSql} RETURNING id`,
    values,
  );
  await schedulePhotoDeletion(
    database,
    rows.map(({ id }) => id),
  );
}

/** Has no effect on a contribution that was submitted or replaced during its extraction. */
export async function saveExtractionOutcome(
  database: Queryable,
  id: string,
  outcome: ExtractionOutcome,
): Promise<void> {
  const values = { extraction: null, emptyDraftReason: null, rejectionReason: null, ...outcome };
  await database.query(
    `UPDATE contributions SET status = $2, extraction = $3, empty_draft_reason = $4, rejection_reason = $5
     WHERE id = $1 AND status = 'processing'`,
    [
      id,
      values.rejectionReason ? 'rejected' : 'review',
      values.extraction,
      values.emptyDraftReason,
      values.rejectionReason,
    ],
  );
}

/** Returns false if the contribution no longer exists. */
export async function markSubmitted(
  database: Queryable,
  id: string,
  {
    draft,
    userEdited,
    hasPendingCorrection,
  }: { draft: ProductDraft; userEdited: boolean; hasPendingCorrection: boolean },
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE contributions
     SET status = 'published', submitted_draft = $2, user_edited = $3, has_pending_correction = $4,
         submitted_at = clock_timestamp()
     WHERE id = $1`,
    [id, draft, userEdited, hasPendingCorrection],
  );
  return rowCount === 1;
}

export async function setPendingCorrection(database: Queryable, id: string, isPending: boolean) {
  await database.query('UPDATE contributions SET has_pending_correction = $2 WHERE id = $1', [id, isPending]);
}

export async function markModerated(database: Queryable, id: string, isApproved: boolean): Promise<void> {
  await database.query(
    `UPDATE contributions
     SET status = $2, rejection_reason = $3, has_pending_correction = false, moderated_at = now() WHERE id = $1`,
    isApproved ? [id, 'published', null] : [id, 'rejected', 'moderator'],
  );
}
