import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildRefusal, buildUser, CURRENT_TIME} from '../../testing/builders';
import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const PHONE = '+96555123456';
const SIGNED_IN = {status: 'signed_in', token: 'new-token', user: buildUser()};

function renderCodeScreen(resendInMs = 60_000) {
  const resendAt = Date.parse(CURRENT_TIME) + resendInMs;
  return renderApp('VerifyCode', {channel: 'phone', destination: PHONE, resendAt}, {user: null});
}

async function requestCode(phone: string) {
  await fireEvent.changeText(await screen.findByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', {name: 'Send code'}));
}

async function enterCode(code: string) {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

beforeEach(() => {
  fakeApi.onPost('/auth/code').reply(200, {destination: PHONE, resendAfterSeconds: 60});
  fakeApi.onPost('/auth/verify').reply(200, SIGNED_IN);
});

it('restarts right-to-left from the language toggle on Welcome', async () => {
  const {locale} = await renderApp('Welcome', undefined, {user: null});

  await userEvent.press(await screen.findByRole('button', {name: 'العربية'}));

  expect(locale.restartWithDirection).toHaveBeenCalledWith(true);
});

it('keeps a refused number in the field, with the reason', async () => {
  fakeApi.onPost('/auth/code').reply(422, buildRefusal('invalid_phone'));
  await renderApp('SignIn', {channel: 'phone'}, {user: null});

  await requestCode('2245 0000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a mobile number/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('2245 0000');
});

it('says how long to wait when codes are rate limited', async () => {
  fakeApi
    .onPost('/auth/code')
    .reply(429, buildRefusal('code_rate_limited', {retryAfterSeconds: 1500}));
  await renderApp('SignIn', {channel: 'phone'}, {user: null});

  await requestCode('55123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again in 25 min/);
});

it('reports a server failure without marking the number as wrong', async () => {
  fakeApi.onPost('/auth/code').reply(500);
  await renderApp('SignIn', {channel: 'phone'}, {user: null});

  await requestCode('55123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/problem on our side/);
  expect(screen.getByText('A Kuwaiti number needs no country code.')).toBeOnTheScreen();
});

it('reuses the sent code when the same number is submitted again within a minute', async () => {
  await renderApp('SignIn', {channel: 'phone'}, {user: null});
  await requestCode('55123456');
  await userEvent.press(await screen.findByRole('button', {name: 'Change number'}));

  await requestCode('55123456');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/code')).toHaveLength(1);
});

it.each(['123456', '١٢٣٤٥٦', '۱۲۳۴۵۶', '\u200f123 456 '])(
  'submits the code %p as 123456',
  async code => {
    await renderCodeScreen();

    await enterCode(code);

    await waitFor(() =>
      expect(getRequestBodies('post', '/auth/verify')).toMatchObject([{code: '123456'}]),
    );
  },
);

it('saves the token after a correct code', async () => {
  const {tokenStorage} = await renderCodeScreen();

  await enterCode('123456');

  await waitFor(async () => expect(await tokenStorage.loadToken()).toBe('new-token'));
});

it('shows the remaining attempts after a wrong code', async () => {
  fakeApi.onPost('/auth/verify').reply(400, buildRefusal('code_incorrect', {count: 4}));
  await renderCodeScreen();

  await enterCode('000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/4 tries left/);
});

it('counts down until another code can be sent', async () => {
  await renderCodeScreen(45_000);

  expect(await screen.findByText(/Send a new code in 0:\d\d/)).toBeOnTheScreen();
});

it('restarts the countdown after sending a new code', async () => {
  await renderCodeScreen(0);

  await userEvent.press(await screen.findByRole('button', {name: 'Send a new code'}));

  expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen();
});

it('asks a new user for their details', async () => {
  fakeApi.onPost('/auth/verify').reply(200, {status: 'sign_up_required', signUpToken: 'token'});
  await renderCodeScreen();

  await enterCode('123456');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

it('returns to the screen that asked for sign-in', async () => {
  await renderApp('Tabs', {screen: 'Profile'}, {user: null});
  await userEvent.press(await screen.findByRole('button', {name: 'Sign in'}));
  await requestCode('55123456');

  await enterCode('123456');

  expect(await screen.findByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
});
