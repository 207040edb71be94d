// Starts the API and Expo. Command-line arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { runCommand } from '@pilas/server/command';
import { loadConfig, readEnvironment } from '@pilas/server/config';
import { serveUntilSignal } from '@pilas/server/http/serve';
import { buildDevServer, testModeratorPassword } from './build-dev-server.ts';
import { getDatabaseUrl } from './database-url.ts';
import { devDirectory, expoCliPath, getExpoEnvironment } from './expo-cli.ts';
import { prepareDatabase } from './prepare-database.ts';
import { sampleBarcodes } from './sample-catalog/sample-barcodes.ts';

function printInstructions(apiPort: string, moderatorPassword: string | undefined): void {
  const password = moderatorPassword ? 'MODERATOR_PASSWORD' : testModeratorPassword;
  console.log(`
API         http://localhost:${apiPort}
Moderation  http://localhost:${apiPort}/moderation (password: ${password})

Barcodes of the sample catalog:
  ${sampleBarcodes.filledCookies}  cookies with three seals, allergens and alternatives
  ${sampleBarcodes.excellent}  rated excellent
  ${sampleBarcodes.fiveSeals}  all five seals
  ${sampleBarcodes.incomplete}  incomplete data
  ${sampleBarcodes.unknown}  not found, to try a contribution
`);
}

/** Expo owns the terminal and reads Ctrl-C as a key press, so either process ends when the other does. */
function startExpo(variables: Record<string, string | undefined>): void {
  const expo = spawn(process.execPath, [expoCliPath, 'start', '--go', ...process.argv.slice(2)], {
    cwd: devDirectory,
    env: { ...getExpoEnvironment(), ...variables },
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => expo.kill());
}

await runCommand(async () => {
  const environment = readEnvironment();
  // A phone reaches the API over the local network.
  const config = loadConfig({ HOST: '0.0.0.0', ...environment, DATABASE_URL: getDatabaseUrl() });
  const pool = await prepareDatabase(config.databaseUrl);
  const server = await buildDevServer({ config, pool });
  await serveUntilSignal(server, pool, config);

  const apiPort = new URL(server.listeningOrigin).port;
  printInstructions(apiPort, config.moderatorPassword);
  startExpo({ EXPO_PUBLIC_API_URL: environment.EXPO_PUBLIC_API_URL, EXPO_PUBLIC_API_PORT: apiPort });
});
