import { createBarcodeReadFilter } from './barcodeReadFilter';

function createFilterAfterScan(key) {
  const filter = createBarcodeReadFilter();
  filter.confirmRead(key, 0);
  filter.confirmRead(key, 0);
  filter.resumeReading(10_000);
  return filter;
}

it('ignores the previous barcode for as long as it stays in view', () => {
  const filter = createFilterAfterScan('A');

  const results = [11_000, 13_000, 15_000, 17_000].map((time) => filter.confirmRead('A', time));

  expect(results).toEqual([false, false, false, false]);
});

it('accepts the previous barcode again after it has been out of view', () => {
  const filter = createFilterAfterScan('A');

  expect([filter.confirmRead('A', 13_000), filter.confirmRead('A', 13_100)]).toEqual([false, true]);
});

it('accepts a different barcode at once', () => {
  const filter = createFilterAfterScan('A');

  expect([filter.confirmRead('B', 10_000), filter.confirmRead('B', 10_100)]).toEqual([false, true]);
});

it('confirms nothing between a confirmation and the next resume', () => {
  const filter = createBarcodeReadFilter();

  const results = ['A', 'A', 'B', 'B'].map((key) => filter.confirmRead(key, 0));

  expect(results).toEqual([false, true, false, false]);
});
