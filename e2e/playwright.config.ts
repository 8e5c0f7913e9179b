import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../.cache/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
});
