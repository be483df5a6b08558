import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {test as baseTest} from './fixtures';
import {openLink} from './phone';
import {closeSheet, openSheet} from './sheets';

/** Returns one line for each element of the app that has a serious or critical violation. */
async function findSeriousViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .include('#phone')
    // Saves a blank page per run. It skips cross-origin frames, and the only one is the bank's.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Runs axe over the app. Every `…Key` parameter is a translation key. */
class AccessibilityAudit {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** Checks the open screen once it has loaded and shows the text of `contentKey`. */
  async checkScreen(contentKey: string) {
    const content = this.page.getByText(this.t(contentKey)).filter({visible: true});
    await expect(content.first()).toBeVisible();
    await this.checkLoadedContent(contentKey);
  }

  async checkLinkedScreen(path: string, contentKey: string) {
    await openLink(this.page, path);
    await this.checkScreen(contentKey);
  }

  /** Checks the screen that the button `buttonKey` opens. */
  async checkNextScreen(buttonKey: string, contentKey: string) {
    await this.page.getByRole('button', {name: this.t(buttonKey)}).click();
    await this.checkScreen(contentKey);
  }

  async checkTab(tabKey: string) {
    await this.page.getByRole('tab', {name: this.t(tabKey)}).click();
    await this.checkLoadedContent(tabKey);
  }

  /** Checks the sheet that the button `buttonKey` opens, then closes it. */
  async checkSheet(buttonKey: string) {
    await openSheet(this.page, this.t(buttonKey));
    await this.checkLoadedContent(buttonKey);
    await closeSheet(this.page);
  }

  private async checkLoadedContent(label: string) {
    const skeletons = this.page.getByRole('progressbar', {name: this.t('common.loading')});
    await expect(skeletons).toHaveCount(0);
    expect.soft(await findSeriousViolations(this.page), `Violations at ${label}`).toEqual([]);
  }
}

export const test = baseTest.extend<{audit: AccessibilityAudit}>({
  audit: ({page, t}, use) => use(new AccessibilityAudit(page, t)),
});
