import {
  contributionSelectList,
  isPendingSql,
  type SubmittedContribution,
} from '../contributions/contribution-repository.ts';
import type { Queryable } from '../database/pool.ts';

export interface Page {
  limit: number;
  offset: number;
}

export type QueueCounts = Record<'products' | 'corrections' | 'reports' | 'blocks', number>;

export async function countQueues(database: Queryable): Promise<QueueCounts | undefined> {
  const { rows } = await database.query<QueueCounts>(
    `SELECT count(*) FILTER (WHERE NOT has_pending_correction)::integer AS products,
            count(*) FILTER (WHERE has_pending_correction)::integer AS corrections,
            (SELECT count(*)::integer FROM reports WHERE resolved_at IS NULL) AS reports,
            (SELECT count(*)::integer FROM blocked_installs) AS blocks
     FROM contributions WHERE ${isPendingSql}`,
  );
  return rows[0];
}

/** Returns pending contributions, oldest first. */
export async function listQueue(database: Queryable, isCorrection: boolean, { limit, offset }: Page) {
  const { rows } = await database.query<SubmittedContribution>(
    `SELECT ${contributionSelectList} FROM contributions
     WHERE ${isPendingSql} AND has_pending_correction = $1 ORDER BY submitted_at LIMIT $2 OFFSET $3`,
    [isCorrection, limit, offset],
  );
  return rows;
}

/** Returns every submitted contribution of an install, whatever its moderation. */
export async function listSubmissions(database: Queryable, installId: string) {
  const { rows } = await database.query<
    Pick<SubmittedContribution, 'id' | 'barcode' | 'status' | 'moderatedAt'>
  >(
    `SELECT id, barcode, status, moderated_at AS "moderatedAt" FROM contributions
     WHERE install_id = $1 AND submitted_at IS NOT NULL`,
    [installId],
  );
  return rows;
}

/** Returns the id of the latest contribution of `barcode` whose photos are kept, or null. */
export async function findLatestPhotoSet(database: Queryable, barcode: string): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM contributions WHERE barcode = $1 AND status = 'published' ORDER BY submitted_at DESC LIMIT 1`,
    [barcode],
  );
  return rows[0]?.id ?? null;
}

export async function listBlocks(database: Queryable, { limit, offset }: Page) {
  const { rows } = await database.query<{ installId: string; blockedAt: Date }>(
    `SELECT install_id AS "installId", blocked_at AS "blockedAt" FROM blocked_installs
     ORDER BY blocked_at DESC LIMIT $1 OFFSET $2`,
    [limit, offset],
  );
  return rows;
}

export async function insertBlock(database: Queryable, installId: string): Promise<void> {
  await database.query('INSERT INTO blocked_installs (install_id) VALUES ($1) ON CONFLICT DO NOTHING', [
    installId,
  ]);
}

export async function deleteBlock(database: Queryable, installId: string): Promise<void> {
  await database.query('DELETE FROM blocked_installs WHERE install_id = $1', [installId]);
}
