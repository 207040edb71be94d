import { CommandError, runCommand } from './command.ts';
import { loadConfig } from './config.ts';
import { assertMigrated } from './database/migrations.ts';
import { connectDatabase } from './database/pool.ts';
import { publishRulesFile } from './reference-data/publish-rules.ts';
import { getCurrentScoringRules } from './reference-data/scoring-rules-repository.ts';

await runCommand(async () => {
  const [action, filePath] = process.argv.slice(2);
  const pool = await connectDatabase(loadConfig().databaseUrl);
  await assertMigrated(pool);

  if (action === 'show') {
    console.log(JSON.stringify(await getCurrentScoringRules(pool), null, 2));
  } else if (action === 'publish' && filePath) {
    const { version } = await publishRulesFile(pool, filePath);
    console.log(`Published version ${version}. Running API processes now rescore the stored products.`);
  } else {
    throw new CommandError('Usage: npm run rules -- show, or npm run rules -- publish FILE');
  }
  await pool.end();
});
