import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type pg from 'pg';
import { withTransaction } from '../database/transaction.ts';

export type SignInResult =
  { status: 'signedIn'; token: string } | { status: 'wrongPassword' | 'tooManyAttempts' };
export type Sessions = ReturnType<typeof createSessions>;

export const sessionSeconds = 12 * 60 * 60;

/**
 * The total bounds guessing from many addresses. It does not apply to an address from which a moderator has
 * signed in within `knownAddressDays`, so that a stranger's guesses cannot lock the moderators out.
 */
export const attemptLimits = { windowMinutes: 15, perAddress: 5, total: 50 };
const knownAddressDays = 30;

/** Keeps sessions and failed attempts in PostgreSQL, so that every process shares them. */
export function createSessions(pool: pg.Pool, password: string) {
  // Keyed with the password, so that changing it ends every session.
  const hashToken = (token: string) => createHmac('sha256', password).update(token).digest('hex');

  return {
    async signIn(candidate: string, ipAddress: string): Promise<SignInResult> {
      if (!(await recordAttempt(pool, ipAddress))) return { status: 'tooManyAttempts' };
      if (!timingSafeEqual(hashPassword(candidate), hashPassword(password))) {
        return { status: 'wrongPassword' };
      }

      const token = randomBytes(32).toString('base64url');
      await recordSuccess(pool, ipAddress);
      await pool.query('DELETE FROM moderator_sessions WHERE expires_at < now()');
      await pool.query(
        'INSERT INTO moderator_sessions (token_hash, expires_at) VALUES ($1, now() + make_interval(secs => $2))',
        [hashToken(token), sessionSeconds],
      );
      return { status: 'signedIn', token };
    },

    async isSignedIn(token: string): Promise<boolean> {
      const { rowCount } = await pool.query(
        'SELECT FROM moderator_sessions WHERE token_hash = $1 AND expires_at > now()',
        [hashToken(token)],
      );
      return rowCount === 1;
    },

    async signOut(token: string): Promise<void> {
      await pool.query('DELETE FROM moderator_sessions WHERE token_hash = $1', [hashToken(token)]);
    },
  };
}

/** Gives both sides of the comparison one length. */
function hashPassword(password: string): Buffer {
  return createHash('sha256').update(password).digest();
}

/** Counts an attempt before its password is checked. Returns false when a limit is reached. */
function recordAttempt(pool: pg.Pool, ipAddress: string): Promise<boolean> {
  return withTransaction(pool, async (client) => {
    await client.query('LOCK TABLE moderator_login_attempts IN SHARE ROW EXCLUSIVE MODE');
    await client.query(
      'DELETE FROM moderator_login_attempts WHERE attempted_at < now() - make_interval(mins => $1)',
      [attemptLimits.windowMinutes],
    );
    await client.query(
      'DELETE FROM moderator_addresses WHERE signed_in_at < now() - make_interval(days => $1)',
      [knownAddressDays],
    );
    const { rowCount } = await client.query(
      `INSERT INTO moderator_login_attempts (ip_address)
       SELECT $1 FROM moderator_login_attempts
       HAVING count(*) FILTER (WHERE ip_address = $1) < $2
         AND (count(*) < $3 OR $1 IN (SELECT ip_address FROM moderator_addresses))`,
      [ipAddress, attemptLimits.perAddress, attemptLimits.total],
    );
    return rowCount === 1;
  });
}

async function recordSuccess(pool: pg.Pool, ipAddress: string): Promise<void> {
  await pool.query('DELETE FROM moderator_login_attempts WHERE ip_address = $1', [ipAddress]);
  await pool.query(
    `INSERT INTO moderator_addresses (ip_address) VALUES ($1)
     ON CONFLICT (ip_address) DO UPDATE SET signed_in_at = now()`,
    [ipAddress],
  );
}
