import {defineConfig} from '@playwright/test';

import {
  CHROMIUM_LAUNCH_OPTIONS,
  PHONE_CONTEXT_OPTIONS,
} from './e2e/support/chromium';

export default defineConfig({
  testDir: `${import.meta.dirname}/e2e`,
  outputDir: `${import.meta.dirname}/build/test-results`,
  globalSetup: `${import.meta.dirname}/e2e/support/globalSetup.ts`,
  tsconfig: `${import.meta.dirname}/tsconfig.json`,
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  reporter: 'list',
  // WebGL is rendered in software, so a busy machine needs generous limits.
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {name: 'accessibility', testMatch: '*.screens.ts', use: {locale: 'pl-PL'}},
  ],
});
