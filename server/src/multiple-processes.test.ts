import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { maxDailyContributionCount } from '@pilas/core/api';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startChatCompletionsServer } from '../../test/fakes/chat-completions-server.ts';
import { sampleTranscription } from '../../test/fakes/fake-extractor.ts';
import { buildProductRecord, createBarcode } from '../test/build-product-record.ts';
import { createContributor } from '../test/contributor.ts';
import { spawnEntryPoint, startServerProcess } from '../test/server-process.ts';
import { createEmptyDatabase } from '../test/test-database.ts';
import { saveProduct } from './products/product-repository.ts';

const dailyCallLimit = 6;

const database = await createEmptyDatabase();
const photoDirectory = await mkdtemp(path.join(tmpdir(), 'pilas-photos-'));
const modelServer = await startChatCompletionsServer();
let migrationExits;
let processes = [];
let serialNumber = 0;

beforeAll(async () => {
  const variables = { DATABASE_URL: database.url };
  migrationExits = await Promise.all(
    [1, 2].map(() => spawnEntryPoint('server/src/migrate.ts', variables).exit),
  );
  processes = await Promise.all(
    [1, 2].map(() =>
      startServerProcess(database.url, {
        PHOTO_DIRECTORY: photoDirectory,
        MODEL_BASE_URL: modelServer.baseUrl,
        EXTRACTOR_MODEL: 'vision-model',
        ASSISTANT_MODEL: 'chat-model',
        EXTRACTOR_DAILY_CALL_LIMIT: String(dailyCallLimit),
        ASSISTANT_DAILY_CALL_LIMIT: String(dailyCallLimit),
      }),
    ),
  );
});

beforeEach(async () => {
  // The jobs of the previous test would use this test's model calls.
  await expect
    .poll(() => countRows(`contributions WHERE status = 'processing'`), { timeout: 40_000 })
    .toBe(0);
  await database.pool.query('DELETE FROM daily_counters');
  modelServer.requests.length = 0;
  modelServer.setReply({ kind: 'json', value: sampleTranscription });
});

afterAll(async () => {
  await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
  await Promise.all([modelServer.close(), database.drop(), rm(photoDirectory, { recursive: true })]);
});

const createNextBarcode = () => createBarcode(++serialNumber);
const countRows = async (sql) => (await database.pool.query(`SELECT FROM ${sql}`)).rowCount;
const listStatuses = (responses) => responses.map(({ status }) => status).sort();
const repeatValue = (count, value) => Array(count).fill(value);

/** Calls `sendRequest` `count` times at once, alternating between the processes. Each call is a new install by default. */
function sendToBoth(count, sendRequest, installId?) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      sendRequest(createContributor(processes[index % 2].url, installId)),
    ),
  );
}

async function extractLabel(contributor) {
  return contributor.waitForExtraction((await contributor.upload(createNextBarcode())).body.id);
}

describe('two API processes on one database and photo directory', () => {
  it('apply each migration once when both migrate at the same time', async () => {
    const fileNames = await readdir(new URL('../migrations', import.meta.url));

    expect(migrationExits).toEqual(repeatValue(2, { exitCode: 0, stderr: '' }));
    expect(await countRows('schema_migrations')).toBe(fileNames.length);
  });

  it('let one submit what the other received, and serve its photo', async () => {
    const uploader = createContributor(processes[0].url);
    const submitter = createContributor(processes[1].url, uploader.installId);
    const { id } = (await uploader.upload(createNextBarcode())).body;
    await submitter.waitForExtraction(id);

    const { barcode, imageUrl } = (await submitter.submit(id)).body;

    expect((await uploader.getProduct(barcode)).status).toBe(200);
    expect((await fetch(`${processes[1].url}${imageUrl}`)).status).toBe(200);
  });

  it('accept one of 20 concurrent contributions for a barcode', async () => {
    const barcode = createNextBarcode();

    const responses = await sendToBoth(20, (contributor) => contributor.upload(barcode));

    expect(listStatuses(responses)).toEqual([202, ...repeatValue(19, 409)]);
  });

  it('run each extraction job once', async () => {
    const results = await sendToBoth(dailyCallLimit - 1, extractLabel);

    expect(results.map(({ emptyDraftReason }) => emptyDraftReason)).toEqual(
      repeatValue(dailyCallLimit - 1, null),
    );
    expect(modelServer.requests).toHaveLength(dailyCallLimit - 1);
  });

  it('share the daily limit of extractor calls', async () => {
    const results = await sendToBoth(dailyCallLimit + 2, extractLabel);

    expect(results.filter(({ emptyDraftReason }) => emptyDraftReason === 'dailyLimitReached')).toHaveLength(
      2,
    );
    expect(modelServer.requests).toHaveLength(dailyCallLimit);
  });

  it('share the daily limit of assistant calls', async () => {
    modelServer.setReply({ kind: 'json', value: { referral: null, reply: 'Tiene poco sodio.' } });
    const { barcode } = await saveProduct(
      database.pool,
      buildProductRecord({ barcode: createNextBarcode() }),
    );

    const responses = await sendToBoth(dailyCallLimit + 2, (install) =>
      install.send('/assistant', { barcode, message: '¿Tiene mucho sodio?' }),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(dailyCallLimit);
    expect(modelServer.requests).toHaveLength(dailyCallLimit);
  });

  it("share an install's daily limit of contributions", async () => {
    const contributor = createContributor(processes[0].url);
    await contributor.upload(createNextBarcode());
    await database.pool.query(`UPDATE daily_counters SET count = $1 WHERE scope = 'contributions'`, [
      maxDailyContributionCount - 3,
    ]);

    const responses = await sendToBoth(
      6,
      (install) => install.upload(createNextBarcode()),
      contributor.installId,
    );

    expect(listStatuses(responses)).toEqual([...repeatValue(3, 202), ...repeatValue(3, 429)]);
  });
});
