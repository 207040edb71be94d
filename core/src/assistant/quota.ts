export const dailyMessageLimit = 40;

const dayMs = 24 * 60 * 60 * 1000;

/** America/Bogota has no daylight saving time. */
const bogotaUtcOffsetMs = -5 * 60 * 60 * 1000;

/** Returns the first midnight in America/Bogota after `now`. Both are in epoch milliseconds. */
export function computeQuotaResetTime(now: number): number {
  const dayIndex = Math.floor((now + bogotaUtcOffsetMs) / dayMs);
  return (dayIndex + 1) * dayMs - bogotaUtcOffsetMs;
}
