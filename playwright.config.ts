import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/chromium';

const PORT = 8123;
const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_PHONE = { width: 390, height: 844 };

const executablePath = findChromium();

const screenshotProjects = [SMALL_PHONE, LARGE_PHONE].flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${viewport.width}-${colorScheme}`,
    testDir: 'test/e2e/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: { executablePath },
  },
  webServer: {
    command: `expo serve dev/dist --port ${PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port: PORT,
  },
  projects: [
    { name: 'journeys', testDir: 'test/e2e/journeys', use: { viewport: LARGE_PHONE } },
    ...screenshotProjects,
    {
      name: 'screenshots-320-large-text',
      testDir: 'test/e2e/screenshots',
      metadata: { fontScale: 2 },
      use: { viewport: SMALL_PHONE, deviceScaleFactor: 2 },
    },
    {
      name: 'bench',
      testDir: 'bench/screens',
      timeout: 600_000,
      use: {
        viewport: LARGE_PHONE,
        launchOptions: { executablePath, args: ['--js-flags=--jitless'] },
      },
    },
  ],
});
