import { randomUUID } from 'node:crypto';
import { emptyHealthProfile } from '@pilas/core/alerts';
import { installIdHeader } from '@pilas/core/api';
import pg from 'pg';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFakeAssistant } from '../../test/fakes/fake-assistant.ts';
import { buildProductRecord, createBarcode } from '../test/build-product-record.ts';
import { setUpContributionFixture } from '../test/contribution-fixture.ts';
import { createContributor } from '../test/contributor.ts';
import { saveProduct } from './products/product-repository.ts';

const fixture = setUpContributionFixture();
const installId = randomUUID();
const ipAddress = '203.0.113.77';
const [scannedBarcode, unknownBarcode, contributedBarcode] = [1, 2, 3].map(createBarcode);
const searchTerm = 'chontaduro';
const chatWord = 'guatila';
const profileAllergen = 'shellfish';

/** Every row of every table, pg-boss's included, as text. */
async function listRows() {
  const tables = await fixture.query(
    `SELECT schemaname, tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(({ schemaname, tablename }) => {
    const table = `${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)}`;
    return `SELECT '${schemaname}.${tablename}' AS table_name, stored::text AS text FROM ${table} AS stored`;
  });
  return fixture.query(selects.join(' UNION ALL '));
}

async function listTablesWith(value) {
  const rows = (await listRows()).filter(({ text }) => text.includes(value));
  return [...new Set(rows.map(({ table_name }) => table_name))].sort();
}

/** Uses every feature of the app, with successes, refusals and a failure of the model. */
async function runUserJourney(baseUrl) {
  async function sendRequest(path, body?) {
    const response = await fetch(`${baseUrl}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        [installIdHeader]: installId,
        'x-forwarded-for': ipAddress,
        'content-type': 'application/json',
      },
      body: body && JSON.stringify(body),
    });
    await response.arrayBuffer();
    return response.status;
  }
  const question = {
    barcode: scannedBarcode,
    message: `¿Combina con ${chatWord}?`,
    healthProfile: { ...emptyHealthProfile, allergens: [profileAllergen] },
  };
  const contributor = createContributor(baseUrl, installId, { 'x-forwarded-for': ipAddress });
  const { id } = (await contributor.upload(contributedBarcode)).body;
  await contributor.waitForExtraction(id);

  return [
    (await contributor.submit(id)).status,
    await sendRequest(`/products/${scannedBarcode}`),
    await sendRequest(`/products/${scannedBarcode}/alternatives`),
    await sendRequest(`/products/${unknownBarcode}`),
    await sendRequest(`/products?q=${searchTerm}`),
    await sendRequest(`/products?q=${searchTerm}&cursor=invalid`),
    await sendRequest(`/unknown/${scannedBarcode}`),
    await sendRequest('/assistant', question),
    await sendRequest('/assistant', { ...question, language: 'en' }),
    await sendRequest('/reports', { kind: 'product', barcode: scannedBarcode, reason: 'other' }),
  ];
}

describe('after a full user journey', () => {
  beforeEach(async () => {
    const fakeAssistant = createFakeAssistant();
    const assistant = {
      answerQuestion: async (question) =>
        question.language === 'en'
          ? { status: 'failed', reason: 'modelUnavailable' }
          : fakeAssistant.answerQuestion(question),
    };
    const baseUrl = await fixture.startServer({ assistant, config: { trustProxy: true } });
    await saveProduct(fixture.database.pool, buildProductRecord({ barcode: scannedBarcode }));

    expect(await runUserJourney(baseUrl)).toEqual([200, 200, 200, 404, 200, 400, 404, 200, 503, 201]);
  });

  it('the log names neither the user nor what they asked for', () => {
    const values = [
      installId,
      ipAddress,
      scannedBarcode,
      unknownBarcode,
      searchTerm,
      chatWord,
      profileAllergen,
    ];

    expect(fixture.getLogText()).toContain('"route":"/assistant"');
    expect(values.filter((value) => fixture.getLogText().includes(value))).toEqual([]);
  });

  it('no table holds an address, an unknown barcode, a search term, a message or a profile', async () => {
    for (const value of [ipAddress, unknownBarcode, searchTerm, chatWord, profileAllergen]) {
      expect(await listTablesWith(value), value).toEqual([]);
    }
  });

  it('the tables that hold the install id do not hold the scanned barcode', async () => {
    expect(await listTablesWith(installId)).toEqual(['public.contributions', 'public.daily_counters']);
    expect(await listTablesWith(scannedBarcode)).toEqual(['public.products', 'public.reports']);
  });

  it('a job holds only the id of its contribution', async () => {
    const [{ id }] = await fixture.query('SELECT id FROM contributions');

    const jobs = await fixture.query(`SELECT data, output FROM pgboss.job WHERE data::text LIKE '%${id}%'`);

    expect(jobs).toEqual([{ data: { contributionId: id }, output: null }]);
  });
});
