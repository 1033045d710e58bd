import { defineConfig } from '@playwright/test';

import { DEV_PORTS, LOOPBACK_HOST } from './dev/addresses';
import { findChromium } from './scripts/stack/prerequisites';

const executablePath = findChromium();

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 150_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${DEV_PORTS.preview}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath, args: ['--use-fake-device-for-media-stream'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', retries: process.env.CI ? 1 : 0 },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 400_000 },
    {
      name: 'bench',
      testDir: 'test/bench',
      workers: 1,
      timeout: 1_200_000,
      use: {
        actionTimeout: 120_000,
        // Like Hermes, V8 then interprets bytecode that is all compiled before the app starts.
        launchOptions: {
          executablePath,
          args: ['--js-flags=--jitless --no-lazy --no-flush-bytecode'],
        },
      },
    },
  ],
});
