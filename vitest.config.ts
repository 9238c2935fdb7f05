import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'apps/server/testing/build.ts',
    projects: [
      // Loading the server afresh for each file would take a third of the run. The app's tests replace modules.
      { name: 'server', include: ['{apps/server,packages,formats}/**/*.test.ts'], isolate: false },
      { name: 'app', include: ['{apps/staff,simulation}/**/*.test.ts'] },
    ].map((project) => ({
      resolve: { alias: { '@': join(import.meta.dirname, 'apps/staff') } },
      test: {
        setupFiles: 'packages/core/src/locales/load-all.ts',
        testTimeout: 90_000,
        hookTimeout: 90_000,
        expect: { poll: { timeout: 15_000 }, requireAssertions: true },
        ...project,
      },
    })),
  },
});
