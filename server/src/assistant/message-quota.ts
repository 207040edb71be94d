import { createHash } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { computeQuotaResetTime, dailyMessageLimit } from '@pilas/core/assistant';
import type pg from 'pg';
import { withTransaction } from '../database/transaction.ts';
import { HttpError } from '../http/http-error.ts';
import {
  decrementDailyCount,
  incrementDailyCount,
  type DailyCount,
  type DailyCounter,
} from '../model/daily-counter.ts';

const addressDailyMessageLimit = 2000;

/** 24 bits. All IPv4 addresses can be hashed in minutes, so a longer hash would identify one; this leaves 256. */
const addressHashLength = 6;

export interface Sender {
  installId: string;
  ip: string;
}

export interface Reservation {
  remainingMessageCount: number;
  refund(): Promise<void>;
}

export type MessageQuota = ReturnType<typeof createMessageQuota>;

/** The hash changes each day, so that the counters of two days cannot be joined. */
function hashForDay(value: string, now: Date): string {
  return createHash('sha256')
    .update(`${computeQuotaResetTime(now.getTime())} ${value}`)
    .digest('hex');
}

function getInstallCounter({ installId }: Sender, now: Date): DailyCounter {
  return { scope: 'assistantInstall', subject: hashForDay(installId, now) };
}

/** `normalizeIP` reduces an IPv6 address to its /64 network, all of which one client can use. */
function getAddressCounter({ ip }: Sender, now: Date): DailyCounter {
  return { scope: 'assistantAddress', subject: hashForDay(normalizeIP(ip), now).slice(0, addressHashLength) };
}

export function createMessageQuota(pool: pg.Pool, dailyCallLimit: number) {
  /** Counts one message against every limit, or against none if it throws a 429. */
  function reserveMessage(sender: Sender, { callsModel }: { callsModel: boolean }): Promise<Reservation> {
    const now = new Date();
    return withTransaction(pool, async (client) => {
      const counts: DailyCount[] = [];
      async function incrementOrThrow(counter: DailyCounter, limit: number, errorCode: string) {
        const dailyCount = await incrementDailyCount(client, counter, limit, now);
        if (!dailyCount) {
          throw new HttpError(429, errorCode, `The limit of ${limit} resets at midnight in America/Bogota`);
        }
        counts.push(dailyCount);
        return dailyCount.count;
      }

      // Every transaction locks the rows in this order, which prevents deadlocks.
      const messageCount = await incrementOrThrow(
        getInstallCounter(sender, now),
        dailyMessageLimit,
        'installLimitReached',
      );
      await incrementOrThrow(getAddressCounter(sender, now), addressDailyMessageLimit, 'addressLimitReached');
      if (callsModel)
        await incrementOrThrow({ scope: 'assistantCalls' }, dailyCallLimit, 'serviceLimitReached');

      return {
        remainingMessageCount: dailyMessageLimit - messageCount,
        async refund() {
          for (const dailyCount of counts) await decrementDailyCount(pool, dailyCount);
        },
      };
    });
  }

  async function readRemainingCount(sender: Sender): Promise<number> {
    const { scope, subject } = getInstallCounter(sender, new Date());
    // The subject is specific to today, so it needs no condition on the day.
    const { rows } = await pool.query<{ count: number }>(
      'SELECT count FROM daily_counters WHERE (scope, subject) = ($1, $2)',
      [scope, subject],
    );
    return dailyMessageLimit - (rows[0]?.count ?? 0);
  }

  return { reserveMessage, readRemainingCount };
}
