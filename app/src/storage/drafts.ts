import { emptyDraftReasons } from '@pilas/core/api';
import {
  draftFormSchema,
  partialDraftSchema,
  photoRejectionReasons,
  photoSteps,
  servingColumnSchema,
} from '@pilas/core/contribution';
import { z } from 'zod';
import type { LocalDatabase, SqlExecutor } from './database';
import { parseStoredJson } from './parseStoredJson';

const draftFailures = [
  'noConnection',
  'serverUnavailable',
  'extractionTimeout',
  ...photoRejectionReasons,
  'photoTooLarge',
  'invalidPhoto',
  'alreadySubmitted',
  'ownContributionPending',
  'contributionLimitReached',
  'contributionRejected',
  'installBlocked',
  'unexpected',
] as const;
export type DraftFailure = (typeof draftFailures)[number];

const draftSchema = z.object({
  /** Distinguishes this draft from an earlier or later one of the same barcode. */
  id: z.string(),
  barcode: z.string(),
  mode: z.enum(['add', 'complete']),
  stage: z.enum(['photos', 'extracting', 'review', 'submitting', 'published']),
  /** File names, not URIs: the path of the iOS container changes with each update. */
  photos: z.partialRecord(z.enum(photoSteps), z.string()).default({}),
  /** The catalog's values when `mode` is `complete`. */
  knownProduct: partialDraftSchema.nullable().default(null),
  /** Null while the server does not have the current photos. */
  contributionId: z.string().nullable().default(null),
  extractionStartedAt: z.number().default(0),
  /** Null until the first review. */
  form: draftFormSchema.in.nullable().default(null),
  hasEdits: z.boolean().default(false),
  servingColumn: servingColumnSchema.nullable().default(null),
  /** `extracted`, `manual`, or the server's reason for not transcribing the photos. */
  formOrigin: z.enum(['extracted', 'manual', ...emptyDraftReasons]).default('manual'),
  hasPendingCorrection: z.boolean().default(false),
  failure: z.enum(draftFailures).nullable().default(null),
});
export type Draft = z.infer<typeof draftSchema>;

/** Returns the readable drafts, newest first. Editing a draft does not move it. */
export async function listDrafts(executor: SqlExecutor): Promise<Draft[]> {
  const rows = await executor.selectRows<{ draft: string }>(
    'SELECT draft FROM contribution_drafts ORDER BY rowid DESC',
  );
  return rows.flatMap((row) => parseStoredJson(row.draft, draftSchema) ?? []);
}

export async function findDraft(executor: SqlExecutor, barcode: string): Promise<Draft | null> {
  const [row] = await executor.selectRows<{ draft: string }>(
    'SELECT draft FROM contribution_drafts WHERE barcode = ?',
    [barcode],
  );
  return parseStoredJson(row?.draft ?? null, draftSchema);
}

export function saveDraft(executor: SqlExecutor, draft: z.input<typeof draftSchema>): Promise<void> {
  return executor.runStatement(
    `INSERT INTO contribution_drafts (barcode, draft, updated_at) VALUES (?, ?, ?)
     ON CONFLICT (barcode) DO UPDATE SET draft = excluded.draft, updated_at = excluded.updated_at`,
    [draft.barcode, JSON.stringify(draftSchema.parse(draft)), Date.now()],
  );
}

/** Applies changes to the stored version of `draft`. Does nothing when that draft has been deleted. */
export function updateDraft(
  database: LocalDatabase,
  { id, barcode }: Pick<Draft, 'id' | 'barcode'>,
  getChanges: (current: Draft) => Partial<Draft>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const current = await findDraft(transaction, barcode);
    if (current?.id === id) await saveDraft(transaction, { ...current, ...getChanges(current) });
  });
}

export function deleteDraft(executor: SqlExecutor, barcode: string): Promise<void> {
  return executor.runStatement('DELETE FROM contribution_drafts WHERE barcode = ?', [barcode]);
}
