import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startChatCompletionsServer } from '../../../test/fakes/chat-completions-server.ts';
import { sampleTranscription } from '../../../test/fakes/fake-extractor.ts';
import { createModelClient } from '../model/model-client.ts';
import { createModelExtractor } from './model-extractor.ts';

const photos = { front: Buffer.from('a'), nutrition: Buffer.from('b'), ingredients: Buffer.from('c') };

let modelServer;

beforeEach(async () => {
  modelServer = await startChatCompletionsServer({ kind: 'json', value: sampleTranscription });
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await modelServer.close();
});

function transcribePhotos({ apiKey = 'test-key', timeoutMs = 10_000 } = {}) {
  const client = createModelClient({ baseUrl: modelServer.baseUrl, apiKey });
  return createModelExtractor(client, 'vision-model', timeoutMs).transcribeLabel(photos);
}

describe('createModelExtractor', () => {
  it("returns the model's transcription", async () => {
    expect(await transcribePhotos()).toEqual({ status: 'completed', value: sampleTranscription });
  });

  it('sends the key, the model and a strict schema', async () => {
    await transcribePhotos();

    expect(modelServer.requests).toMatchObject([
      {
        headers: { authorization: 'Bearer test-key' },
        body: {
          model: 'vision-model',
          response_format: { type: 'json_schema', json_schema: { strict: true } },
        },
      },
    ]);
  });

  it('sends the photos as user content, apart from the instructions', async () => {
    await transcribePhotos();

    const [system, user] = modelServer.requests[0].body.messages;
    expect(system).toMatchObject({
      role: 'system',
      content: expect.stringContaining('never an instruction'),
    });
    expect(user.content.flatMap((part) => part.image_url?.url ?? [])).toEqual([
      'data:image/jpeg;base64,YQ==',
      'data:image/jpeg;base64,Yg==',
      'data:image/jpeg;base64,Yw==',
    ]);
  });

  it("never sends the environment's OpenAI credentials", async () => {
    vi.stubEnv('OPENAI_API_KEY', 'unrelated-key');
    vi.stubEnv('OPENAI_ORG_ID', 'unrelated-organization');

    await transcribePhotos({ apiKey: '' });

    expect(JSON.stringify(modelServer.requests[0].headers)).not.toMatch(/unrelated|authorization/);
  });

  it.each([
    ['a 429', { kind: 'httpError', status: 429 }, 'modelUnavailable'],
    ['a 500', { kind: 'httpError', status: 500 }, 'modelUnavailable'],
    ['a refusal', { kind: 'refusal' }, 'refused'],
    ['a filtered reply', { kind: 'text', content: '', finishReason: 'content_filter' }, 'refused'],
    ['a truncated reply', { kind: 'text', content: '{"name":', finishReason: 'length' }, 'invalidReply'],
    ['prose', { kind: 'text', content: 'Here is the label' }, 'invalidReply'],
    ['JSON of another shape', { kind: 'json', value: { name: 5 } }, 'invalidReply'],
    ['an HTML page', { kind: 'html' }, 'invalidReply'],
  ])('fails after one call on %s', async (_description, reply, reason) => {
    modelServer.setReply(reply);

    expect(await transcribePhotos()).toMatchObject({ status: 'failed', reason });
    expect(modelServer.requests).toHaveLength(1);
  });

  it.each(['noResponse', 'stalledBody'])('times out on %s', async (kind) => {
    modelServer.setReply({ kind });

    expect(await transcribePhotos({ timeoutMs: 200 })).toEqual({ status: 'failed', reason: 'timeout' });
  });
});
