import { emptyHealthProfile } from '@pilas/core/alerts';
import { createTestContext } from '../../test/createTestContext';
import { deleteUserData } from './deleteUserData';
import { readSettings } from './settings';

const healthProfile = { ...emptyHealthProfile, allergens: ['milk'], avoidedIngredients: ['jengibre'] };
const consents = {
  photoConsentAccepted: true,
  assistantNoticeAccepted: true,
  sharesProfileWithAssistant: true,
};

/** Reads the schema, so that a future table is covered without a change to this file. */
async function listDataTables(database) {
  const rows = await database.selectRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'settings' AND name NOT LIKE 'sqlite_%' ORDER BY rowid",
  );
  return rows.map(({ name }) => name);
}

async function insertRowInEveryTable(database) {
  for (const table of await listDataTables(database)) {
    const columns = await database.selectRows(`PRAGMA table_info(${table})`);
    await database.runStatement(`INSERT INTO ${table} VALUES (${columns.map(() => '1')})`);
  }
}

async function listNonEmptyTables(database) {
  const tables = [];
  for (const table of await listDataTables(database)) {
    if ((await database.selectRows(`SELECT 1 FROM ${table}`)).length > 0) tables.push(table);
  }
  return tables;
}

it('empties every table except settings', async () => {
  const { database } = await createTestContext();
  await insertRowInEveryTable(database);

  await deleteUserData(database);

  expect(await listNonEmptyTables(database)).toEqual([]);
});

it('resets the profile and the consents, and no other setting', async () => {
  const { database } = await createTestContext({
    isSubscriber: true,
    settings: { healthProfile, ...consents, freeScansUsed: 1, theme: 'dark' },
  });
  const previousSettings = await readSettings(database);

  await deleteUserData(database);

  expect(await readSettings(database)).toEqual({
    ...previousSettings,
    healthProfile: emptyHealthProfile,
    photoConsentAccepted: false,
    assistantNoticeAccepted: false,
    sharesProfileWithAssistant: false,
  });
});

it('deletes nothing when the last statement fails', async () => {
  const { database } = await createTestContext();
  await insertRowInEveryTable(database);
  await database.runScript(
    "CREATE TRIGGER fail_write BEFORE INSERT ON settings BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(deleteUserData(database)).rejects.toThrow();

  expect(await listNonEmptyTables(database)).toEqual(await listDataTables(database));
});
