import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import which from 'which';

const PORT = 4173;
const MAX_WORKER_COUNT = 4;

// PREVIEW_URL selects a preview that is already running, such as that of `npm run dev`.
const PREVIEW_URL = process.env.PREVIEW_URL;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser'].map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: 'screenBenchmark.ts', timeout: 600_000 },
  ],
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run build:preview && sirv dist/preview --port ${PORT} --quiet`,
        port: PORT,
        timeout: 600_000,
      },
});
