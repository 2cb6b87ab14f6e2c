import { defineConfig } from '@playwright/test';

import { API_URL, APP_URL, findChromium, PORTS } from './e2e/support/environment';

const isCi = Boolean(process.env.CI);
const SERVER_START_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  // The specs share one server, whose feed outage and traffic status they change.
  workers: 1,
  forbidOnly: isCi,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zagreb',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: 'server',
      command: 'npm run e2e:server',
      url: `${API_URL}/health`,
      reuseExistingServer: !isCi,
      timeout: SERVER_START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 5_000 },
    },
    {
      name: 'app',
      command: `npm run e2e:app -- --listen tcp://localhost:${PORTS.app}`,
      url: APP_URL,
      timeout: SERVER_START_TIMEOUT_MS,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
