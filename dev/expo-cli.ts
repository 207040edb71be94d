import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const devDirectory = fileURLToPath(new URL('.', import.meta.url));

export const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Without EXPO_OFFLINE, the Expo CLI exits when it cannot reach Expo's servers. EXPO_OFFLINE=0 overrides it. */
export function getExpoEnvironment(): NodeJS.ProcessEnv {
  return { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1' };
}
