import { buildProduct } from '../../../test/fixtures/build-product';
import { createTestContext } from '../../test/createTestContext';
import { clearHistory, deleteHistoryEntries, restoreHistoryEntries } from './historyDeletion';
import { findScanRecord, saveAlternatives, saveScanRecord, setFavorite } from './scanRecords';
import { saveThumbnail } from './thumbnails';

const product = buildProduct();
const { barcode } = product;

async function createDatabaseWithFullRow() {
  const { database } = await createTestContext({ history: [{ product, scannedAt: 1000 }] });
  await setFavorite(database, barcode, true);
  await saveAlternatives(database, barcode, [buildProduct({ barcode: '9520000000028' })]);
  await saveThumbnail(database, { barcode, imageUrl: '/images/1', dataUri: 'data:image/webp;base64,AA==' });
  return database;
}

async function readTables(database) {
  return {
    records: await database.selectRows('SELECT * FROM scan_records'),
    thumbnails: await database.selectRows('SELECT * FROM thumbnails'),
  };
}

it('deletes a row with its thumbnails', async () => {
  const database = await createDatabaseWithFullRow();

  await deleteHistoryEntries(database, [barcode]);

  expect(await readTables(database)).toEqual({ records: [], thumbnails: [] });
});

it('restores every column and thumbnail of a deleted row', async () => {
  const database = await createDatabaseWithFullRow();
  const originalTables = await readTables(database);

  await restoreHistoryEntries(database, await deleteHistoryEntries(database, [barcode]));

  expect(await readTables(database)).toEqual(originalTables);
});

it('keeps the newer row when the product was scanned again before the restore', async () => {
  const database = await createDatabaseWithFullRow();
  const deleted = await deleteHistoryEntries(database, [barcode]);
  await saveScanRecord(database, { id: 'newer', product, scannedAt: 2000 });

  await restoreHistoryEntries(database, deleted);

  expect(await findScanRecord(database, barcode)).toMatchObject({ id: 'newer', scannedAt: 2000 });
});

it('clears rows and thumbnails', async () => {
  const database = await createDatabaseWithFullRow();

  await clearHistory(database);

  expect(await readTables(database)).toEqual({ records: [], thumbnails: [] });
});
