import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  tsconfig: '../../tsconfig.json',
  outputDir: '../../test-results',
  globalSetup: '../e2e/globalSetup.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
