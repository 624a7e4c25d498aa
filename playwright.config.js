import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './test/web/support/chromium';
import {VIEWPORTS} from './test/web/support/viewports';

const PORT = 13000;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/web',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The Firestore emulator can fail to deliver a write that commits while a listener is starting.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 240000,
  expect: {timeout: 30000},
  use: {
    baseURL,
    actionTimeout: 30000,
    viewport: VIEWPORTS.narrow,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `webpack serve --mode production --config test/web/webpack.config.js --port ${PORT}`,
    url: baseURL,
    timeout: 600000,
    reuseExistingServer: !process.env.CI,
  },
});
