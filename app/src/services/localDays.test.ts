import { getDayStart, groupByLocalDay } from './localDays';

it('splits entries at local midnight', () => {
  const midnight = new Date(2026, 2, 10).getTime();

  const sections = groupByLocalDay(
    [midnight + 1, midnight, midnight - 1].map((scannedAt) => ({ scannedAt })),
  );

  expect(sections.map(({ data }) => data.length)).toEqual([2, 1]);
});

it('counts days back across the start of a year', () => {
  expect(getDayStart(new Date(2027, 0, 1, 9).getTime(), -1)).toBe(new Date(2026, 11, 31).getTime());
});
