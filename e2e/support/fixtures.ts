import {type APIRequestContext, expect, test as baseTest} from '@playwright/test';
import {createInstance, type TFunction} from 'i18next';

import {resources} from '../../src/i18n/resources';
import {isolateDirection} from '../../src/utils/text';
import {runWithApiServer, STARTUP_TIMEOUT_MS} from './apiServer';
import {emulateSafeArea, writeScreenshot} from './screenshot';

export interface TestOptions {
  /** Whether the database holds the demo data when the test starts. */
  demoData: boolean;
  /** The phone's text size setting, where 1 is the default size. */
  fontScale: number;
  /** The language of the screenshot project. */
  language: 'en' | 'ar';
}

interface TestFixtures {
  /** Sends requests to this worker's API server. */
  api: APIRequestContext;
  /** Writes screenshots/<name>.<project>.png. */
  saveScreenshot: (name: string) => Promise<void>;
  /** Translates a key of the app into `language`. */
  t: TFunction;
  resetServer: void;
}

interface WorkerFixtures {
  /** The address of this worker's API server. */
  apiUrl: string;
}

export const test = baseTest.extend<TestOptions & TestFixtures, WorkerFixtures>({
  demoData: [false, {option: true}],
  fontScale: [1, {option: true}],
  language: ['en', {option: true}],

  apiUrl: [({}, use) => runWithApiServer(use), {scope: 'worker', timeout: 2 * STARTUP_TIMEOUT_MS}],

  baseURL: ({}, use) => use(process.env.PREVIEW_URL),

  api: async ({apiUrl, playwright}, use) => {
    const api = await playwright.request.newContext({baseURL: apiUrl});
    await use(api);
    await api.dispose();
  },

  resetServer: [
    async ({api, demoData}, use) => {
      await expect(await api.post('/dev/reset', {data: {demoData}})).toBeOK();
      await use();
    },
    {auto: true},
  ],

  context: async ({apiUrl, baseURL, context, fontScale}, use) => {
    await context.addInitScript(
      settings => {
        // The script also runs in blank pages and in the payment gateway's frame.
        if (location.origin === settings.baseURL) {
          localStorage.setItem('dev.apiUrl', settings.apiUrl);
          localStorage.setItem('dev.fontScale', String(settings.fontScale));
        }
      },
      {apiUrl, baseURL, fontScale},
    );
    const pageErrors: string[] = [];
    context.on('weberror', webError => {
      const error = webError.error();
      pageErrors.push(error.stack || error.message);
    });

    await use(context);

    expect(pageErrors, 'Uncaught errors in the page').toEqual([]);
  },

  t: async ({language}, use) => {
    const i18next = createInstance({resources, lng: language, interpolation: {escapeValue: false}});
    const t = await i18next.init();
    i18next.services.formatter?.add('isolate', isolateDirection);
    await use(t);
  },

  saveScreenshot: async ({page}, use, testInfo) => {
    await emulateSafeArea(page);
    await use(name => writeScreenshot(page, `${name}.${testInfo.project.name}.png`));
  },
});

export {expect};
