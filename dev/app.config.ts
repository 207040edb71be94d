// Expo compiles only this file, so tsx compiles the TypeScript file that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import appConfig from '../app/app.config.ts';

/** The app's paths start with "./" and are relative to its own directory. */
const relocatedConfig: ExpoConfig = JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../app/'));

export default { ...relocatedConfig, platforms: ['ios', 'android', 'web'] } satisfies ExpoConfig;
