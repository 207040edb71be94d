import type { SqlExecutor } from './database';

interface Thumbnail {
  /** The History row that shows the image. Deleting that row deletes the thumbnail. */
  barcode: string;
  imageUrl: string;
  dataUri: string;
}

/** Stores nothing when the History row was deleted during the download. */
export function saveThumbnail(
  executor: SqlExecutor,
  { barcode, imageUrl, dataUri }: Thumbnail,
): Promise<void> {
  return executor.runStatement(
    `INSERT OR IGNORE INTO thumbnails (barcode, image_url, data_uri)
     SELECT barcode, ?, ? FROM scan_records WHERE barcode = ?`,
    [imageUrl, dataUri, barcode],
  );
}

export async function findThumbnailDataUri(executor: SqlExecutor, imageUrl: string): Promise<string | null> {
  const [row] = await executor.selectRows<{ data_uri: string }>(
    'SELECT data_uri FROM thumbnails WHERE image_url = ? LIMIT 1',
    [imageUrl],
  );
  return row?.data_uri ?? null;
}
