import { isDeepStrictEqual } from 'node:util';
import { isUnmoderated } from '@pilas/core/contribution';
import type { Queryable } from '../database/pool.ts';
import { findProductRecord, saveProduct, type ProductRecord } from '../products/product-repository.ts';

/** `catalog` is the imported state before a change. Only `contribution` revisions hold unmoderated values. */
export type RevisionCause =
  'catalog' | 'contribution' | 'approval' | 'edit' | 'rejection' | 'removal' | 'restoration';

export interface Revision {
  id: number;
  cause: RevisionCause;
  record: ProductRecord;
  createdAt: Date;
}

/** Returns the revisions of `barcode`, newest first. */
export async function listRevisions(database: Queryable, barcode: string): Promise<Revision[]> {
  const { rows } = await database.query<Revision>(
    `SELECT id, cause, record, created_at AS "createdAt" FROM product_revisions
     WHERE barcode = $1 ORDER BY id DESC`,
    [barcode],
  );
  return rows;
}

/** Saves `record` as the product and as a revision. The caller holds the barcode lock. */
export async function saveRevision(database: Queryable, record: ProductRecord, cause: RevisionCause) {
  const current = await findProductRecord(database, record.barcode, { forUpdate: true });
  const [latest] = await listRevisions(database, record.barcode);
  // Imports write no revisions, so their state is recorded before it is first replaced.
  if (current && (!latest || (!isUnmoderated(current) && !isDeepStrictEqual(current, latest.record)))) {
    await insertRevision(database, current, 'catalog');
  }
  await saveProduct(database, record);
  await insertRevision(database, record, cause);
}

/** Returns the visible product, or null. In a transaction, it locks the row against imports. */
export async function findVisibleRecord(database: Queryable, barcode: string): Promise<ProductRecord | null> {
  const record = await findProductRecord(database, barcode, { forUpdate: true });
  return record?.status === 'rejected' ? null : record;
}

/** Returns the first of `revisions` that holds no unmoderated value. */
export function findTrustedRevision(revisions: Revision[]): Revision | undefined {
  return revisions.find(({ cause }) => cause !== 'contribution');
}

/** Returns the product as it would be without its pending contributions, or null if it would not exist. */
export async function findTrustedRecord(database: Queryable, barcode: string): Promise<ProductRecord | null> {
  const current = await findVisibleRecord(database, barcode);
  if (!current || !isUnmoderated(current)) return current;
  const revisions = await listRevisions(database, barcode);
  if (revisions.length === 0) return current;
  const trusted = findTrustedRevision(revisions)?.record;
  return trusted && trusted.status !== 'rejected' ? trusted : null;
}

async function insertRevision(database: Queryable, record: ProductRecord, cause: RevisionCause) {
  await database.query('INSERT INTO product_revisions (barcode, cause, record) VALUES ($1, $2, $3)', [
    record.barcode,
    cause,
    record,
  ]);
}
