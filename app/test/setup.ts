// The afterEach below unmounts at once; the library's own waits first, and timers then fire outside act().
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { resetFakeCamera } from './fakeCamera';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Animations end at once; a repeating one would otherwise run a frame for every millisecond of a test.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-camera', () => require('./fakeCamera').expoCameraMock);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));
jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: 'en' }];
  return { getLocales, useLocales: getLocales };
});

configure({ asyncUtilTimeout: 15_000 });

// The cache's garbage collection timers would otherwise keep the Jest worker alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (interval) => clearInterval(interval),
});

// Query results then arrive inside the act() call that caused them, not in a later timer.
notifyManager.setScheduler(queueMicrotask);

beforeEach(resetFakeCamera);
afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
});
