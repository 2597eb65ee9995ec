import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) => CHROMIUM_COMMANDS.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`none of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

const screenWidth = Number(process.env.SCREEN_WIDTH ?? 390);

export default defineConfig({
  globalSetup: './dev/harness/startPreview.ts',
  outputDir: 'screenshots/failures',
  timeout: 300_000,
  expect: { timeout: 60_000 },
  workers: 1,
  reporter: 'list',
  use: {
    viewport: { width: screenWidth, height: Math.round((screenWidth * 844) / 390) },
    hasTouch: true,
    colorScheme: 'dark',
    // The app takes its default units from the locale.
    locale: process.env.UNITS === 'metric' ? 'en-IE' : 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.scenarios.ts',
      // Without a GPU, every frame of an animation over the map is slow.
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
