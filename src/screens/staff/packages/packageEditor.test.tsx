import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {buildPackage} from '../../../testing/builders';
import {fakeApi, getRequestBodies} from '../../../testing/fakeNetwork';
import {renderApp} from '../../../testing/renderApp';
import {STAFF_USER} from '../../../testing/staffBuilders';

const PACKAGE_URL = '/staff/packages/package-1';

function pressSave() {
  return userEvent.press(screen.getByRole('button', {name: 'Save'}));
}

beforeEach(async () => {
  fakeApi.onGet(PACKAGE_URL).reply(200, buildPackage({version: 4}));
  await renderApp('PackageEditor', {packageId: 'package-1'}, {user: STAFF_USER});
  await screen.findByLabelText('Price');
});

it('stops selling a package without changing its terms', async () => {
  await userEvent.press(screen.getByRole('switch', {name: /On sale/}));
  await pressSave();

  expect(getRequestBodies('put', PACKAGE_URL)).toMatchObject([
    {onSale: false, credits: 5, discountPct: null, priceFils: 20000, version: 4},
  ]);
});

it('sends no credits for a membership', async () => {
  await userEvent.press(screen.getByRole('radio', {name: 'Membership'}));
  await fireEvent.changeText(screen.getByLabelText('Discount'), '٢٠');
  await pressSave();

  expect(getRequestBodies('put', PACKAGE_URL)).toMatchObject([
    {type: 'membership', credits: null, discountPct: 20},
  ]);
});

it.each(['', '0'])('refuses the price "%s"', async price => {
  await fireEvent.changeText(screen.getByLabelText('Price'), price);
  await pressSave();

  expect(await screen.findByText('Enter a price above 0.')).toBeOnTheScreen();
});

it('requires a category', async () => {
  await userEvent.press(screen.getByRole('checkbox', {name: 'Sports'}));
  await pressSave();

  expect(await screen.findByText('Choose at least one category.')).toBeOnTheScreen();
});
