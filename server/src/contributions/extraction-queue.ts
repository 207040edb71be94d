import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { extractionTimeoutMs } from '@pilas/core/contribution';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Queryable } from '../database/pool.ts';
import { withTransaction } from '../database/transaction.ts';

export interface ExtractionJob {
  contributionId: string;
  /** True when earlier attempts failed or crashed, and no retry follows. */
  isLastAttempt: boolean;
  /** Aborts when the process shuts down. Another process then retries the job. */
  signal: AbortSignal;
}

export interface ExtractionQueue {
  /** The job is committed with the transaction of `client`. */
  enqueue(client: Queryable, contributionId: string): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

type StoredJob = PgBoss.JobWithMetadata<{ contributionId: string }>;

const queueName = 'extract-label';
const maxConcurrentJobs = 16;
const pollingIntervalMs = 250;

/** The job of a killed process is retried once it expires. */
const jobOptions = { retryLimit: 3, retryDelay: 1, expireInSeconds: extractionTimeoutMs / 1000 };

function adaptDatabase(database: Queryable): PgBoss.Db {
  return { executeSql: (text, values) => database.query(text, values) };
}

/**
 * Polls with `fetch`, not `work`. In pg-boss 10, `work` waits for a whole batch before it takes another job, and
 * does not await `complete`, so a dropped connection would end the process with an unhandled rejection.
 */
export function createExtractionQueue(
  pool: pg.Pool,
  log: FastifyBaseLogger,
  handleJob: (job: ExtractionJob) => Promise<void>,
): ExtractionQueue {
  const boss = new PgBoss({ db: adaptDatabase(pool), schedule: false, maintenanceIntervalSeconds: 5 });
  const logError = (err: unknown) => log.error({ err }, 'Extraction queue error');
  boss.on('error', logError);

  const runningJobs = new Map<AbortController, Promise<unknown>>();
  const shutdown = new AbortController();
  let polling: Promise<void> | undefined;

  async function runJob({ id, data, retryCount, retryLimit }: StoredJob, signal: AbortSignal) {
    try {
      const job = { ...data, isLastAttempt: retryCount >= retryLimit, signal };
      await Promise.race([handleJob(job), once(signal, 'abort')]);
      await (signal.aborted ? boss.fail(queueName, id) : boss.complete(queueName, id));
    } catch (error) {
      logError(error);
      await boss.fail(queueName, id).catch(logError);
    }
  }

  async function pollJobs(): Promise<void> {
    while (!shutdown.signal.aborted) {
      const batchSize = maxConcurrentJobs - runningJobs.size;
      const jobs: StoredJob[] =
        batchSize > 0 ? await boss.fetch(queueName, { batchSize, includeMetadata: true }) : [];
      for (const job of jobs) {
        const controller = new AbortController();
        const completion = runJob(job, controller.signal).finally(() => runningJobs.delete(controller));
        runningJobs.set(controller, completion);
      }
      // The timer rejects only on shutdown, which ends the loop.
      await setTimeout(pollingIntervalMs, undefined, { signal: shutdown.signal }).catch(() => undefined);
    }
  }

  return {
    async enqueue(client, contributionId) {
      await boss.send(queueName, { contributionId }, { ...jobOptions, db: adaptDatabase(client) });
    },

    async start() {
      // pg-boss creates its schema on first start. The lock serializes processes that start together.
      await withTransaction(pool, async (client) => {
        await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [queueName]);
        await boss.start();
        await boss.createQueue(queueName);
      });
      polling = pollJobs();
    },

    async stop() {
      shutdown.abort();
      await polling;
      for (const controller of runningJobs.keys()) controller.abort();
      await Promise.all(runningJobs.values());
      await boss.stop({ graceful: false });
    },
  };
}
