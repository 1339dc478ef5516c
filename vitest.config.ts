import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': new URL('apps/mobile/src', import.meta.url).pathname } },
  oxc: { jsx: { importSource: 'preact' } },
  test: {
    // The app's .test.tsx files render screens, so they run under Jest's phone presets instead.
    include: ['packages/**/*.test.ts', 'apps/*/src/**/*.test.ts'],
    globalSetup: 'scripts/before-tests.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // A worker boots the embedded database once and keeps it for all of its files.
    isolate: false,
  },
});
