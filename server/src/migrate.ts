import { runCommand } from './command.ts';
import { loadConfig } from './config.ts';
import { migrateDatabase } from './database/migrations.ts';

await runCommand(async () => {
  const appliedNames = await migrateDatabase(loadConfig().databaseUrl);
  for (const name of appliedNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
