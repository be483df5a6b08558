import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, userEvent, within} from '@testing-library/react-native';

import {useAuthStore} from '../../store/authStore';
import {
  buildActivity,
  buildBooking,
  buildRefusal,
  buildSession,
  buildTournament,
  buildUser,
} from '../../testing/builders';
import {fakeApi, getRequestBodies, receiveLiveMessage} from '../../testing/fakeNetwork';
import {pressButton} from '../../testing/interactions';
import {buildQuote} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';
import {memberSchema} from './registrationSchema';

const MEMBER_REFUSAL = {
  ...buildRefusal('member_already_entered'),
  fields: ['team.members.0.phone'],
};

function renderRegistration({role = 'team', teamMin = 2, user = buildUser()} = {}) {
  const session = buildSession({tournament: buildTournament({teamMin})});
  fakeApi.onGet('/activities/activity-1').reply(200, buildActivity({sessions: [session]}));
  return renderApp(
    'Registration',
    {activityId: 'activity-1', sessionId: 'session-1', role},
    {user},
  );
}

async function submitTeam() {
  await userEvent.paste(await screen.findByLabelText('Team name'), 'Falcons');
  await pressButton('Add a member');
  await userEvent.paste(await screen.findByLabelText('Member’s name'), 'Fahad');
  await userEvent.paste(screen.getByLabelText('Member’s mobile number'), '6601 2288');
  await pressButton('Add to team');
  await pressButton('Continue');
}

it.each([
  '6601 2288',
  '٦٦٠١ ٢٢٨٨',
  '+965 6601-2288',
  '0096566012288',
  '96566012288',
  '\u202a+965 6601 2288\u202c',
])('reads the member phone %s', phone => {
  expect(memberSchema.parse({name: 'Fahad', phone}).phone).toBe('+96566012288');
});

it('does not send a team with too few members', async () => {
  await renderRegistration({teamMin: 4});

  await submitTeam();

  expect(await screen.findByText('Add 2 more members to register a team.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/teams/validate')).toEqual([]);
});

it('marks the member whom the server refuses', async () => {
  fakeApi.onPost('/teams/validate').reply(409, MEMBER_REFUSAL);
  await renderRegistration();

  await submitTeam();

  expect(await within(screen.getByLabelText('Fahad')).findByRole('alert')).toHaveTextContent(
    /already registered/,
  );
});

it('returns to the filled form when a member is refused at Checkout', async () => {
  fakeApi.onPost('/teams/validate').reply(204);
  fakeApi.onGet('/quote').reply(200, buildQuote({kind: 'team'}));
  fakeApi.onPost('/bookings').reply(409, MEMBER_REFUSAL);
  await renderRegistration();
  await submitTeam();

  await pressButton(/^Pay KWD/);

  expect(await screen.findByLabelText('Fahad')).toHaveTextContent(/already registered/);
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Falcons');
});

it.each([
  ['team', 'Add number'],
  ['player', 'Add number'],
  ['supporter', 'Continue'],
])('offers a %s without a phone "%s"', async (role, buttonName) => {
  await renderRegistration({role, user: buildUser({phone: null})});

  expect(await screen.findByRole('button', {name: buttonName})).toBeEnabled();
});

it('disables Continue when the last team place is taken', async () => {
  await renderRegistration();
  await screen.findByText('3 team places left');
  const tournament = buildTournament();
  tournament.team.spotsLeft = 0;

  await receiveLiveMessage({type: 'availability', sessions: [buildSession({tournament})]});

  expect(await screen.findByText('All team places are taken.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

describe('the draft of a team', () => {
  beforeEach(async () => {
    fakeApi.onPost('/teams/validate').reply(204);
    fakeApi.onGet('/quote').reply(200, buildQuote({kind: 'team', totalFils: 0}));
    await renderRegistration();
    await submitTeam();
  });

  it('is saved on the phone', async () => {
    expect(await AsyncStorage.getItem('registrationDrafts')).toMatch(/Falcons.*\+96566012288/);
  });

  it('is removed when the team is confirmed', async () => {
    fakeApi.onPost('/bookings').reply(201, buildBooking({kind: 'team'}));

    await pressButton('Confirm booking');

    await screen.findByText('You’re booked!');
    expect(await AsyncStorage.getItem('registrationDrafts')).not.toMatch('Falcons');
  });

  it('is removed at sign-out', async () => {
    await act(() => useAuthStore.setState({token: null}));

    expect(await AsyncStorage.getItem('registrationDrafts')).not.toMatch('Falcons');
  });
});
