import type { ExpoConfig } from 'expo/config';

const identifier = 'co.pilas.app';
const brandBackground = '#1b1330';
const cameraPermission = 'Pilas usa la cámara para leer códigos de barras y fotografiar etiquetas.';

/** The union of the PrivacyInfo.xcprivacy files of React Native and the Expo modules. */
const accessedApiReasons = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** A contribution is stored with the install's ID. A shared health profile only passes through to the model. */
const isDataLinkedToInstall = { DeviceID: true, PhotosorVideos: true, OtherUserContent: true, Health: false };

const config: ExpoConfig = {
  name: 'Pilas',
  slug: 'pilas',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './locales/es.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: identifier,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'es',
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(accessedApiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: Object.entries(isDataLinkedToInstall).map(([dataType, isLinked]) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#2f2350',
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission: false, microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['es', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: brandBackground },
    ],
  ],
};

export default config;
