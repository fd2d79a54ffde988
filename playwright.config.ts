import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_PORT = 8090;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export function createPreviewServer(port: number, expoFlags = '') {
  return {
    command: `npx expo start dev --port ${port} ${expoFlags}`,
    url: `http://127.0.0.1:${port}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: true,
    timeout: 180_000,
  };
}

export default defineConfig({
  globalSetup: './e2e/buildPreviewBundle.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: LARGE_VIEWPORT,
    actionTimeout: 20_000,
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: 'e2e/*.spec.ts' },
    { name: 'screenshots-390', testDir: 'e2e/screenshots' },
    { name: 'screenshots-320', testDir: 'e2e/screenshots', use: { viewport: SMALL_VIEWPORT } },
    { name: 'screenshots-large-text', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    createPreviewServer(PREVIEW_PORT),
    {
      command: 'npm run emulators',
      url: 'http://127.0.0.1:9402/demo-splitline/us-central1/appleSignInRedirect',
      reuseExistingServer: true,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
  ],
});
