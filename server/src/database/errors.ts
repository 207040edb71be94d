import pg from 'pg';

/**
 * SQLSTATE classes 08 (connection exception), 53 (insufficient resources) and 57 (shutdown, statement timeout),
 * a read-only standby, a deadlock, and a database that accepts no connections.
 */
const unavailableSqlStatePattern = /^(08|53|57|25006|40P01|55000)/;

const networkErrorCodes = new Set<unknown>([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg and pg-pool raise these errors without a code. */
const driverMessagePattern =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Tells a temporary database failure, after which a retry can succeed, from a defect in a query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return unavailableSqlStatePattern.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return ('code' in error && networkErrorCodes.has(error.code)) || driverMessagePattern.test(error.message);
}
