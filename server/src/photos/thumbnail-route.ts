import { z } from 'zod';
import type { Queryable } from '../database/pool.ts';
import type { HttpServer } from '../http/create-http-server.ts';
import { HttpError } from '../http/http-error.ts';
import { readStoredPhoto } from './contribution-photos.ts';
import type { PhotoStore } from './photo-store.ts';

/** Also the longest that a shared cache keeps a thumbnail after a moderator removes it. */
const cacheSeconds = 24 * 60 * 60;

export function getThumbnailUrl(contributionId: string): string {
  return `/images/${contributionId}.jpg`;
}

/** Serves a contribution's front photo, only while a visible product uses it. */
export function registerThumbnailRoute(server: HttpServer, database: Queryable, store: PhotoStore): void {
  server.get(
    '/images/:id.jpg',
    { schema: { summary: "Get a product's thumbnail", params: z.object({ id: z.uuid() }) } },
    async ({ params: { id } }, reply) => {
      const { rowCount } = await database.query(
        `SELECT FROM contributions JOIN products USING (barcode)
         WHERE contributions.id = $1 AND products.image_url = $2 AND products.status <> 'rejected'`,
        [id, getThumbnailUrl(id)],
      );
      const jpeg = rowCount ? await readStoredPhoto(store, id, 'thumbnail') : null;
      if (!jpeg) throw new HttpError(404, 'imageNotFound', 'No product has this image');
      return reply
        .type('image/jpeg')
        .header('cache-control', `public, max-age=${cacheSeconds}, immutable`)
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(jpeg);
    },
  );
}
