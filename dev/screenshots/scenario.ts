import type { ApiServer } from '../../test/e2e/support/api-server.ts';
import type { InstallOptions } from '../../test/e2e/support/install-options.ts';
import type { Install } from '../../test/e2e/support/install.ts';

export interface CaptureOptions {
  /** Extends the viewport until nothing on the screen scrolls vertically. */
  isFullLength?: boolean;
  /** Runs before the screenshot of each theme and width. It restores a state that expires, such as a toast. */
  prepareState?(): Promise<unknown>;
}

export interface ScenarioInstall extends Install {
  /** Saves the current screen in every selected theme and width. `stateName` is in kebab-case. */
  capture(stateName: string, options?: CaptureOptions): Promise<void>;
}

export interface ScenarioContext {
  server: ApiServer;
  /** Opens a new install in the language that is being rendered. */
  openInstall(
    options?: Omit<InstallOptions, 'language' | 'theme' | 'width' | 'fontScale'>,
  ): Promise<ScenarioInstall>;
}

/** Each file in scenarios/ exports one as `scenario`. It runs once for each language, on a new database. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
