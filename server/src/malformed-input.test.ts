import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { createFakeAssistant } from '../../test/fakes/fake-assistant.ts';
import {
  arbitraryValue,
  boundaryValues,
  encodeRequest,
  listFieldPaths,
  replaceField,
} from '../test/malformed-requests.ts';
import { moderatorPassword, openLogin } from '../test/moderator.ts';
import { listRouteSamples } from '../test/route-samples.ts';
import { createTestDatabase } from '../test/test-database.ts';
import { createTestServer } from '../test/test-server.ts';

const randomRunCount = 25;

/** A form takes several hundred requests. */
const propertyTimeoutMs = 240_000;

// Fastify publishes each instance on this channel before any route is registered.
const routes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routes.push(`${method} ${url}`);
  });
});

const database = await createTestDatabase();
const photoDirectory = await mkdtemp(path.join(tmpdir(), 'pilas-photos-'));
const api = await createTestServer(database, {
  assistant: createFakeAssistant(),
  config: { photoDirectory, moderatorPassword },
});
const baseUrl = await api.server.listen({ host: '127.0.0.1', port: 0 });
const samples = listRouteSamples(baseUrl, database);

afterAll(async () => {
  await api.close();
  await database.drop();
  await rm(photoDirectory, { recursive: true });
});

async function signIn() {
  const moderator = await openLogin(baseUrl);
  await moderator.signIn();
  return moderator;
}

const sharedModerator = await signIn();

/** Returns a valid request to `route`, with the install id or the session that the route needs. */
async function createSample(route) {
  const sample = await samples[route]();
  if (!route.includes('/moderation')) return { installId: randomUUID(), ...sample };
  const { getCookieHeader, _csrf } = route.endsWith('/logout') ? await signIn() : sharedModerator;
  return { ...sample, cookie: getCookieHeader(), ...(sample.form && { form: { ...sample.form, _csrf } }) };
}

/** Each request has an address of its own, so that no limit on an address hides the code behind it. */
let requestCount = 0;
function sendRequest(request) {
  return api.server.inject({ ...request, remoteAddress: `2001:db8:${(++requestCount).toString(16)}::1` });
}

it('has a sample for every route', () => {
  expect(Object.keys(samples).sort()).toEqual(routes.toSorted());
});

describe.each(routes)('%s', (route) => {
  const isPost = route.startsWith('POST');

  it('accepts its sample', async () => {
    const response = await sendRequest(encodeRequest(route, await createSample(route)));

    expect(response.statusCode).toBeLessThan(400);
    expect(response.headers.location === '/moderation/login').toBe(route.endsWith('/logout'));
  });

  it('answers no value of any field with a server error', { timeout: propertyTimeoutMs }, async () => {
    let sample = await createSample(route);
    const fieldPaths = listFieldPaths(sample);
    const examples = fieldPaths.flatMap((fieldPath) => boundaryValues.map((value) => [fieldPath, value]));

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fieldPaths), arbitraryValue, async (fieldPath, value) => {
        const { statusCode } = await sendRequest(
          encodeRequest(route, replaceField(sample, fieldPath, value)),
        );

        expect(statusCode).toBeLessThan(500);
        // An accepted request can use up its contribution or its session.
        if (isPost && statusCode < 400) sample = await createSample(route);
      }),
      { seed: 1, examples, numRuns: examples.length + randomRunCount },
    );
  });

  if (!isPost) return;

  it.each([
    ['application/json', 'truncated', '{"barcode":'],
    ['application/json', 'deeply nested', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
    ['application/json', 'oversized', JSON.stringify('a'.repeat(7_000_000))],
    ['application/x-www-form-urlencoded', 'oversized', `name=${'a'.repeat(7_000_000)}`],
    ['multipart/form-data; boundary=a', 'truncated', '--a\r\nContent-Disposition: form-data; name="barcode"'],
    ['multipart/form-data', 'oversized', 'a'.repeat(7_000_000)],
    ['text/plain', 'binary', Buffer.from([0, 0xed, 0xa0, 0x80])],
    ['application/octet-stream', 'empty', ''],
  ])('refuses %s that is %s', async (contentType, _description, payload) => {
    const request = encodeRequest(route, await createSample(route));
    const headers = { ...request.headers, 'content-type': contentType };

    const { statusCode } = await sendRequest({ ...request, headers, payload });

    expect(String(statusCode)).toMatch(/^4/);
  });
});
