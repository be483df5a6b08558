import {expect, test} from '../support/fixtures';
import {disconnectNetwork, openApp} from '../support/phone';
import {addMember, BADER, createTeam, createTournament} from '../support/registration';
import {createUser} from '../support/server';
import {closeSheet, openSheet} from '../support/sheets';

const LONG_NAME = 'The Salmiya and Hawalli Thursday Evening Falcons '.repeat(3).slice(0, 120);

test('card, detail and registration', async ({api, page, saveScreenshot, t}) => {
  const pressContinue = () => page.getByRole('button', {name: t('common.continue')}).click();
  const chooseRole = role =>
    page.getByRole('radio', {name: t(`tournaments.roles.${role}`)}).click();
  const session = await createTournament(api);
  await createTeam(api, (await createUser(api)).id, session.id, {name: 'Jabriya United'});
  await openApp(page, '/', (await createUser(api, {name: 'Yousef', gender: 'male'})).token);
  const card = page.getByRole('button', {name: /Winter|الشتاء/}).last();
  await card.scrollIntoViewIfNeeded();
  await saveScreenshot('tournaments/card');

  await card.click();
  await page
    .getByText('Jabriya United')
    .evaluate(element => element.scrollIntoView({block: 'end'}));
  await saveScreenshot('tournaments/detail');

  await page.getByRole('button', {name: t('tournaments.registerAs.player')}).click();
  await saveScreenshot('tournaments/player');
  await chooseRole('supporter');
  await saveScreenshot('tournaments/supporter');

  await chooseRole('team');
  await page.getByLabel(t('tournaments.teamName')).fill('Salmiya Falcons');
  await addMember(page, t, {name: 'Salem', phone: '5055 1122'});
  await pressContinue();
  await saveScreenshot('tournaments/too-few-members');

  await addMember(page, t, {name: 'مشعل', phone: '5055 1133'});
  await addMember(page, t, BADER);
  await pressContinue();
  await page.getByText(t('refusals.member_already_entered')).scrollIntoViewIfNeeded();
  await saveScreenshot('tournaments/refused-member');

  await page.getByRole('button', {name: t('tournaments.members.remove', BADER)}).click();
  await pressContinue();
  await expect(page.getByText(t('checkout.payWith'))).toBeVisible();
  await saveScreenshot('tournaments/checkout');
});

test('the captain’s ticket and team', async ({api, apiUrl, page, saveScreenshot, t}) => {
  const captain = await createUser(api);
  await createTeam(api, captain.id, (await createTournament(api)).id);
  await openApp(page, '/bookings', captain.token);
  await page.getByRole('button', {name: t('bookings.showTicket')}).click();
  await expect(page.getByRole('img', {name: t('bookings.ticket.qrCode')})).toBeVisible();
  await saveScreenshot('tournaments/ticket');

  await page.getByRole('button', {name: t('tournaments.team.title')}).click();
  await saveScreenshot('tournaments/team');

  await openSheet(page, t('tournaments.members.change', BADER));
  await saveScreenshot('tournaments/member-sheet');
  await closeSheet(page);

  await openSheet(page, t('tournaments.members.remove', BADER));
  await saveScreenshot('tournaments/removal-sheet');
  await page.getByRole('button', {name: t('tournaments.removal.confirm')}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(t('tournaments.team.updated'))).not.toBeInViewport({timeout: 10_000});
  await disconnectNetwork(page, apiUrl);
  await saveScreenshot('tournaments/incomplete-offline');

  await page.getByRole('button', {name: t('common.back')}).click();
  await page.getByRole('button', {name: t('common.back')}).click();
  await saveScreenshot('tournaments/bookings');
});

test('a restricted member of a team with a long name', async ({api, page, saveScreenshot, t}) => {
  const session = await createTournament(api, {
    activity: {audience: 'women'},
    tournament: {maxTeams: 1, isPlayerOpen: false},
  });
  const booking = await createTeam(api, (await createUser(api)).id, session.id, {name: LONG_NAME});
  const member = await createUser(api, {name: 'Bader', gender: 'male', phone: '+96599047710'});
  await openApp(page, `/tickets/${booking.id}`, member.token);
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('tournaments/restricted-ticket');

  await page.getByRole('button', {name: t('tournaments.team.title')}).click();
  await saveScreenshot('tournaments/restricted-team');
  await openSheet(page, t('tournaments.leave.action'));
  await saveScreenshot('tournaments/leave-sheet');

  await openApp(page, `/activities/${session.activityId}`);
  await page
    .getByText(t('tournaments.registrationClosed'))
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await saveScreenshot('tournaments/unavailable-roles');
});
