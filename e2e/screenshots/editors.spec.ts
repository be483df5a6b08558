import {expect, test} from '../support/fixtures';
import {disconnectNetwork, failRequests, openApp, stallRequests} from '../support/phone';
import {choosePhotos} from '../support/photos';
import {createUser, findListing, readJson} from '../support/server';
import {closeSheet, openSheet} from '../support/sheets';

test.use({demoData: true});

function scrollToSection(page, name) {
  return page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.parentElement.parentElement.scrollIntoView());
}

test('new activity', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api, {role: 'staff'});
  await openApp(page, '/staff/activity-editor', token);
  await expect(page.getByText(t('catalogEditor.activity.about'))).toBeVisible();
  await saveScreenshot('editors/activity-new');

  const addLabel = t('catalogEditor.photos.add');
  const thirdPhoto = page.getByRole('button', {name: t('catalogEditor.photos.name', {number: 3})});
  await choosePhotos(page, addLabel, ['padel', 'yoga', 'football']);
  await expect(thirdPhoto).toBeVisible();
  await expect(page.getByLabel(t('catalogEditor.photos.uploading'))).toHaveCount(0);
  await failRequests(page, '**/staff/images');
  await choosePhotos(page, addLabel, ['boxing']);
  await expect(page.getByText(t('catalogEditor.photos.failed', {number: 4}))).toBeVisible();
  await stallRequests(page, '**/staff/images');
  await choosePhotos(page, addLabel, ['cycling']);
  await page.getByRole('button', {name: t('catalogEditor.activity.saveDraft')}).click();
  await saveScreenshot('editors/activity-uploads');

  await thirdPhoto.click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
  await saveScreenshot('editors/activity-photo-sheet');
  await page.getByRole('button', {name: t('catalogEditor.photos.remove')}).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', {name: t('common.back')}).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ratio: 0.95});
  await saveScreenshot('editors/discard-sheet');
});

test('existing activity', async ({api, apiUrl, page, saveScreenshot, t}) => {
  const {token} = await createUser(api, {role: 'staff'});
  const {activity} = await findListing(api, 'Padel social night');
  await openApp(page, `/staff/activity-editor?activityId=${activity.id}`, token);

  await page
    .getByLabel(t('catalogEditor.labelIn.en', {label: t('catalogEditor.activity.title')}))
    .fill('Padel by the sea at dusk'.padEnd(120, ' and under the lights'));
  for (const section of ['about', 'details', 'whoCanJoin', 'where']) {
    await scrollToSection(page, t(`catalogEditor.activity.${section}`));
    await saveScreenshot(`editors/activity-${section.toLowerCase()}`);
  }

  await openSheet(page, `${t('catalogEditor.activity.coach')}:`);
  await saveScreenshot('editors/activity-coach-sheet');
  await closeSheet(page);

  const pinInput = page.getByRole('textbox', {name: t('catalogEditor.pin.label')});
  await pinInput.fill('48.0766, 29.3389');
  await pinInput.blur();
  await disconnectNetwork(page, apiUrl);
  await expect(page.getByText(t('catalogEditor.pin.swapped'))).toBeVisible();
  await pinInput.evaluate(input => input.scrollIntoView());
  await saveScreenshot('editors/activity-pin-offline');
});

test('coach', async ({api, page, saveScreenshot, t}) => {
  const {token} = await createUser(api, {role: 'staff'});
  await openApp(page, '/staff/coach-editor', token);
  await page.getByRole('button', {name: t('editor.save'), exact: true}).click();
  await saveScreenshot('editors/coach-errors');

  const [coach] = await readJson(api.get('/coaches'));
  await openApp(page, `/staff/coach-editor?coachId=${coach.id}`);
  await expect(page.getByText(t('catalogEditor.coach.changePhoto'))).toBeVisible();
  await saveScreenshot('editors/coach');
  await scrollToSection(page, t('catalogEditor.coach.specialties'));
  await saveScreenshot('editors/coach-specialties');
});
