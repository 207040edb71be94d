import type { Language } from '@pilas/core/language';
import type { FakeStoreState } from '../../fakes/fake-billing.ts';
import type { ScreenWidth } from './phone-screen.ts';

export type Theme = 'light' | 'dark';

export interface InstallOptions extends Partial<FakeStoreState> {
  /** The phone's language. Defaults to English. */
  language?: Language;
  /** The phone's theme. Defaults to light. */
  theme?: Theme;
  /** Defaults to 390. */
  width?: ScreenWidth;
  /** The camera permission. Defaults to granted. */
  camera?: 'granted' | 'denied' | 'undecided';
  /** Defaults to true, which passes Onboarding and stops at Scanner. */
  isOnboarded?: boolean;
  fontScale?: number;
  pixelRatio?: number;
}

export interface InstallUrls {
  webBuildUrl: string;
  apiUrl: string;
}
