import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'e2e',
    globalSetup: ['../../server/test/global-setup.ts', './global-setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
