import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  APP_PORT,
  APP_URL,
  findChromium,
  IS_REUSING_DEV,
  SCREENSHOT_SCALE,
  SERVER_ENVIRONMENT,
} from './test/e2e/support/environment';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: SCREENSHOT_SCALE },
    },
  ],
  globalSetup: './test/e2e/support/buildBundle.ts',
  // Playwright empties this directory at start, so runs against one dev server each need their own.
  outputDir: IS_REUSING_DEV
    ? `test-results/${(process.env.E2E_RUN_ID ??= `${process.pid}`)}`
    : undefined,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: IS_REUSING_DEV ? 1 : '50%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 1200, height: 980 },
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  webServer: IS_REUSING_DEV
    ? undefined
    : {
        command: `npm run dev -- --api-port ${API_PORT} --app-port ${APP_PORT}`,
        env: SERVER_ENVIRONMENT,
        url: `${APP_URL}/preview.html`,
        timeout: 300_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
      },
});
