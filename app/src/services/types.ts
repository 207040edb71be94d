import type { SqlConnection } from '../storage/database';
import type { ThemePreference } from '../theme/colors';
import type { Billing } from './billing';
import type { PhotoFiles } from './photoFiles';

export type Vibration = 'success' | 'warning' | 'selection';

/** Everything that the app needs from the device and the network. The entry point passes it in. */
export interface AppServices {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  openDatabase(): Promise<SqlConnection>;
  createId(): string;
  billing: Billing;
  photoFiles: PhotoFiles;
  playBeep(): void;
  vibrate(vibration: Vibration): void;
  /** Applies the theme to native views such as the keyboard. */
  setNativeTheme(preference: ThemePreference): void;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  clearImageCache(): Promise<void>;
}
