import {defineConfig} from '@playwright/test';

import type {TestOptions} from './e2e/support/fixtures';
import baseConfig from './playwright.config';

const ENGLISH = {language: 'en', locale: 'en-US'} as const;
const ARABIC = {language: 'ar', locale: 'ar-KW'} as const;
const NARROW_VIEWPORT = {width: 320, height: 640};
const LARGE_TEXT = {fontScale: 1.3, viewport: {width: 360, height: 740}};

export default defineConfig<TestOptions>(baseConfig, {
  testMatch: '**/e2e/screenshots/*.spec.ts',
  outputDir: 'test-results/screenshots',
  projects: [
    {name: 'en-light', use: {...ENGLISH, colorScheme: 'light'}},
    {name: 'en-dark', use: {...ENGLISH, colorScheme: 'dark'}},
    {name: 'ar-light', use: {...ARABIC, colorScheme: 'light'}},
    {name: 'ar-dark', use: {...ARABIC, colorScheme: 'dark'}},
    {name: 'en-narrow', use: {...ENGLISH, colorScheme: 'light', viewport: NARROW_VIEWPORT}},
    {name: 'ar-narrow', use: {...ARABIC, colorScheme: 'light', viewport: NARROW_VIEWPORT}},
    {name: 'en-large-text', use: {...ENGLISH, ...LARGE_TEXT, colorScheme: 'light'}},
    {name: 'ar-large-text', use: {...ARABIC, ...LARGE_TEXT, colorScheme: 'light'}},
  ],
});
