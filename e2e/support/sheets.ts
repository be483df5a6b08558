import {expect, type Page} from '@playwright/test';

export async function openSheet(page: Page, buttonName: string | RegExp) {
  await page.getByRole('button', {name: buttonName}).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}
