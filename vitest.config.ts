import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts', 'bench/**/*.test.ts'], testTimeout: 30_000 } },
      'server/vitest.config.ts',
      { test: { name: 'dev', include: ['dev/**/*.test.ts'], testTimeout: 60_000 } },
      'test/e2e/vitest.config.ts',
    ],
  },
});
