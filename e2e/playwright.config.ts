import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  // Drawing 3D without a graphics card is slow, more so on a busy machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
