import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: 0,
  // WebGL is rendered in software, so more workers only slow each other down.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1180, height: 820 },
    hasTouch: true,
    // The store's currency follows the region, and most demo frames are priced in US dollars.
    locale: 'en-US',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    // The same tours of every screen: `captureSizes` writes pictures only in the second project.
    { name: 'accessibility', testMatch: '**/*.screenshots.ts' },
    { name: 'screenshots', testMatch: '**/*.screenshots.ts', timeout: 600_000 },
  ],
});
