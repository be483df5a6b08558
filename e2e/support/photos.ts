import path from 'node:path';

import type {Page} from '@playwright/test';

import {ROOT_DIRECTORY} from './paths';

/** Presses the button `buttonName` and picks the app's default covers named in `coverNames`. */
export async function choosePhotos(page: Page, buttonName: string, coverNames: string[]) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName}).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(
    coverNames.map(name => path.join(ROOT_DIRECTORY, `src/assets/covers/${name}.jpg`)),
  );
}
