import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': join(import.meta.dirname, 'apps/staff') } },
  test: {
    include: ['{apps,packages,simulation,formats}/**/*.test.ts'],
    globalSetup: 'apps/server/testing/build.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 }, requireAssertions: true },
  },
});
