import type {Page} from '@playwright/test';

import {pressButton} from '../support/controls';
import {expect, test} from '../support/fixtures';
import {failRequests, openApp, stallRequests} from '../support/phone';
import {createStaffUser, DEMO_PHONES, getToken} from '../support/server';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', {name}).evaluate(heading => heading.scrollIntoView());
}

test.describe('with sales', () => {
  test.use({demoData: true});

  test('reports and the audit log', async ({api, page, saveScreenshot, t}) => {
    await openApp(page, '/staff/reports', await getToken(api, DEMO_PHONES.mishari));
    await expect(page.getByText(t('reports.byDay'))).toBeVisible();
    await saveScreenshot('reports/week');

    await page.getByRole('radio', {name: t('reports.period.last30Days')}).click();
    await scrollToHeading(page, t('reports.byDay'));
    await saveScreenshot('reports/month');

    await scrollToHeading(page, t('progress.byCategory'));
    await saveScreenshot('reports/breakdown');

    await scrollToHeading(page, t('reports.topActivities'));
    await saveScreenshot('reports/top-activities');

    const responsePromise = page.waitForResponse('**/staff/audit-entries*');
    await pressButton(page, t('reports.audit.title'));
    await responsePromise;
    await saveScreenshot('reports/audit-log');
  });
});

test('report states', async ({api, apiUrl, page, saveScreenshot, t}) => {
  const reportUrl = `${apiUrl}/staff/reports/**`;
  await stallRequests(page, reportUrl);
  await openApp(page, '/staff/reports', (await createStaffUser(api)).token);
  await expect(page.getByRole('heading', {name: t('reports.title')})).toBeVisible();
  await saveScreenshot('reports/loading');

  await failRequests(page, reportUrl);
  await page.getByRole('radio', {name: t('reports.period.today')}).click();
  await expect(page.getByText(t('failures.server'))).toBeVisible();
  await saveScreenshot('reports/error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('reports.empty.title'))).toBeVisible();
  await saveScreenshot('reports/empty');

  await pressButton(page, t('reports.audit.title'));
  await expect(page.getByText(t('reports.audit.empty.title'))).toBeVisible();
  await saveScreenshot('reports/audit-log-empty');
});
