import { defineConfig } from '@playwright/test';
import { TEST_ENVIRONMENT } from './dev/environments';
import { findChromium } from './dev/tooling/prerequisites';

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: 'tsconfig.json',
  globalSetup: './test/e2e/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${TEST_ENVIRONMENT.ports.web}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // After a transport error the Firestore SDK probes a Google host. Only loopback resolves.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
});
