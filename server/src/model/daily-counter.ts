import type { Queryable } from '../database/pool.ts';

export interface DailyCounter {
  /** What is counted, such as `contributions`. */
  scope: string;
  /** Whom it is counted for, such as an install id. Omitted for the whole service. */
  subject?: string;
}

export interface DailyCount extends DailyCounter {
  /** The date in America/Bogota, as YYYY-MM-DD. */
  day: string;
  count: number;
}

const dayFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'America/Bogota' });

/** Atomically adds 1 to the count of the day of `now`. Returns null, and adds nothing, once it is at `limit`. */
export async function incrementDailyCount(
  database: Queryable,
  { scope, subject = '' }: DailyCounter,
  limit: number,
  now = new Date(),
): Promise<DailyCount | null> {
  const day = dayFormat.format(now);
  const { rows } = await database.query<{ count: number }>(
    `INSERT INTO daily_counters (day, scope, subject, count) SELECT $1, $2, $3, 1 WHERE $4 > 0
     ON CONFLICT (day, scope, subject) DO UPDATE SET count = daily_counters.count + 1
     WHERE daily_counters.count < $4
     RETURNING count`,
    [day, scope, subject, limit],
  );
  return rows[0] ? { day, scope, subject, count: rows[0].count } : null;
}

/** Undoes an increment, on the day on which it was made. */
export async function decrementDailyCount(
  database: Queryable,
  { day, scope, subject = '' }: DailyCount,
): Promise<void> {
  await database.query(
    'UPDATE daily_counters SET count = count - 1 WHERE (day, scope, subject) = ($1, $2, $3) AND count > 0',
    [day, scope, subject],
  );
}

export async function deletePastDailyCounts(database: Queryable): Promise<void> {
  await database.query('DELETE FROM daily_counters WHERE day < $1', [dayFormat.format(new Date())]);
}
