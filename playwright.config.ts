import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PORT = 8090;
/** A dev server that is already running, such as http://localhost:8081. Without it, Playwright starts its own. */
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // The simulator's overnight trip is at 02:14, which a change to summer time skips.
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.scenarios.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        url: `http://localhost:${PORT}/status`,
        timeout: 120_000,
        env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      },
});
