import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/journeys',
  outputDir: '.local/test/results',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
});
