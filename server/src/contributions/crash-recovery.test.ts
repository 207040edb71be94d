import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startChatCompletionsServer } from '../../../test/fakes/chat-completions-server.ts';
import { sampleTranscription } from '../../../test/fakes/fake-extractor.ts';
import { createBarcode } from '../../test/build-product-record.ts';
import { setUpContributionFixture } from '../../test/contribution-fixture.ts';
import { createContributor } from '../../test/contributor.ts';
import { startServerProcess } from '../../test/server-process.ts';
import { createDiskPhotoStore } from '../photos/disk-photo-store.ts';
import { deleteExpiredData } from './delete-expired-data.ts';

const fixture = setUpContributionFixture();
const barcode = createBarcode(1);
const waitOptions = { timeout: 20_000 };

let modelServer;

beforeEach(async () => {
  modelServer = await startChatCompletionsServer({ kind: 'json', value: sampleTranscription });
});

afterEach(() => modelServer.close());

/** Starts the production entry point, whose extractor calls `modelServer`. */
async function startProcess() {
  const serverProcess = await startServerProcess(fixture.database.url, {
    PHOTO_DIRECTORY: fixture.photoDirectory,
    MODEL_BASE_URL: modelServer.baseUrl,
    MODEL_API_KEY: 'test-key',
    EXTRACTOR_MODEL: 'vision-model',
    EXTRACTOR_DAILY_CALL_LIMIT: '10',
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

/** Kills the process while `sendRequest` is inside its transaction, blocked on a write to `contributions`. */
async function killDuringWrite(serverProcess, sendRequest) {
  const client = await fixture.database.pool.connect();
  try {
    await client.query('BEGIN; LOCK TABLE contributions IN SHARE MODE');
    const failure = expect(sendRequest()).rejects.toThrow();
    const blockedWriteSql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await fixture.query(blockedWriteSql)).length > 0, waitOptions);
    await serverProcess.stop('SIGKILL');
    await failure;
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

describe('SIGKILL', () => {
  it('during extraction: the job finishes after a restart', async () => {
    modelServer.setReply({ kind: 'noResponse' });
    const firstProcess = await startProcess();
    const contributor = createContributor(firstProcess.url);
    const { id } = (await contributor.upload(barcode)).body;
    await vi.waitUntil(() => modelServer.requests.length > 0, waitOptions);

    await firstProcess.stop('SIGKILL');
    // Stands in for the minute after which the job expires.
    await fixture.query(`UPDATE pgboss.job SET started_on = started_on - interval '1 minute'`);
    modelServer.setReply({ kind: 'json', value: sampleTranscription });
    const resumed = createContributor((await startProcess()).url, contributor.installId);

    expect(await resumed.waitForExtraction(id)).toMatchObject({
      extracted: { name: sampleTranscription.name },
    });
  });

  it('during an upload: the barcode stays free and the clean-up deletes the photos', async () => {
    const serverProcess = await startProcess();

    await killDuringWrite(serverProcess, () => createContributor(serverProcess.url).upload(barcode));

    const orphanFiles = await fixture.listPhotoFiles();
    await fixture.query('UPDATE photo_deletions SET delete_after = now()');
    await deleteExpiredData(fixture.database.pool, createDiskPhotoStore(fixture.photoDirectory));
    expect(orphanFiles).toHaveLength(4);
    expect(await fixture.listPhotoFiles()).toEqual([]);
    expect((await createContributor(await fixture.startServer()).upload(barcode)).status).toBe(202);
  });

  it('during a submission: nothing is published, and the retry succeeds', async () => {
    const serverProcess = await startProcess();
    const contributor = createContributor(serverProcess.url);
    const { id } = (await contributor.upload(barcode)).body;
    await contributor.waitForExtraction(id);

    await killDuringWrite(serverProcess, () => contributor.submit(id));

    const resumed = createContributor(await fixture.startServer(), contributor.installId);
    expect((await resumed.getProduct(barcode)).status).toBe(404);
    expect((await resumed.submit(id)).status).toBe(200);
  });
});
