import type { SqlExecutor } from './database';

export function addOwnContribution(executor: SqlExecutor, barcode: string): Promise<void> {
  return executor.runStatement('INSERT OR IGNORE INTO own_contributions (barcode) VALUES (?)', [barcode]);
}

export async function isOwnContribution(executor: SqlExecutor, barcode: string): Promise<boolean> {
  const rows = await executor.selectRows('SELECT 1 FROM own_contributions WHERE barcode = ?', [barcode]);
  return rows.length > 0;
}
