const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./dev/scripts/chromium');

const PORT = 4179;

module.exports = defineConfig({
  testDir: '__tests__/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `vite preview --port ${PORT} --strictPort --bypass-lock`,
    port: PORT,
  },
});
