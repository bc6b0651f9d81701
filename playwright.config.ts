import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const port = Number(process.env.TEST_PORT ?? 8090);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 8),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    url: baseURL,
  },
});
