import { defineConfig } from '@playwright/test';

import { DEV_PORTS, LOOPBACK_HOST } from './dev/addresses';
import { findChromium } from './scripts/stack/prerequisites';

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
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 400_000 },
  ],
});
