import {getTicketQrCode, payAtCheckout} from './support/checkout';
import {expect, test} from './support/fixtures';
import {disconnectNetwork, openApp} from './support/phone';
import {createTeam, createTournament} from './support/registration';
import {emulateSafeArea} from './support/screenshot';
import {buildHeaders, createSession, createUser, readJson} from './support/server';
import {openSheet} from './support/sheets';

for (const viewport of [
  {width: 320, height: 640},
  {width: 360, height: 760},
]) {
  test.describe(`at ${viewport.width} by ${viewport.height}`, () => {
    test.use({viewport});
    test.beforeEach(({page}) => emulateSafeArea(page));

    test('a ticket with long names and notices shows its whole QR code', async ({
      api,
      apiUrl,
      page,
    }) => {
      const {id: userId, token} = await createUser(api);
      const activity = {titleEn: 'Winter cup '.repeat(10), venueNameEn: 'Seaside Hall'.repeat(10)};
      const session = await createTournament(api, {activity});
      const {id, team} = await createTeam(api, userId, session.id);
      const headers = buildHeaders(token);
      await readJson(api.delete(`/bookings/${id}/team/members/${team.members[1].id}`, {headers}));
      await openApp(page, `/tickets/${id}`, token);
      await expect(page.getByText('Needs members')).toBeInViewport();

      await disconnectNetwork(page, apiUrl);

      await expect(page.getByText('Offline.').last()).toBeVisible();
      await expect(getTicketQrCode(page)).toBeInViewport({ratio: 1});
    });

    test('a cancelled booking shows its refund', async ({api, page}) => {
      const {id: userId, token} = await createUser(api);
      const booking = await createTeam(api, userId, (await createTournament(api)).id);
      await openApp(page, `/tickets/${booking.id}`, token);

      await openSheet(page, 'Cancel booking');
      await page.getByRole('button', {name: 'Yes, cancel it'}).click();

      await expect(page.getByRole('status').filter({hasText: '40.000'})).toBeInViewport({ratio: 1});
    });

    test('a failed payment shows the countdown of its hold', async ({api, page}) => {
      const session = await createSession(api);
      await openApp(page, `/checkout/${session.id}`, (await createUser(api)).token);

      await payAtCheckout(page, 'Card', 'declined');

      await expect(page.getByRole('button', {name: 'Pay with KNET instead'})).toBeVisible();
      await expect(page.getByRole('timer')).toBeInViewport({ratio: 1});
      await expect(page.getByText(/^Pay before/)).toBeInViewport({ratio: 1});
    });
  });
}
