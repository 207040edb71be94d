import { randomUUID } from 'node:crypto';
import { installIdHeader } from '@pilas/core/api';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import {
  startChatCompletionsServer,
  type ChatCompletionsServer,
  type ScriptedReply,
} from '../../test/fakes/chat-completions-server.ts';
import { createModelAssistant } from '../src/assistant/model-assistant.ts';
import { createModelClient } from '../src/model/model-client.ts';
import { saveProduct } from '../src/products/product-repository.ts';
import { buildProductRecord, createBarcode } from './build-product-record.ts';
import { createTestDatabase, type TestDatabase } from './test-database.ts';
import { createTestServer, type TestServer, type TestServerOptions } from './test-server.ts';

export const cookies = buildProductRecord({
  barcode: createBarcode(1),
  name: 'Galletas rellenas',
  categoryId: 'cookies',
  ingredientsText: 'Harina de trigo, azúcar, leche, colorante (tartrazina).',
  nutrients: { sugarsG: 30, fiberG: null },
});

const alternatives = [
  { name: 'Galletas de arroz', ingredientsText: 'Arroz, sal.' },
  { name: 'Galletas de leche', ingredientsText: 'Arroz, leche, sal.' },
].map((fields, index) =>
  buildProductRecord({ ...fields, barcode: createBarcode(2 + index), categoryId: cookies.categoryId }),
);

export const modelReplyText = 'Tiene 30 g de azúcares por 100 g.';
export const modelReply: ScriptedReply = { kind: 'json', value: { referral: null, reply: modelReplyText } };

/** Gives each test of a file the real assistant, on a local protocol server, with counters at zero. */
export function setUpAssistantFixture() {
  const extraServers: TestServer[] = [];
  const fixture = {
    database: {} as TestDatabase,
    model: {} as ChatCompletionsServer,
    api: {} as TestServer,

    createAssistant: (timeoutMs?: number) =>
      createModelAssistant(createModelClient({ baseUrl: fixture.model.baseUrl }), 'test-model', timeoutMs),

    /** Builds another API on the same database, which is closed after the test. */
    async createApi(options: TestServerOptions) {
      const api = await createTestServer(fixture.database, {
        assistant: fixture.createAssistant(),
        ...options,
      });
      extraServers.push(api);
      return api;
    },

    sendMessage(
      body: object = {},
      options: { api?: TestServer; installId?: string; remoteAddress?: string } = {},
    ) {
      const { api = fixture.api, installId = fixture.installId, remoteAddress } = options;
      return api.sendRequest({
        method: 'POST',
        url: '/assistant',
        headers: { [installIdHeader]: installId },
        remoteAddress,
        payload: { barcode: cookies.barcode, message: '¿Sirve para la lonchera?', ...body },
      });
    },

    installId: randomUUID(),
  };

  beforeAll(async () => {
    fixture.database = await createTestDatabase();
    for (const record of [cookies, ...alternatives]) await saveProduct(fixture.database.pool, record);
    fixture.model = await startChatCompletionsServer();
    fixture.api = await createTestServer(fixture.database, { assistant: fixture.createAssistant() });
  });
  beforeEach(async () => {
    fixture.model.setReply(modelReply);
    fixture.model.requests.length = 0;
    await fixture.database.pool.query('DELETE FROM daily_counters');
  });
  afterEach(() => Promise.all(extraServers.splice(0).map((api) => api.close())));
  afterAll(async () => {
    await fixture.model.close();
    await fixture.api.close();
    await fixture.database.drop();
  });
  return fixture;
}
