import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser, Locator, Page } from 'playwright-core';
import { billingStorageKey } from '../../../dev/billing/stored-billing.ts';
import { deviceCallPrefix } from '../../../dev/browser/device-calls.ts';
import type {} from '../../../dev/browser/local-database.ts';
import type { FakeStoreState } from '../../fakes/fake-billing.ts';
import { launchBrowser } from '../../launch-browser.ts';
import { controlApiNetwork, type ApiNetwork } from './api-network.ts';
import { createCameraVideo, updateCameraVideo } from './camera-video.ts';
import type { InstallOptions, InstallUrls, Theme } from './install-options.ts';
import { collectPageErrors } from './page-errors.ts';
import { emulatePhoneScreen, type ScreenWidth } from './phone-screen.ts';
import { createTranslator, type Translator } from './translator.ts';

/** The app on one phone, with its own storage, camera and store account. */
export interface Install extends ApiNetwork {
  page: Page;
  t: Translator;
  pageErrors: string[];
  /** Calls of device services, such as "playBeep", "vibrate success" and "openUrl URL". */
  deviceCalls: string[];
  /** Finds a button of the focused screen by its exact accessible name. */
  getButton(name: string | RegExp): Locator;
  /** Finds visible text. A screen below the focused one does not match. */
  getText(text: string | RegExp): Locator;
  openTab(name: 'Scanner' | 'History' | 'Search' | 'Settings'): Promise<void>;
  /** Types `barcode` in Scanner's manual entry field and submits it. */
  enterBarcode(barcode: string): Promise<void>;
  /** Puts an EAN-13 or EAN-8 in front of the camera until the next call. Null removes it. */
  showBarcode(barcode: string | null): Promise<void>;
  /** Changes the fake store. The app reads a changed subscription after `restartApp`. */
  updateStore(changes: Partial<FakeStoreState>): Promise<void>;
  /** Relaunches the app with its stored data. */
  restartApp(): Promise<void>;
  setTheme(theme: Theme): Promise<void>;
  setWidth(width: ScreenWidth): Promise<void>;
  close(): Promise<void>;
}

const locales = { es: 'es-CO', en: 'en-US' };
const actionTimeoutMs = 30_000;

async function openPhonePage(browser: Browser, origin: string, options: InstallOptions): Promise<Page> {
  const { language = 'en', theme = 'light', camera = 'granted', pixelRatio = 1 } = options;
  const { isSubscribed, purchaseOutcome, isReachable } = options;
  const storeState = JSON.stringify({ isSubscribed, purchaseOutcome, isReachable });
  const context = await browser.newContext({
    locale: locales[language],
    timezoneId: 'America/Bogota',
    colorScheme: theme,
    reducedMotion: 'reduce',
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage: [{ name: billingStorageKey, value: storeState }] }],
    },
  });
  context.setDefaultTimeout(actionTimeoutMs);
  // Chromium denies every permission that is not in the granted list.
  if (camera !== 'undecided') await context.grantPermissions(camera === 'granted' ? ['camera'] : []);
  return context.newPage();
}

function collectDeviceCalls(page: Page): string[] {
  const deviceCalls: string[] = [];
  page.on('console', (message) => {
    const text = message.text();
    if (text.startsWith(deviceCallPrefix)) deviceCalls.push(text.slice(deviceCallPrefix.length));
  });
  return deviceCalls;
}

async function passOnboarding({ page, t, getButton }: Install): Promise<void> {
  await getButton(t('onboarding.skip')).click();
  await getButton(t('onboarding.accept')).click();
  await page.getByRole('textbox', { name: t('scanner.manualEntry') }).waitFor();
}

/** Launches the app in a new browser: the camera video is an option of the Chromium process. */
export async function openInstall(urls: InstallUrls, options: InstallOptions = {}): Promise<Install> {
  const { language = 'en', width = 390, fontScale = 1, isOnboarded = true } = options;
  const videoDirectory = await mkdtemp(path.join(tmpdir(), 'pilas-camera-'));
  const videoPath = path.join(videoDirectory, 'camera.y4m');
  await createCameraVideo(videoPath);
  const browser = await launchBrowser([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
    '--autoplay-policy=no-user-gesture-required',
  ]);
  const page = await openPhonePage(browser, urls.webBuildUrl, options);
  const session = await page.context().newCDPSession(page);
  const t = await createTranslator(language);

  const install: Install = {
    ...(await controlApiNetwork(page.context(), urls.apiUrl)),
    page,
    t,
    pageErrors: await collectPageErrors(page),
    deviceCalls: collectDeviceCalls(page),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getText: (text) =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true })
        .first(),
    openTab: (name) => page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click(),
    async enterBarcode(barcode) {
      await page.getByRole('textbox', { name: t('scanner.manualEntry') }).fill(barcode);
      await install.getButton(t('scanner.submitCode')).click();
    },
    showBarcode: (barcode) => updateCameraVideo(videoPath, barcode),
    updateStore: (changes) => page.evaluate((state) => window.fakeBilling.updateState(state), changes),
    async restartApp() {
      await page.evaluate(async () => void (await window.waitForIdleDatabase()));
      await page.reload();
    },
    setTheme: (colorScheme) => page.emulateMedia({ colorScheme }),
    setWidth: (newWidth) => emulatePhoneScreen(page, session, newWidth),
    async close() {
      await browser.close();
      await rm(videoDirectory, { recursive: true, force: true });
    },
  };

  try {
    await install.setWidth(width);
    const query = { apiUrl: urls.apiUrl, fontScale: String(fontScale), billingControl: 'hidden' };
    await page.goto(`${urls.webBuildUrl}/?${new URLSearchParams(query)}`);
    if (isOnboarded) await passOnboarding(install);
    return install;
  } catch (cause) {
    await install.close();
    throw new Error(['The app did not start.', String(cause), ...install.pageErrors].join('\n'), { cause });
  }
}
