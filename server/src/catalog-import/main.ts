import path from 'node:path';
import { parseArgs } from 'node:util';
import { CommandError, runCommand } from '../command.ts';
import { loadConfig } from '../config.ts';
import { assertMigrated } from '../database/migrations.ts';
import { connectDatabase } from '../database/pool.ts';
import { maxConcurrentBatchCount } from './batch-writer.ts';
import { importCatalog, type ImportOptions } from './import-catalog.ts';
import { formatProgress, formatSummary } from './import-counts.ts';

const usage = 'Usage: npm run catalog:import -- FILE [--all-countries]';
const progressIntervalMs = 2000;

function parseArguments(): { filePath: string; allCountries: boolean } {
  const { values, positionals } = parseArgs({
    strict: false,
    options: { 'all-countries': { type: 'boolean' } },
  });
  const { 'all-countries': allCountries = false, ...unknownOptions } = values;
  const [fileArgument, ...extraArguments] = [...positionals, ...Object.keys(unknownOptions)];
  if (
    positionals.length === 0 ||
    !fileArgument ||
    extraArguments.length > 0 ||
    typeof allCountries !== 'boolean'
  ) {
    throw new CommandError(usage);
  }
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  return { filePath: path.resolve(process.env.INIT_CWD ?? '', fileArgument), allCountries };
}

function createProgressPrinter(): ImportOptions['onProgress'] {
  let lastPrintTime = Date.now();
  return (counts, progress) => {
    if (Date.now() - lastPrintTime < progressIntervalMs) return;
    lastPrintTime = Date.now();
    console.error(formatProgress(counts, progress));
  };
}

await runCommand(async () => {
  const { filePath, allCountries } = parseArguments();
  const pool = await connectDatabase(loadConfig().databaseUrl, {
    maxConnections: maxConcurrentBatchCount,
    statementTimeoutMs: 0,
  });
  try {
    await assertMigrated(pool);
    console.error(`Importing ${filePath}`);
    const counts = await importCatalog(pool, filePath, { allCountries, onProgress: createProgressPrinter() });
    console.log(formatSummary(counts));
    // Search and alternatives need current planner statistics and a merged search index.
    if (counts.inserted + counts.updated > 0) await pool.query('VACUUM (ANALYZE) products');
  } finally {
    await pool.end();
  }
});
