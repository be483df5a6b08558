import type {APIRequestContext, Page} from '@playwright/test';

import type {Switches} from '../../dev/switches';
import {buildHeaders, createBooking, createSession, createUser, readJson} from './server';

/** Creates a user with a lead time of one hour and one paid booking. */
export async function createRemindedUser(api: APIRequestContext, startsInMinutes: number) {
  const {token} = await createUser(api);
  await readJson(api.patch('/me', {headers: buildHeaders(token), data: {reminderLeadMin: 60}}));
  const session = await createSession(api, {startsInMinutes});
  return {token, booking: await createBooking(api, token, session.id)};
}

/** Sets the phone's permissions for each following page load. */
export async function setPermissions(page: Page, switches: Partial<Switches>) {
  await page.addInitScript(state => {
    if (location.protocol === 'http:') {
      localStorage.setItem('dev.switches', JSON.stringify({state, version: 0}));
    }
  }, switches);
}
