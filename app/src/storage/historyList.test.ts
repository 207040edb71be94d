import { buildProduct } from '../../../test/fixtures/build-product';
import { createTestContext } from '../../test/createTestContext';
import { historyPageSize, listHistoryEntries } from './historyList';

const history = [
  { product: buildProduct({ barcode: '9520000000011', name: 'Maní salado', brand: 'La Cosecha' }) },
  { product: buildProduct({ barcode: '9520000000028', name: "Piña 100% D'Campo", brand: 'Frutal' }) },
];

it.each([
  ['without its accent', 'mani', ['Maní salado']],
  ['in capitals', 'PIÑA', ["Piña 100% D'Campo"]],
  ['by words of the brand and the name in any order', 'cosecha sal', ['Maní salado']],
  ['by its barcode', '9520000000028', ["Piña 100% D'Campo"]],
  ['by text with SQL characters', "100% d'c", ["Piña 100% D'Campo"]],
  ['only when every word matches', 'mani frutal', []],
])('finds a product %s', async (_, searchText, expectedNames) => {
  const { database } = await createTestContext({ history });

  const entries = await listHistoryEntries(database, { filter: 'all', searchText }, null);

  expect(entries.map(({ name }) => name)).toEqual(expectedNames);
});

it('returns each row once across pages when scan times are equal', async () => {
  const barcodes = Array.from({ length: historyPageSize + 5 }, (_, index) => String(1000 + index));
  const { database } = await createTestContext({
    history: barcodes.map((barcode) => ({ product: buildProduct({ barcode }), scannedAt: 1 })),
  });
  const criteria = { filter: 'all', searchText: '' };

  const firstPage = await listHistoryEntries(database, criteria, null);
  const secondPage = await listHistoryEntries(database, criteria, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(({ barcode }) => barcode).sort()).toEqual(barcodes);
});
