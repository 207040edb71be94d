import type { LocalDatabase } from './database';

/** Append only: `PRAGMA user_version` is the number of entries that a phone has applied. */
export const migrations: readonly string[] = [
  `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  -- One row for each barcode. The columns before is_favorite repeat the snapshot, so that lists can
  -- filter without parsing it and can still name a row whose snapshot is unreadable.
  CREATE TABLE scan_records (
    id TEXT PRIMARY KEY,
    barcode TEXT NOT NULL UNIQUE,
    name TEXT,
    brand TEXT,
    search_text TEXT NOT NULL,
    score INTEGER,
    rating TEXT,
    seals TEXT NOT NULL,
    is_favorite INTEGER NOT NULL DEFAULT 0,
    scanned_at INTEGER NOT NULL,
    snapshot_at INTEGER NOT NULL,
    product_snapshot TEXT NOT NULL,
    alternatives_snapshot TEXT
  );
  CREATE INDEX scan_records_by_time ON scan_records (scanned_at DESC, id, rating, is_favorite);

  CREATE TABLE thumbnails (
    barcode TEXT NOT NULL REFERENCES scan_records (barcode) ON DELETE CASCADE,
    image_url TEXT NOT NULL,
    data_uri TEXT NOT NULL,
    PRIMARY KEY (barcode, image_url)
  );
  CREATE INDEX thumbnails_by_url ON thumbnails (image_url);

  CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY,
    barcode TEXT NOT NULL,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    status TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX chat_messages_by_barcode ON chat_messages (barcode, created_at);

  CREATE TABLE contribution_drafts (
    barcode TEXT PRIMARY KEY,
    draft TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE own_contributions (
    barcode TEXT PRIMARY KEY
  );
  `,
];

/** Applies the pending entries of `scripts` in one transaction, so a failure leaves the data unchanged. */
export function migrateDatabase(database: LocalDatabase, scripts = migrations): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.selectRows<{ user_version: number }>('PRAGMA user_version');
    const appliedCount = row?.user_version ?? 0;
    if (appliedCount >= scripts.length) return;

    for (const script of scripts.slice(appliedCount)) await transaction.runScript(script);
    await transaction.runScript(`PRAGMA user_version = ${scripts.length}`);
  });
}
