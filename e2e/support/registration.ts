/** Arranges tournaments and fills in their registration form. */
import type {APIRequestContext, Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import {expect} from './fixtures';
import {readJson} from './server';
import {openSheet} from './sheets';

export const FAHAD = {name: 'Fahad', phone: '6601 2288'};
export const BADER = {name: 'Bader', phone: '9904 7710'};

/** Creates "Winter five-a-side cup": 4 teams of 3 to 5, and 8 individual places. */
export function createTournament(api: APIRequestContext, options = {}) {
  return readJson(
    api.post('/dev/tournaments', {data: {activity: {}, session: {}, tournament: {}, ...options}}),
  );
}

/** Creates a paid team whose captain is `userId`. */
export function createTeam(
  api: APIRequestContext,
  userId: string,
  sessionId: string,
  overrides = {},
) {
  const team = {name: 'Salmiya Falcons', members: [FAHAD, BADER], ...overrides};
  return readJson(api.post('/dev/bookings', {data: {userId, sessionId, kind: 'team', team}}));
}

export async function fillMemberSheet(page: Page, t: TFunction, {name, phone}: typeof FAHAD) {
  await page.getByLabel(t('tournaments.members.name')).fill(name);
  await page.getByLabel(t('tournaments.members.phone')).fill(phone);
}

export async function addMember(page: Page, t: TFunction, member: typeof FAHAD) {
  await openSheet(page, t('tournaments.members.add'));
  await fillMemberSheet(page, t, member);
  await page.getByRole('button', {name: t('tournaments.members.addToTeam')}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
