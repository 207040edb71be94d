import type { Locator } from 'playwright-core';
import { expect, inject, it as baseIt } from 'vitest';
import { startApiServer, type ApiServer } from './api-server.ts';
import type { InstallOptions } from './install-options.ts';
import { openInstall, type Install } from './install.ts';

declare module 'vitest' {
  interface Matchers {
    /** Waits until the locator's element is visible or, after `.not`, until it is hidden or absent. */
    toBeVisible(): Promise<void>;
  }
}

expect.extend({
  async toBeVisible(locator: Locator) {
    try {
      await locator.waitFor({ state: this.isNot ? 'hidden' : 'visible' });
      return { pass: !this.isNot, message: () => '' };
    } catch (error) {
      const screen = await locator.page().locator('body').ariaSnapshot();
      return { pass: this.isNot, message: () => `${String(error)}\nScreen:\n${screen}` };
    }
  },
});

interface Fixtures {
  server: ApiServer;
  openInstall(options?: InstallOptions): Promise<Install>;
}

/** The tests of one file share a server and its database. A page error fails the test that caused it. */
export const it = baseIt.extend<Fixtures>({
  server: [
    async ({}, use) => {
      const server = await startApiServer();
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  openInstall: async ({ server }, use) => {
    const installs: Install[] = [];
    await use(async (options) => {
      const install = await openInstall({ webBuildUrl: inject('webBuildUrl'), apiUrl: server.url }, options);
      installs.push(install);
      return install;
    });
    await Promise.all(installs.map((install) => install.close()));
    expect(installs.flatMap((install) => install.pageErrors)).toEqual([]);
  },
});

export { expect };
