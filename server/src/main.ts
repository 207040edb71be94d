import { createModelAssistant } from './assistant/model-assistant.ts';
import { buildServer } from './build-server.ts';
import { runCommand } from './command.ts';
import { loadConfig } from './config.ts';
import { createModelExtractor } from './contributions/model-extractor.ts';
import { assertMigrated } from './database/migrations.ts';
import { connectDatabase } from './database/pool.ts';
import { serveUntilSignal } from './http/serve.ts';
import { createModelClient } from './model/model-client.ts';

await runCommand(async () => {
  const config = loadConfig();
  const pool = await connectDatabase(config.databaseUrl);
  await assertMigrated(pool);

  const { modelBaseUrl, modelApiKey, extractorModel, assistantModel } = config;
  const modelClient = modelBaseUrl ? createModelClient({ baseUrl: modelBaseUrl, apiKey: modelApiKey }) : null;
  const extractor =
    modelClient && extractorModel ? createModelExtractor(modelClient, extractorModel) : undefined;
  const assistant =
    modelClient && assistantModel ? createModelAssistant(modelClient, assistantModel) : undefined;

  const server = await buildServer({ config, pool, extractor, assistant });
  await serveUntilSignal(server, pool, config);
});
