import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  IMAGE_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalTeardown: './e2e/support/globalTeardown.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'dev/apiUrl', value: API_URL }] }],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: '390x844', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: '375x667',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 375, height: 667 } },
    },
    {
      name: '320x568',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: [
    {
      command: 'npx tsx dev/main.ts',
      cwd: 'server',
      url: `${API_URL}/health`,
      timeout: 180_000,
      env: {
        PORT: String(API_PORT),
        PREVIEW_PORT: String(PREVIEW_PORT),
        DATABASE_URL,
        IMAGE_DIRECTORY,
        ANALYSIS_TIMEOUT_MS: '10000',
        VISION_MODEL_URL: '',
      },
    },
    {
      command: `npx serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
