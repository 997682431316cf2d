import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../dev/fakes/node/getChromiumLaunchOptions';

const port = process.env.E2E_PORT ?? '8082';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testMatch: '*.spec.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    navigationTimeout: 150_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: '../..',
    env: { BROWSER: 'none', CI: '1' },
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
