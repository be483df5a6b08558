import {fillField, pressButton} from '../support/controls';
import {expect, test} from '../support/fixtures';
import {createOwnership} from '../support/packages';
import {openApp} from '../support/phone';
import {createBooking, createSession, createStaffUser} from '../support/server';
import {openSheet} from '../support/sheets';
import {createTournamentWithEntries} from '../support/staffTournaments';

test('account screens', async ({api, page, saveScreenshot, t}) => {
  await openApp(page, '/profile', (await createStaffUser(api)).token);

  const screens = [
    ['details', 'account.details.title', 'account.details.dobHint'],
    ['add-email', 'account.email.label', 'account.email.addTitle'],
    ['about', 'account.about.title', 'account.about.notices'],
    ['deletion-refused', 'account.deletion.title', 'refusals.last_staff'],
  ];
  for (const [name, rowKey, contentKey] of screens) {
    await page.getByRole('button', {name: t(rowKey)}).click();
    await expect(page.getByText(t(contentKey))).toBeVisible();
    await saveScreenshot(`account/${name}`);
    await pressButton(page, t('common.back'));
  }

  await pressButton(page, new RegExp(`^${t('account.phone.label')}`));
  await fillField(page, t('auth.phone.label'), '6601 9988');
  await saveScreenshot('account/change-phone');
  await pressButton(page, t('auth.signIn.submit'));
  await expect(page.getByText(t('auth.code.title'))).toBeVisible();
  await saveScreenshot('account/code');
});

test('deletion with refunds and losses', async ({api, page, saveScreenshot, t}) => {
  const {captain} = await createTournamentWithEntries(api, 5000);
  const activity = {
    titleEn: 'Padel night '.repeat(10).trim(),
    titleAr: 'أمسية بادل '.repeat(11).trim(),
  };
  await createBooking(
    api,
    captain.token,
    (await createSession(api, {activity, startsInMinutes: 600})).id,
  );
  await createOwnership(api, captain.id);
  await openApp(page, '/account/delete', captain.token);

  await expect(page.getByText(t('account.deletion.heading'))).toBeVisible();
  await saveScreenshot('account/deletion');
  await openSheet(page, t('account.deletion.action'));
  await saveScreenshot('account/deletion-sheet');
});
