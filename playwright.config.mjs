import { defineConfig } from '@playwright/test';
import { launchOptions } from './tests/browser/support/chromium.mjs';

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.journey.mjs',
  globalSetup: './tests/browser/support/prepare.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // With no GPU, every frame of a sliding sheet is costly.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
