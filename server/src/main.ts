import { buildServer } from './build-server.ts';
import { runCommand } from './command.ts';
import { loadConfig } from './config.ts';
import { assertMigrated } from './database/migrations.ts';
import { connectDatabase } from './database/pool.ts';
import { serveUntilSignal } from './http/serve.ts';

await runCommand(async () => {
  const config = loadConfig();
  const pool = await connectDatabase(config.databaseUrl);
  await assertMigrated(pool);
  const server = await buildServer({ config, pool });
  await serveUntilSignal(server, pool, config);
});
