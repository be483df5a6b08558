import type {Page} from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}
