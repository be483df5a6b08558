import type {APIRequestContext, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {getTicketQrCode, payAtCheckout} from './support/checkout';
import {expect, test} from './support/fixtures';
import {openApp} from './support/phone';
import {
  addMember,
  BADER,
  createTeam,
  createTournament,
  FAHAD,
  fillMemberSheet,
} from './support/registration';
import {advanceClock, createUser, getLatestCode} from './support/server';
import {openSheet} from './support/sheets';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', {name}).click();
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

async function openRegistration(api: APIRequestContext, page: Page, roleName: string) {
  const {activityId} = await createTournament(api);
  await openApp(page, `/activities/${activityId}`, (await createUser(api)).token);
  await pressButton(page, `Register as ${roleName}`);
}

async function fillTeam(page: Page, t: TFunction) {
  await page.getByLabel('Team name').fill('Salmiya Falcons');
  await addMember(page, t, FAHAD);
  await addMember(page, t, BADER);
}

async function verifyContact(api: APIRequestContext, page: Page, destination: string) {
  await page.getByRole('textbox', {name: /number|mail/i}).fill(destination);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeAttached();
  await page.getByLabel('6-digit code').fill(await getLatestCode(api));
}

async function createAccount(page: Page) {
  await page.getByLabel('Name').fill('Fahad');
  await page.getByRole('radio', {name: 'Male', exact: true}).click();
  await page.getByLabel('Day').click();
  await page.keyboard.type('01021996');
  await pressButton(page, 'Create account');
}

test('a team with too few members gets a validation error', async ({api, page, t}) => {
  await openRegistration(api, page, 'Team');
  await page.getByLabel('Team name').fill('Salmiya Falcons');
  await addMember(page, t, FAHAD);

  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText('Add 1 more member to register a team.');
});

test('a team with enough members is confirmed after payment', async ({api, page, t}) => {
  await openRegistration(api, page, 'Team');
  await fillTeam(page, t);

  await pressButton(page, 'Continue');
  await payAtCheckout(page);
  await pressButton(page, 'Show ticket');

  await expect(getTicketQrCode(page)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', {name: 'Register as Team'})).toContainText('3 team places');
  await expect(getVisibleText(page, 'Salmiya Falcons')).toBeVisible();
});

test('a player registers with a position note', async ({api, page}) => {
  await openRegistration(api, page, 'Player');
  await page.getByLabel('Position').fill('Goalkeeper');

  await pressButton(page, 'Continue');
  await payAtCheckout(page);
  await pressButton(page, 'Show ticket');

  await expect(getTicketQrCode(page)).toBeVisible();
  await expect(getVisibleText(page, 'Goalkeeper')).toBeVisible();
});

test('a supporter books up to four places', async ({api, page, t}) => {
  await openRegistration(api, page, 'Supporter');
  const addButton = page.getByRole('button', {name: t('checkout.addPlace')});
  await addButton.click();
  await addButton.click();
  await addButton.click();
  await expect(addButton).toBeDisabled();

  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', {name: 'Pay KWD 6.000'})).toBeVisible();
  await payAtCheckout(page);
  await pressButton(page, 'Show ticket');

  await expect(getVisibleText(page, '4 people')).toBeVisible();
});

test('an invited member who signs up afterwards finds the team', async ({api, page}) => {
  await createTeam(api, (await createUser(api)).id, (await createTournament(api)).id);
  // Sends the invitations, so that the sign-in code is the latest SMS.
  await advanceClock(api, 1);
  await openApp(page);

  await pressButton(page, 'Continue with phone');
  await verifyContact(api, page, FAHAD.phone);
  await createAccount(page);
  await page.getByRole('tab', {name: 'Bookings'}).click();

  await expect(getVisibleText(page, 'Salmiya Falcons')).toBeVisible();
  await pressButton(page, 'Show ticket');
  await expect(getTicketQrCode(page)).toBeVisible();
});

test('a player without a phone adds one and returns to the form', async ({api, page}) => {
  await createTournament(api);
  await openApp(page);
  await pressButton(page, 'mail');
  await verifyContact(api, page, 'fahad@example.com');
  await createAccount(page);
  await page.getByRole('button', {name: 'Winter five-a-side cup'}).first().click();
  await pressButton(page, 'Register as Player');
  await page.getByLabel('Position').fill('Goalkeeper');

  await pressButton(page, 'Add number');
  await verifyContact(api, page, FAHAD.phone);

  await expect(page.getByRole('button', {name: 'Continue'})).toBeEnabled();
  await expect(page.getByRole('textbox', {name: 'Position'})).toHaveValue('Goalkeeper');
});

test('replacing a member gives the captain a new ticket', async ({api, page, t}) => {
  const captain = await createUser(api);
  const {id, ticket} = await createTeam(api, captain.id, (await createTournament(api)).id);
  const oldCode = page.getByText(new RegExp(`${ticket.code.slice(0, 4)}.${ticket.code.slice(4)}`));
  await openApp(page, `/tickets/${id}`, captain.token);
  await expect(oldCode).toBeVisible();
  await pressButton(page, 'Your team');

  await openSheet(page, /Change .Fahad/);
  await fillMemberSheet(page, t, {name: 'Salem', phone: '5055 1122'});
  await pressButton(page, 'Save');
  await expect(page.getByRole('group', {name: 'Salem'})).toBeVisible();
  await pressButton(page, 'Show ticket');

  await expect(getTicketQrCode(page)).toBeVisible();
  await expect(oldCode).toBeHidden();
});

test('a member added to a paid team gets its ticket', async ({api, page, t}) => {
  const captain = await createUser(api);
  const salem = await createUser(api, {name: 'Salem', gender: 'male'});
  const {id} = await createTeam(api, captain.id, (await createTournament(api)).id);
  await openApp(page, `/tickets/${id}`, captain.token);
  await pressButton(page, 'Your team');

  await addMember(page, t, salem);

  await expect(page.getByRole('group', {name: 'Salem'})).toBeVisible();
  await openApp(page, '/bookings', salem.token);
  await pressButton(page, 'Show ticket');
  await expect(getTicketQrCode(page)).toBeVisible();
  await expect(getVisibleText(page, '4 people')).toBeVisible();
});

test.describe('a team that its captain cancels', () => {
  let member;

  test.beforeEach(async ({api, page}) => {
    const captain = await createUser(api);
    member = await createUser(api, {name: 'Salem', gender: 'male'});
    const members = [FAHAD, {name: member.name, phone: member.phone}];
    const {id} = await createTeam(api, captain.id, (await createTournament(api)).id, {members});
    await openApp(page, `/tickets/${id}`, captain.token);

    await openSheet(page, 'Cancel booking');
    await expect(page.getByRole('dialog')).toContainText('This withdraws the whole team');
    await pressButton(page, 'Yes, cancel it');
    await expect(getTicketQrCode(page)).toBeHidden();
    await advanceClock(api, 1);
  });

  test('is refunded to the captain', async ({page}) => {
    await expect(page.getByText('KWD 40.000 was refunded')).toBeVisible();
  });

  test('leaves its member a notification and no ticket', async ({page}) => {
    await openApp(page, '/inbox', member.token);
    await expect(page.getByRole('button', {name: 'Team registration cancelled'})).toBeVisible();

    await openApp(page, '/bookings');
    await expect(page.getByText('No upcoming bookings')).toBeVisible();
  });
});

test('a captain whose hold expired books again without retyping', async ({api, page, t}) => {
  await openRegistration(api, page, 'Team');
  await fillTeam(page, t);
  await pressButton(page, 'Continue');
  await payAtCheckout(page, 'KNET', 'declined');
  await expect(page.getByText('Your place is still held')).toBeVisible();
  await advanceClock(api, 11);
  await page.reload();

  await pressButton(page, 'Book again');
  await pressButton(page, 'Continue');
  await payAtCheckout(page);
  await pressButton(page, 'Show ticket');

  await expect(getVisibleText(page, 'Salmiya Falcons')).toBeVisible();
  await expect(getVisibleText(page, '3 people')).toBeVisible();
});
