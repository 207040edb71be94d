import { photoSteps, type PhotoStep } from '@pilas/core/contribution';
import type { Queryable } from '../database/pool.ts';
import { HttpError } from '../http/http-error.ts';
import { createThumbnail } from './normalize-photo.ts';
import type { PhotoStore } from './photo-store.ts';

/** One JPEG for each step. */
export type LabelPhotos = Record<PhotoStep, Buffer>;

export const photoVariants = [...photoSteps, 'thumbnail'] as const;
type PhotoVariant = (typeof photoVariants)[number];

const deletionBatchSize = 1000;

function getPhotoKey(contributionId: string, variant: PhotoVariant): string {
  return `${contributionId}-${variant}.jpg`;
}

export async function loadLabelPhotos(load: (step: PhotoStep) => Promise<Buffer>): Promise<LabelPhotos> {
  const [front, nutrition, ingredients] = await Promise.all([
    load('front'),
    load('nutrition'),
    load('ingredients'),
  ]);
  return { front, nutrition, ingredients };
}

/** Writes sequentially, so that no write is still running when a failure triggers the deletion. */
export async function writePhotos(store: PhotoStore, contributionId: string, photos: LabelPhotos) {
  const jpegs = { ...photos, thumbnail: await createThumbnail(photos.front) };
  for (const variant of photoVariants) {
    await store.writePhoto(getPhotoKey(contributionId, variant), jpegs[variant]);
  }
}

/** Resolves to null when the photo does not exist. A failure of `store` becomes a 503. */
export async function readStoredPhoto(store: PhotoStore, contributionId: string, variant: PhotoVariant) {
  try {
    return await store.readPhoto(getPhotoKey(contributionId, variant));
  } catch (cause) {
    throw new HttpError(503, 'photoStoreUnavailable', 'The photo could not be read', { cause });
  }
}

export function readPhotos(store: PhotoStore, contributionId: string): Promise<LabelPhotos> {
  return loadLabelPhotos(async (step) => {
    const key = getPhotoKey(contributionId, step);
    const jpeg = await store.readPhoto(key);
    if (!jpeg) throw new Error(`The photo store has no key ${key}`);
    return jpeg;
  });
}

export async function deletePhotos(store: PhotoStore, contributionId: string): Promise<void> {
  await Promise.all(photoVariants.map((variant) => store.deletePhoto(getPhotoKey(contributionId, variant))));
}

export async function schedulePhotoDeletion(
  database: Queryable,
  contributionIds: string[],
  delayHours = 0,
): Promise<void> {
  await database.query(
    `INSERT INTO photo_deletions (contribution_id, delete_after)
     SELECT unnest($1::uuid[]), now() + make_interval(hours => $2) ON CONFLICT DO NOTHING`,
    [contributionIds, delayHours],
  );
}

export async function cancelPhotoDeletion(database: Queryable, contributionId: string): Promise<void> {
  await database.query('DELETE FROM photo_deletions WHERE contribution_id = $1', [contributionId]);
}

/** Idempotent, so several processes can run it at once. */
export async function deleteDuePhotos(database: Queryable, store: PhotoStore): Promise<void> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT contribution_id AS id FROM photo_deletions WHERE delete_after <= now() LIMIT $1',
    [deletionBatchSize],
  );
  for (const { id } of rows) {
    await deletePhotos(store, id);
    await cancelPhotoDeletion(database, id);
  }
}
