import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import type {Page} from '@playwright/test';

import {ROOT_DIRECTORY} from './paths';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const FRAME_INTERVAL_MS = 150;
const MAX_FRAME_COUNT = 8;
// Escape stands in for Android's back button, and makes the browser draw focus rings.
const SCREENSHOT_OPTIONS = {
  style: '#panel, .notification-shade { display: none } :focus-visible { outline: none }',
};

/** Gives `page` the insets of a phone with a notch and a home indicator. */
export async function emulateSafeArea(page: Page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {insets: {top: 44, bottom: 28}});
}

/**
 * Captures frames until two consecutive ones are identical. A skeleton or a spinner never settles,
 * so the last frame is returned after MAX_FRAME_COUNT frames.
 */
async function captureSettledFrame(page: Page) {
  let previousFrame = await page.screenshot(SCREENSHOT_OPTIONS);
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot(SCREENSHOT_OPTIONS);
    if (frame.equals(previousFrame)) {
      break;
    }
    previousFrame = frame;
  }
  return previousFrame;
}

/** Writes screenshots/<fileName> once the fonts and images of `page` are loaded and it is still. */
export async function writeScreenshot(page: Page, fileName: string) {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
  );
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  await mkdir(path.dirname(outputPath), {recursive: true});
  await writeFile(outputPath, await captureSettledFrame(page));
}
