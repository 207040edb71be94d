import { randomUUID } from 'node:crypto';
import { maxDailyContributionCount } from '@pilas/core/api';
import type pg from 'pg';
import type { Queryable } from '../database/pool.ts';
import { incrementDailyCount } from '../model/daily-counter.ts';
import {
  cancelPhotoDeletion,
  deletePhotos,
  schedulePhotoDeletion,
  writePhotos,
} from '../photos/contribution-photos.ts';
import type { PhotoStore } from '../photos/photo-store.ts';
import { assertCanContribute, withBarcodeLock } from './contribution-access.ts';
import { ContributionError } from './contribution-error.ts';
import { replaceContribution, type Contribution } from './contribution-repository.ts';
import type { ExtractionQueue } from './extraction-queue.ts';
import type { Upload } from './read-upload.ts';

export interface UploadServices {
  pool: pg.Pool;
  photoStore: PhotoStore;
  queue: ExtractionQueue;
}

/** Far longer than a request can last, so that no running upload loses its photos. */
const orphanDelayHours = 1;

/** Stores the photos, then commits the contribution with its job. A retry resumes the earlier upload. */
export async function createContribution(
  { pool, photoStore, queue }: UploadServices,
  installId: string,
  upload: Upload,
): Promise<Pick<Contribution, 'id' | 'status'>> {
  // This first check spares the photo store. The one under the lock decides.
  const earlier = await findResumable(pool, installId, upload);
  if (earlier) return earlier;

  const id = randomUUID();
  // If this deletion fails too, the scheduled one removes the files.
  const discardPhotos = () => deletePhotos(photoStore, id).catch(() => undefined);
  await schedulePhotoDeletion(pool, [id], orphanDelayHours);
  try {
    await writePhotos(photoStore, id, upload.photos);
  } catch (cause) {
    await discardPhotos();
    throw new ContributionError('photoStoreUnavailable', 'The photos could not be stored', { cause });
  }

  try {
    const contribution = await withBarcodeLock(pool, upload.barcode, async (client) => {
      const concurrent = await findResumable(client, installId, upload);
      if (concurrent) return concurrent;
      await countContribution(client, installId);
      await replaceContribution(client, { ...upload, id, installId });
      await cancelPhotoDeletion(client, id);
      await queue.enqueue(client, id);
      return { id, status: 'processing' as const };
    });
    if (contribution.id !== id) await discardPhotos();
    return contribution;
  } catch (error) {
    // After a database error the commit may have succeeded, so only a refusal deletes the photos now.
    if (error instanceof ContributionError) await discardPhotos();
    throw error;
  }
}

/** Throws if the install may not contribute. After a failed extraction, the same photos start a new one. */
async function findResumable(database: Queryable, installId: string, { barcode, photosHash }: Upload) {
  const reservation = await assertCanContribute(database, barcode, installId);
  return reservation?.photosHash === photosHash && !reservation.emptyDraftReason ? reservation : null;
}

async function countContribution(database: Queryable, installId: string): Promise<void> {
  const counter = { scope: 'contributions', subject: installId };
  if (await incrementDailyCount(database, counter, maxDailyContributionCount)) return;
  throw new ContributionError(
    'contributionLimitReached',
    `An install can make ${maxDailyContributionCount} contributions a day`,
  );
}
