import fs from 'node:fs'
import path from 'node:path'
import { defineConfig } from '@playwright/test'

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) => BROWSERS.map((name) => path.join(folder, name))).find(fs.existsSync)

export default defineConfig({
  testDir: '.',
  outputDir: 'test-results',
  globalSetup: '../testing/globalSetup.cjs',
  reporter: 'list',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not the businesses' zone, so that a day or time read from the phone's zone shows up as wrong.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || onPath,
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic'],
    },
  },
})
