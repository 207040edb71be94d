import type pg from 'pg';
import { withTransaction } from '../database/transaction.ts';
import { deletePastDailyCounts } from '../model/daily-counter.ts';
import { deleteDuePhotos } from '../photos/contribution-photos.ts';
import type { PhotoStore } from '../photos/photo-store.ts';
import { deleteAbandonedContributions } from './contribution-repository.ts';

export async function deleteExpiredData(pool: pg.Pool, photoStore: PhotoStore): Promise<void> {
  await deletePastDailyCounts(pool);
  await withTransaction(pool, deleteAbandonedContributions);
  await deleteDuePhotos(pool, photoStore);
}
