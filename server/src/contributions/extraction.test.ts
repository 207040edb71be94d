import { emptyDraft } from '@pilas/core/contribution';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startChatCompletionsServer } from '../../../test/fakes/chat-completions-server.ts';
import { sampleTranscription } from '../../../test/fakes/fake-extractor.ts';
import { createBarcode } from '../../test/build-product-record.ts';
import { setUpContributionFixture } from '../../test/contribution-fixture.ts';
import { createContributor } from '../../test/contributor.ts';
import { createModelClient } from '../model/model-client.ts';
import { createModelExtractor } from './model-extractor.ts';

const fixture = setUpContributionFixture();
const barcode = createBarcode(1);
const sampleReply = { kind: 'json', value: sampleTranscription };
const rejectionReply = { kind: 'json', value: { ...sampleTranscription, rejectionReason: 'notFood' } };

/** Starts a server whose real extractor calls a local protocol server, and uploads one contribution. */
async function uploadWithModel(reply, { timeoutMs = 30_000, config = {} } = {}) {
  const modelServer = await startChatCompletionsServer(reply);
  onTestFinished(() => modelServer.close());
  const extractor = createModelExtractor(createModelClient(modelServer), 'vision-model', timeoutMs);
  const baseUrl = await fixture.startServer({ extractor, config });
  const contributor = createContributor(baseUrl);
  const { id } = (await contributor.upload(barcode)).body;
  return { modelServer, baseUrl, contributor, id };
}

function waitForModelCall(modelServer) {
  return vi.waitUntil(() => modelServer.requests.length > 0, { timeout: 20_000 });
}

describe('label extraction', () => {
  it('ends in review with the draft in stored units', async () => {
    const { contributor, id } = await uploadWithModel(sampleReply);

    expect(await contributor.waitForExtraction(id)).toMatchObject({
      status: 'review',
      emptyDraftReason: null,
      extracted: { name: sampleTranscription.name, nutrients: { transFatG: 0.18, sugarsG: 2.4, fiberG: 0 } },
      servingColumn: { servingSize: 35, amounts: { sodiumMg: 163 } },
    });
  });

  it('sends the model neither the install id nor the barcode', async () => {
    const { modelServer, contributor } = await uploadWithModel(sampleReply);
    await waitForModelCall(modelServer);

    expect(JSON.stringify(modelServer.requests)).not.toMatch(
      new RegExp(`${contributor.installId}|${barcode}`),
    );
  });

  it('hides a contribution from other installs', async () => {
    const { baseUrl, id } = await uploadWithModel(sampleReply);

    expect(await createContributor(baseUrl).getContribution(id)).toMatchObject({
      status: 404,
      body: { error: { code: 'contributionNotFound' } },
    });
  });

  it.each([
    ['timeout', { kind: 'noResponse' }, { timeoutMs: 100 }],
    ['modelUnavailable', { kind: 'httpError', status: 429 }, {}],
    ['refused', { kind: 'refusal' }, {}],
    ['invalidReply', { kind: 'text', content: '{', finishReason: 'length' }, {}],
  ])('ends in review with an empty draft and the reason %s', async (emptyDraftReason, reply, options) => {
    const { contributor, id } = await uploadWithModel(reply, options);

    expect(await contributor.waitForExtraction(id)).toMatchObject({
      status: 'review',
      extracted: emptyDraft,
      emptyDraftReason,
    });
  });

  it('uses manual entry without a configured model', async () => {
    const contributor = createContributor(await fixture.startServer({ extractor: undefined }));
    const { body } = await contributor.upload(barcode);

    expect(await contributor.waitForExtraction(body.id)).toMatchObject({ emptyDraftReason: 'notConfigured' });
  });

  it('uses manual entry past the daily call limit', async () => {
    const config = { extractorDailyCallLimit: 1 };
    const { modelServer, contributor, id } = await uploadWithModel(sampleReply, { config });
    await contributor.waitForExtraction(id);

    const { body } = await contributor.upload(createBarcode(2));

    expect(await contributor.waitForExtraction(body.id)).toMatchObject({
      emptyDraftReason: 'dailyLimitReached',
    });
    expect(modelServer.requests).toHaveLength(1);
  });

  it('uses manual entry when every attempt throws', async () => {
    const extractor = { transcribeLabel: () => Promise.reject(new Error('Unexpected failure')) };
    const contributor = createContributor(await fixture.startServer({ extractor }));
    const { body } = await contributor.upload(barcode);

    expect(await contributor.waitForExtraction(body.id)).toMatchObject({
      emptyDraftReason: 'modelUnavailable',
    });
  });

  it('extracts again when the same photos are uploaded after a failure', async () => {
    const { modelServer, contributor, id } = await uploadWithModel({ kind: 'httpError', status: 500 });
    await contributor.waitForExtraction(id);
    modelServer.setReply(sampleReply);

    const { body } = await contributor.upload(barcode);

    expect(await contributor.waitForExtraction(body.id)).toMatchObject({ emptyDraftReason: null });
  });

  it('rejects photos that are not a food label, with the reason', async () => {
    const { contributor, id } = await uploadWithModel(rejectionReply);

    expect(await contributor.waitForExtraction(id)).toEqual({
      status: 'rejected',
      rejectionReason: 'notFood',
    });
  });

  it('accepts a submission after the model rejected the photos', async () => {
    const { contributor, id } = await uploadWithModel(rejectionReply);
    await contributor.waitForExtraction(id);

    expect((await contributor.submit(id)).status).toBe(200);
  });

  it('keeps a submission made while processing when the extraction ends', async () => {
    const { modelServer, contributor, id } = await uploadWithModel(
      { kind: 'noResponse' },
      { timeoutMs: 1500 },
    );
    await waitForModelCall(modelServer);

    await contributor.submit(id);
    await vi.waitUntil(
      async () => (await fixture.query(`SELECT FROM pgboss.job WHERE state = 'active'`)).length === 0,
      {
        timeout: 20_000,
      },
    );

    expect((await contributor.getContribution(id)).body.status).toBe('published');
  });

  it('runs a job while another one waits for the model', async () => {
    const { modelServer, contributor } = await uploadWithModel(
      { kind: 'noResponse' },
      { timeoutMs: 120_000 },
    );
    await waitForModelCall(modelServer);
    modelServer.setReply(sampleReply);

    const { body } = await contributor.upload(createBarcode(2));

    expect(await contributor.waitForExtraction(body.id)).toMatchObject({ emptyDraftReason: null });
  });

  it('hands a running job to another server on shutdown', async () => {
    const { modelServer, contributor, id } = await uploadWithModel({ kind: 'noResponse' });
    await waitForModelCall(modelServer);

    await fixture.stopServers();
    const resumed = createContributor(await fixture.startServer(), contributor.installId);

    expect(await resumed.waitForExtraction(id)).toMatchObject({ status: 'review', emptyDraftReason: null });
  });
});
