import { defineConfig } from '@playwright/test';
import { launchOptions } from './tests/browser/support/chromium.mjs';

/** Ample on a busy machine, yet too short for a step to pass by the app's refresh each minute. */
const STEP_MS = 45_000;

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.journey.mjs',
  globalSetup: './tests/browser/support/prepare.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 3,
  timeout: 300_000,
  expect: { timeout: STEP_MS, toPass: { timeout: STEP_MS } },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    actionTimeout: STEP_MS,
    timezoneId: 'Europe/Berlin',
    // With no GPU, every frame of a sliding sheet is costly.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
