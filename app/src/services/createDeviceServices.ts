import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, Share } from 'react-native';
import { devicePhotoFiles } from './devicePhotoFiles';
import { createBeepPlayer, vibrate } from './feedback';
import type { AppServices } from './types';

export function createDeviceServices(apiUrl: string): Omit<AppServices, 'billing'> {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    openDatabase: () => openDatabaseAsync('pilas.db'),
    createId: randomUUID,
    photoFiles: devicePhotoFiles,
    playBeep: createBeepPlayer(),
    vibrate,
    setNativeTheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    openSystemSettings: Linking.openSettings,
    clearImageCache: async () => {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
