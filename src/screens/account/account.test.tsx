import {screen, userEvent} from '@testing-library/react-native';

import {buildRefusal} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

function stubPreview(overrides = {}) {
  fakeApi.onGet('/me/deletion').reply(200, {
    refundFils: 5000,
    refundedBookings: [],
    forfeitedBookings: [],
    leftTeams: [],
    forfeitedPackages: [],
    refusal: null,
    ...overrides,
  });
}

async function confirmDeletion() {
  await userEvent.press(await screen.findByRole('button', {name: 'Delete my account'}));
  await userEvent.press(screen.getByRole('button', {name: 'Yes, delete for good'}));
}

it('explains why the gender cannot change', async () => {
  fakeApi.onPatch('/me').reply(409, {...buildRefusal('gender_locked'), fields: ['gender']});
  await renderApp('PersonalDetails');

  await userEvent.press(await screen.findByRole('radio', {name: 'Male'}));
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(await screen.findByText(/You can change this after/)).toBeOnTheScreen();
});

it('disables deletion for the last staff account', async () => {
  stubPreview({refusal: buildRefusal('last_staff')});
  await renderApp('DeleteAccount');

  expect(await screen.findByRole('button', {name: 'Delete my account'})).toBeDisabled();
});

it('deletes the saved token with the account', async () => {
  stubPreview();
  fakeApi.onPost('/me/deletion', {expectedRefundFils: 5000}).reply(204);
  const {tokenStorage} = await renderApp('DeleteAccount');

  await confirmDeletion();

  expect(await tokenStorage.loadToken()).toBeNull();
});

it('shows the new refund after a refund_changed refusal', async () => {
  stubPreview();
  fakeApi.onPost('/me/deletion').reply(409, buildRefusal('refund_changed'));
  await renderApp('DeleteAccount');
  await screen.findByText('Before you go');
  stubPreview({refundFils: 2000});

  await confirmDeletion();

  expect(await screen.findByText(/2\.000/)).toBeOnTheScreen();
});
