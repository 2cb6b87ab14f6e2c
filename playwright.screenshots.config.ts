import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

/** Runs the scenes in e2e/screenshots once for each language. */
export default defineConfig({
  ...baseConfig,
  testMatch: '*.scenes.ts',
  projects: [
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'hr', use: { locale: 'hr-HR' } },
  ],
});
