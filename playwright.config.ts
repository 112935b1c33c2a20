import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './tools/serve/chromium';

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 8090}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    locale: 'es-ES',
    timezoneId: 'Europe/Madrid',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: 'npm run -s serve',
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
