import type { AppServices } from '@pilas/app/src/services/types';

export const deviceCallPrefix = '[device] ';

function logDeviceCall(...words: string[]): void {
  console.info(deviceCallPrefix + words.join(' '));
}

/** Writes each call that a browser cannot perform or show to the console, where tests read it. */
export function createLoggedDeviceCalls({ playBeep }: Pick<AppServices, 'playBeep'>) {
  return {
    playBeep() {
      logDeviceCall('playBeep');
      playBeep();
    },
    vibrate: (vibration) => logDeviceCall('vibrate', vibration),
    setNativeTheme: (preference) => logDeviceCall('setNativeTheme', preference),
    shareText: async (text) => logDeviceCall('shareText', text),
    openUrl: async (url) => logDeviceCall('openUrl', url),
    openSystemSettings: async () => logDeviceCall('openSystemSettings'),
    clearImageCache: async () => logDeviceCall('clearImageCache'),
  } satisfies Partial<AppServices>;
}
