import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/test-database.ts';
import { decrementDailyCount, deletePastDailyCounts, incrementDailyCount } from './daily-counter.ts';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});

afterAll(() => database.drop());

function incrementCounter(scope, limit, time?) {
  return incrementDailyCount(database.pool, { scope }, limit, time && new Date(time));
}

describe('daily counters', () => {
  it('grants exactly the limit to concurrent callers', async () => {
    const results = await Promise.all(Array.from({ length: 20 }, () => incrementCounter('concurrent', 7)));

    expect(results.filter(Boolean)).toHaveLength(7);
  });

  it('grants nothing with a limit of 0', async () => {
    expect(await incrementCounter('disabled', 0)).toBeNull();
  });

  it('resets at midnight in Bogotá, not in UTC', async () => {
    await incrementCounter('midnight', 1, '2026-03-01T23:00:00Z');

    expect(await incrementCounter('midnight', 1, '2026-03-02T04:59:59Z')).toBeNull();
    expect(await incrementCounter('midnight', 1, '2026-03-02T05:00:00Z')).toMatchObject({
      day: '2026-03-02',
    });
  });

  it('grants a decremented count again', async () => {
    await decrementDailyCount(database.pool, await incrementCounter('refund', 1));

    expect(await incrementCounter('refund', 1)).toMatchObject({ count: 1 });
  });

  it('deletes only past days', async () => {
    await incrementCounter('past', 1, '2020-01-01');
    await incrementCounter('today', 1);

    await deletePastDailyCounts(database.pool);

    const { rows } = await database.pool.query(
      `SELECT scope FROM daily_counters WHERE scope IN ('past', 'today')`,
    );
    expect(rows).toEqual([{ scope: 'today' }]);
  });
});
