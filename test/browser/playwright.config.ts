import { defineConfig } from '@playwright/test';
import { fromRoot } from '../../dev/paths';
import { chromiumOptions } from './support/chromium';
import { PHONE_BROWSER } from './support/install';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: fromRoot('test-results/browser'),
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    ...PHONE_BROWSER,
    screenshot: 'only-on-failure',
  },
});
