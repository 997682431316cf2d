import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../dev/fakes/node/getChromiumLaunchOptions';

const port = process.env.E2E_PORT ?? '8082';
const baseURL = `http://localhost:${port}`;

/** Returns a time zone in which the current hour is 12, so that no flow runs across midnight. */
function getNoonTimeZone() {
  // In an Etc/GMT name, a positive number is the hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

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
    timezoneId: getNoonTimeZone(),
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
