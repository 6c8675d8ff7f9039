import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: Math.max(3, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testDir: 'tests/app' },
    { name: 'install', testDir: 'tests/install', timeout: 900_000 },
    { name: 'corpus', testDir: 'tests/corpus', timeout: 1_800_000 },
  ],
});
