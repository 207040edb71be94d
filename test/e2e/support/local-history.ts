import { randomUUID } from 'node:crypto';
import type { SqlExecutor, SqlValue } from '@pilas/app/src/storage/database.ts';
import { saveScanRecord, setFavorite } from '@pilas/app/src/storage/scanRecords.ts';
import { installIdHeader, productSchema, type Product } from '@pilas/core/api';
import type { Locator } from 'playwright-core';
import type { Install } from './install.ts';

export interface HistorySeed {
  product: Product;
  scannedAt: number;
  isFavorite?: boolean;
}

type Statement = [sql: string, parameters: SqlValue[]];

export async function fetchCatalogProduct(apiUrl: string, barcode: string): Promise<Product> {
  const response = await fetch(`${apiUrl}/products/${barcode}`, {
    headers: { [installIdHeader]: randomUUID() },
  });
  return productSchema.parse(await response.json());
}

/** Runs `statements` in one transaction on the app's SQLite database. The app keeps its cached queries. */
export async function runStatementsWithoutRestart({ page }: Install, statements: Statement[]): Promise<void> {
  await page.evaluate(async (statements) => {
    const connection = await window.waitForIdleDatabase();
    await connection.execAsync('BEGIN');
    for (const [sql, parameters] of statements) await connection.runAsync(sql, parameters);
    await connection.execAsync('COMMIT');
  }, statements);
}

/** Runs `statements` as `runStatementsWithoutRestart` does, and restarts the app. */
export async function runLocalStatements(install: Install, statements: Statement[]): Promise<void> {
  await runStatementsWithoutRestart(install, statements);
  await install.restartApp();
}

/** Adds History rows with the app's own SQL, for dates and row counts that scanning cannot produce. */
export async function seedHistory(install: Install, seeds: HistorySeed[]): Promise<void> {
  const statements: Statement[] = [];
  const recorder: SqlExecutor = {
    runStatement: async (sql, parameters = []) => void statements.push([sql, parameters]),
    runScript: () => Promise.reject(new Error('seedHistory cannot record runScript.')),
    selectRows: () => Promise.reject(new Error('seedHistory cannot record selectRows.')),
  };
  for (const { product, scannedAt, isFavorite } of seeds) {
    await saveScanRecord(recorder, { id: randomUUID(), product, scannedAt });
    if (isFavorite) await setFavorite(recorder, product.barcode, true);
  }
  await runLocalStatements(install, statements);
}

/** Drags `row` to the left by `distance` points with a finger. */
export async function swipeRowLeft(row: Locator, distance: number): Promise<void> {
  const box = await row.boundingBox();
  if (!box) throw new Error('swipeRowLeft requires a visible row.');
  const session = await row.page().context().newCDPSession(row.page());
  const startX = box.x + box.width - 50;
  const y = box.y + box.height / 2;

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: startX, y }] });
  for (let offset = 20; offset <= distance; offset += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: startX - offset, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
