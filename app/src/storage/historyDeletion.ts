import type { LocalDatabase, SqlExecutor, SqlValue } from './database';

type StoredRow = Record<string, SqlValue>;

/** Every column of the deleted rows, so that restoring them loses nothing. */
export interface DeletedHistory {
  records: StoredRow[];
  thumbnails: StoredRow[];
}

export function deleteHistoryEntries(database: LocalDatabase, barcodes: string[]): Promise<DeletedHistory> {
  const condition = `barcode IN (${barcodes.map(() => '?').join(', ')})`;
  return database.runTransaction(async (transaction) => {
    const selectRows = (table: string) =>
      transaction.selectRows<StoredRow>(`SELECT * FROM ${table} WHERE ${condition}`, barcodes);
    const deleted = { records: await selectRows('scan_records'), thumbnails: await selectRows('thumbnails') };
    await transaction.runStatement(`DELETE FROM scan_records WHERE ${condition}`, barcodes);
    return deleted;
  });
}

/** A product that was scanned again after the deletion keeps its newer row. */
export function restoreHistoryEntries(database: LocalDatabase, deleted: DeletedHistory): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertMissingRows(transaction, 'scan_records', deleted.records);
    await insertMissingRows(transaction, 'thumbnails', deleted.thumbnails);
  });
}

export function clearHistory(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('DELETE FROM scan_records');
}

async function insertMissingRows(transaction: SqlExecutor, table: string, rows: StoredRow[]): Promise<void> {
  for (const row of rows) {
    const columns = Object.keys(row);
    await transaction.runStatement(
      `INSERT OR IGNORE INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
      Object.values(row),
    );
  }
}
