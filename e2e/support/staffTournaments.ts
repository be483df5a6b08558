import type {APIRequestContext} from '@playwright/test';

import {createUser, readJson} from './server';

const TEAM = {
  name: 'Salmiya Falcons',
  members: [
    {name: 'Fahad', phone: '66010001'},
    {name: 'Bader', phone: '66010002'},
    {name: 'عبدالله العنزي', phone: '66010003'},
  ],
};

/** Creates a tournament with a team, a solo player and two supporters. */
export async function createTournamentWithEntries(
  api: APIRequestContext,
  startsInMinutes = 30,
  activity = {},
) {
  const session = await readJson(
    api.post('/dev/tournaments', {data: {activity, session: {}, tournament: {}, startsInMinutes}}),
  );

  async function createEntry(name: string, entry: object) {
    const user = await createUser(api, {name});
    const data = {userId: user.id, sessionId: session.id, ...entry};
    return {user, booking: await readJson(api.post('/dev/bookings', {data}))};
  }

  await createEntry('Amal', {kind: 'supporter', qty: 2});
  await createEntry('Dana', {kind: 'player', positionNote: 'Goalkeeper'});
  const {user: captain, booking: teamBooking} = await createEntry('Noura', {
    kind: 'team',
    team: TEAM,
  });
  return {session, captain, teamBooking};
}
