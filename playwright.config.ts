import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, getTestDatabaseUrl } from './e2e/support/environment';
import { screenshotProjects } from './e2e/support/screenshots';

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // The preview map needs WebGL, which is software-rendered without a GPU. Compositing that way is slow.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
    },
  },
  projects: [{ name: 'e2e', testIgnore: 'screenshots/*' }, ...screenshotProjects],
  webServer: [
    {
      command: 'npm --silent --prefix server run dev',
      env: { PORT: String(API_PORT), DATABASE_URL: getTestDatabaseUrl() },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
    {
      command: `npx expo start dev --port ${APP_PORT} --no-dev --offline`,
      env: { EXPO_PUBLIC_API_URL: API_URL, CI: 'true' },
      url: `${APP_URL}/status`,
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
  ],
});
