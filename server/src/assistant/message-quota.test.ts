import { randomUUID } from 'node:crypto';
import { installIdHeader } from '@pilas/core/api';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { cookies, modelReply, setUpAssistantFixture } from '../../test/assistant-fixture.ts';
import { startServerProcess } from '../../test/server-process.ts';

const fixture = setUpAssistantFixture();
const { sendMessage } = fixture;

afterEach(() => void vi.useRealTimers());

/** Creates the counters with one message, and sets those of `scope` to `count`. */
async function setCount(scope: string, count: number, remoteAddress?: string) {
  await sendMessage({}, { remoteAddress });
  await fixture.database.pool.query('UPDATE daily_counters SET count = $2 WHERE scope = $1', [scope, count]);
}

async function readCounts() {
  const { rows } = await fixture.database.pool.query('SELECT scope, count FROM daily_counters');
  return Object.fromEntries(rows.map(({ scope, count }) => [scope, count]));
}

it(
  'gives exactly 40 replies to 60 concurrent messages across two processes',
  { timeout: 60_000 },
  async () => {
    const variables = { MODEL_BASE_URL: fixture.model.baseUrl, ASSISTANT_MODEL: 'test-model' };
    const processes = await Promise.all(
      [1, 2].map(() => startServerProcess(fixture.database.url, variables)),
    );
    onTestFinished(async () => void (await Promise.all(processes.map(({ stop }) => stop()))));

    const statuses = await Promise.all(
      Array.from({ length: 60 }, async (_, index) => {
        const response = await fetch(`${processes[index % 2].url}/assistant`, {
          method: 'POST',
          headers: { 'content-type': 'application/json', [installIdHeader]: fixture.installId },
          body: JSON.stringify({ barcode: cookies.barcode, message: '¿Tiene leche?' }),
        });
        await response.arrayBuffer();
        return response.status;
      }),
    );

    expect(statuses.sort()).toEqual([...Array(40).fill(200), ...Array(20).fill(429)]);
  },
);

it.each([
  ['assistantInstall', 40, 'installLimitReached'],
  ['assistantAddress', 2000, 'addressLimitReached'],
  ['assistantCalls', 20_000, 'serviceLimitReached'],
])('answers 429 when %s reaches %i', async (scope, limit, code) => {
  await setCount(scope, limit - 1);

  const responses = [await sendMessage(), await sendMessage()];

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 429]);
  expect(responses[1].json().error.code).toBe(code);
});

it.each([
  ['assistantInstall', 40],
  ['assistantAddress', 2000],
  ['assistantCalls', 20_000],
])('gives an emergency referral past the limit of %s', async (scope, limit) => {
  await setCount(scope, limit);

  expect((await sendMessage({ message: 'No puedo respirar' })).json().reply).toContain('123');
});

it('counts each install apart', async () => {
  await setCount('assistantInstall', 40);

  expect((await sendMessage({}, { installId: randomUUID() })).json().remainingMessageCount).toBe(39);
});

it('resets at midnight in Bogota', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2030-03-01T23:59:59-05:00') });
  await setCount('assistantInstall', 40);

  vi.setSystemTime(new Date('2030-03-02T00:00:00-05:00'));

  expect((await sendMessage()).json().remainingMessageCount).toBe(39);
});

describe('the address limit', () => {
  it('applies to a new install id', async () => {
    await setCount('assistantAddress', 2000);

    expect((await sendMessage({}, { installId: randomUUID() })).statusCode).toBe(429);
  });

  it('does not apply to another address', async () => {
    await setCount('assistantAddress', 2000, '192.0.2.1');

    expect((await sendMessage({}, { remoteAddress: '192.0.2.2' })).statusCode).toBe(200);
  });

  it('applies to a whole IPv6 /64 network', async () => {
    await setCount('assistantAddress', 2000, '2001:db8::1');

    expect((await sendMessage({}, { remoteAddress: '2001:db8::2' })).statusCode).toBe(429);
  });
});

describe('what counts', () => {
  it('refunds a failed model call to every counter', async () => {
    fixture.model.setReply({ kind: 'httpError', status: 500 });
    await sendMessage();
    fixture.model.setReply(modelReply);
    await sendMessage();

    expect(await readCounts()).toEqual({ assistantInstall: 1, assistantAddress: 1, assistantCalls: 1 });
  });

  it('does not charge the install for a message that the service limit refuses', async () => {
    await setCount('assistantCalls', 20_000);

    await sendMessage();

    expect((await readCounts()).assistantInstall).toBe(1);
  });

  it('counts a medical referral as a message but not as a model call', async () => {
    await sendMessage({ message: '¿Cuánta insulina me pongo?' });

    expect(await readCounts()).toEqual({ assistantInstall: 1, assistantAddress: 1 });
  });

  it('does not count an emergency referral', async () => {
    await sendMessage();

    expect((await sendMessage({ message: 'No puedo respirar' })).json().remainingMessageCount).toBe(39);
  });
});

it('stores no address, install id, barcode or message', async () => {
  await sendMessage({ message: '¿Tiene leche?' }, { remoteAddress: '192.0.2.1' });

  const { rows } = await fixture.database.pool.query('SELECT * FROM daily_counters');

  expect(JSON.stringify(rows)).not.toMatch(
    new RegExp(`192\\.0|${fixture.installId}|${cookies.barcode}|leche`),
  );
});
