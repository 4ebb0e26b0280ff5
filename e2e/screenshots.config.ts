import {defineConfig} from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screens.ts',
  projects: [
    {name: 'pl', use: {locale: 'pl-PL'}},
    {name: 'en', use: {locale: 'en-GB'}},
  ],
});
