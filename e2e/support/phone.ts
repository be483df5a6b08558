/** Controls the phone that the preview simulates. */
import type {Page} from '@playwright/test';

// The same height as in dev/keyboard.ts.
export const KEYBOARD_HEIGHT = 300;

/** Starts the app on the screen at `path`, signed in if `token` is given. */
export async function openApp(page: Page, path = '/', token?: string) {
  if (token) {
    await page.addInitScript(value => {
      // Only once, so that a restart after sign-out does not sign in again.
      if (window === window.top && !sessionStorage.getItem(value)) {
        sessionStorage.setItem(value, 'applied');
        localStorage.setItem('dev.token', value);
        localStorage.setItem('dev.clearQueryCache', 'true');
      }
    }, token);
  }
  await page.goto(path);
}

/** Opens the screen at `path` in the running app, as a link does. */
export async function openLink(page: Page, path: string) {
  await page.evaluate(url => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Makes a focused input open the preview's keyboard, from the next page load. */
export async function simulateKeyboard(page: Page) {
  await page.addInitScript(() =>
    localStorage.setItem(
      'dev.switches',
      JSON.stringify({state: {showsKeyboard: true}, version: 0}),
    ),
  );
}

/** Makes every request to the server fail, as it does without a network. */
export async function disconnectNetwork(page: Page, apiUrl: string) {
  await page.route(`${apiUrl}/**`, route => route.abort('internetdisconnected'));
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
}

export async function reconnectNetwork(page: Page, apiUrl: string) {
  await page.unroute(`${apiUrl}/**`);
}

/** Leaves the requests that match `urlPattern` unanswered, which keeps a screen loading. */
export async function stallRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, () => undefined);
}

/** Answers the requests that match `urlPattern` with status 500. */
export async function failRequests(page: Page, urlPattern: string) {
  await page.route(urlPattern, route =>
    route.fulfill({status: 500, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
}

/** Waits until the offline cache holds `text`. */
export async function waitUntilCached(page: Page, text: string) {
  await page.waitForFunction(
    value => Object.values(localStorage).some(item => item.includes(value)),
    text,
  );
}
