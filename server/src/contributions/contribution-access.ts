import { canCompleteProduct, isUnmoderated } from '@pilas/core/contribution';
import type pg from 'pg';
import type { Queryable } from '../database/pool.ts';
import { withTransaction } from '../database/transaction.ts';
import { findProduct } from '../products/product-repository.ts';
import { ContributionError } from './contribution-error.ts';
import { findContribution, findReservation, type Contribution } from './contribution-repository.ts';

/** Runs `work` in a transaction that excludes every other contribution or moderation of `barcode`. */
export function withBarcodeLock<Result>(
  pool: pg.Pool,
  barcode: string,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async (client) => {
    await client.query(`SELECT pg_advisory_xact_lock(hashtextextended('barcode:' || $1, 0))`, [barcode]);
    return work(client);
  });
}

/** Throws unless `installId` may contribute `barcode` now. Returns its own reservation, if it has one. */
export async function assertCanContribute(
  database: Queryable,
  barcode: string,
  installId: string,
): Promise<Contribution | null> {
  const block = await database.query('SELECT FROM blocked_installs WHERE install_id = $1', [installId]);
  if (block.rowCount) throw new ContributionError('installBlocked', 'A moderator has blocked this install');

  const reservation = await findReservation(database, barcode);
  if (reservation && reservation.installId !== installId) {
    throw new ContributionError('alreadySubmitted', 'Another install is contributing this barcode');
  }
  const product = await findProduct(database, barcode);
  if (product && isUnmoderated(product) && !canCompleteProduct(product)) {
    throw new ContributionError('alreadySubmitted', 'This barcode was submitted and awaits a moderator');
  }
  return reservation;
}

/** Another install's contribution is indistinguishable from an unknown one. */
export async function getOwnContribution(
  database: Queryable,
  id: string,
  installId: string,
): Promise<Contribution> {
  const contribution = await findContribution(database, id);
  if (contribution?.installId !== installId) {
    throw new ContributionError('contributionNotFound', 'This install has no contribution with this id');
  }
  return contribution;
}
