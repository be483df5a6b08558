import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildActivity, buildPackage, buildSession, buildUser} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {pressButton} from '../../testing/interactions';
import {renderApp} from '../../testing/renderApp';

function renderActivity(session = buildSession()) {
  fakeApi.onGet('/activities/activity-1').reply(200, buildActivity({sessions: [session]}));
  return renderApp('ActivityDetail', {activityId: 'activity-1'}, {user: null});
}

async function signIn() {
  const user = buildUser();
  fakeApi.onPost('/auth/code').reply(200, {destination: user.phone, resendAfterSeconds: 60});
  fakeApi.onPost('/auth/verify').reply(200, {status: 'signed_in', token: 'new-token', user});
  await fireEvent.changeText(await screen.findByLabelText('Mobile number'), user.phone);
  await pressButton('Send code');
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
}

it('continues from Book to Checkout after sign-in', async () => {
  await renderActivity();
  await pressButton('Book');

  await signIn();

  expect(await screen.findByRole('heading', {name: 'Checkout'})).toBeOnTheScreen();
});

it('continues from Buy to Checkout after sign-in', async () => {
  fakeApi.onGet('/packages').reply(200, {items: [buildPackage()], nextCursor: null});
  await renderApp('Tabs', {screen: 'Packages'}, {user: null});
  await pressButton('Buy');

  await signIn();

  expect(await screen.findByRole('heading', {name: 'Checkout'})).toBeOnTheScreen();
});

it('opens the waitlist sheet after sign-in', async () => {
  await renderActivity(buildSession({spotsLeft: 0}));
  await pressButton('Join waitlist');

  await signIn();

  expect(await screen.findByRole('button', {name: 'Add me to the list'})).toBeOnTheScreen();
});

it('saves a favourite after sign-in', async () => {
  await renderActivity();
  await userEvent.press(
    await screen.findByRole('checkbox', {name: 'Favourite: Padel social night'}),
  );

  await signIn();

  await waitFor(() =>
    expect(fakeApi.history.put.map(({url}) => url)).toContain('/favourites/activity/activity-1'),
  );
});

it('stays on the activity if the guest leaves sign-in', async () => {
  await renderActivity();
  await pressButton('Book');
  await screen.findByLabelText('Mobile number');

  await pressButton('Back');

  expect(await screen.findByRole('button', {name: 'Book'})).toBeOnTheScreen();
});
