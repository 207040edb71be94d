import { buildProduct } from '../../../test/fixtures/build-product';
import { createTestContext } from '../../test/createTestContext';
import { StorageError } from './database';
import { migrateDatabase, migrations } from './migrations';

const product = buildProduct();

function buildHistory(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    product: { ...product, barcode: String(index) },
  }));
}

function listRows(database) {
  return database.selectRows(
    'SELECT id, barcode, scanned_at, product_snapshot FROM scan_records ORDER BY scanned_at DESC, id',
  );
}

it('keeps 1,500 history rows in order through a schema migration', async () => {
  const { database } = await createTestContext({ history: buildHistory(1500) });
  const rowsBefore = await listRows(database);

  await migrateDatabase(database, [...migrations, 'ALTER TABLE scan_records ADD COLUMN note TEXT']);

  expect(
    await database.selectRows('SELECT count(*) AS rowCount FROM scan_records WHERE note IS NULL'),
  ).toEqual([{ rowCount: 1500 }]);
  expect(await listRows(database)).toEqual(rowsBefore);
});

it('leaves the data unchanged when a migration fails', async () => {
  const { database } = await createTestContext({ history: buildHistory(3) });

  const migration = migrateDatabase(database, [...migrations, 'DELETE FROM scan_records', 'INVALID SQL']);

  await expect(migration).rejects.toThrow(StorageError);
  expect(await listRows(database)).toHaveLength(3);
});

it('applies each migration once', async () => {
  const { database } = await createTestContext();
  const scripts = [...migrations, "INSERT INTO own_contributions VALUES ('1')"];

  await migrateDatabase(database, scripts);
  await migrateDatabase(database, scripts);

  expect(await database.selectRows('SELECT * FROM own_contributions')).toHaveLength(1);
});
