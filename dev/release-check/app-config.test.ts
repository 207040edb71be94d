import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { expoCliPath, getExpoEnvironment } from '../expo-cli.ts';

const resolvedConfig = JSON.parse(
  execFileSync(process.execPath, [expoCliPath, 'config', '--type', 'introspect', '--json'], {
    cwd: new URL('../../app', import.meta.url),
    env: getExpoEnvironment(),
    encoding: 'utf8',
  }),
);
const { infoPlist, privacyManifests } = resolvedConfig.ios;
const { manifest } = resolvedConfig._internal.modResults.android.manifest;

function listAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

it('asks iOS for the camera only', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
});

it('declares no iOS background mode', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

it('requires HTTPS on iOS outside the local network', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('declares no tracking in the iOS privacy manifest', () => {
  expect(privacyManifests.NSPrivacyTracking).toBe(false);
});

it('requests the camera as its only Android runtime permission', () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

it('removes the microphone, overlay and storage permissions that Android libraries add', () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('keeps the data out of Android backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
