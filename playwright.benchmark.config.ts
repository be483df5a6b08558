import {defineConfig} from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '**/e2e/benchmarks/*.spec.ts',
  outputDir: 'test-results/benchmarks',
  workers: 1,
  timeout: 600_000,
});
