import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../../test/test-database.ts';
import { withTransaction } from '../database/transaction.ts';
import { createExtractionQueue } from './extraction-queue.ts';

const waitOptions = { timeout: 20_000 };

let database;
let queues;

beforeEach(async () => {
  database = await createTestDatabase();
  queues = [];
});

afterEach(async () => {
  await Promise.all(queues.map((queue) => queue.stop()));
  await database.drop();
});

async function startQueue(handleJob, log = { error: vi.fn() }) {
  const queue = createExtractionQueue(database.pool, log, handleJob);
  queues.push(queue);
  await queue.start();
  return queue;
}

describe('createExtractionQueue', () => {
  it('runs each job once when two workers start together on a new database', async () => {
    const handledIds = [];
    const handleJob = async ({ contributionId }) => void handledIds.push(contributionId);
    const [queue] = await Promise.all([startQueue(handleJob), startQueue(handleJob)]);
    const ids = Array.from({ length: 40 }, () => randomUUID());

    await Promise.all(ids.map((id) => queue.enqueue(database.pool, id)));

    await vi.waitUntil(() => handledIds.length >= ids.length, waitOptions);
    expect(handledIds.sort()).toEqual(ids.sort());
  });

  it('drops a job with its rolled-back transaction', async () => {
    const queue = await startQueue(vi.fn());

    const transaction = withTransaction(database.pool, async (client) => {
      await queue.enqueue(client, randomUUID());
      throw new Error('Rolled back');
    });

    await expect(transaction).rejects.toThrow('Rolled back');
    expect((await database.pool.query('SELECT FROM pgboss.job')).rowCount).toBe(0);
  });

  it('keeps working when the database fails as a job completes', async () => {
    const log = { error: vi.fn() };
    const failQueries = async () => {
      vi.spyOn(database.pool, 'query').mockRejectedValue(new Error('Connection terminated'));
    };
    const handleJob = vi.fn(async () => undefined).mockImplementationOnce(failQueries);
    const queue = await startQueue(handleJob, log);
    await queue.enqueue(database.pool, randomUUID());
    await vi.waitUntil(() => log.error.mock.calls.length > 0, waitOptions);

    vi.restoreAllMocks();
    await queue.enqueue(database.pool, randomUUID());

    await vi.waitFor(() => expect(handleJob).toHaveBeenCalledTimes(2), waitOptions);
  });
});
