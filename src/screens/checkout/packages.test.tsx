import {screen, userEvent} from '@testing-library/react-native';

import {buildOwnership, buildRefusal} from '../../testing/builders';
import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {buildPayment, buildQuote, buildRefund} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';

const CREDITS = {ownership: buildOwnership(), discountFils: 5000, creditsUsed: 1};
const MEMBERSHIP = {
  ownership: buildOwnership({
    id: 'ownership-2',
    nameEn: 'Yamaa Plus',
    type: 'membership',
    credits: null,
    creditsLeft: null,
    discountPct: 20,
  }),
  discountFils: 1000,
  creditsUsed: 0,
};

function stubQuote(packageOptions) {
  fakeApi.onGet('/quote').reply(({params}) => {
    const preselectedOwnershipId = packageOptions[0].ownership.id;
    const appliedId =
      params.packageOwnershipId ?? (params.usePreselectedPackage && preselectedOwnershipId);
    const appliedPackage = packageOptions.find(({ownership}) => ownership.id === appliedId) ?? null;
    const totalFils = 5000 - (appliedPackage?.discountFils ?? 0);
    const refusal = appliedId && !appliedPackage ? buildRefusal('package_not_applicable') : null;
    return [
      200,
      buildQuote({
        packageOptions,
        preselectedOwnershipId,
        appliedPackage,
        subtotalFils: 5000,
        totalFils,
        refusal,
      }),
    ];
  });
}

async function chooseMembership() {
  await userEvent.press(await screen.findByRole('button', {name: 'Choose another package'}));
  await userEvent.press(await screen.findByRole('radio', {name: /Yamaa Plus/}));
}

function renderPackagePayment(paymentOverrides, status) {
  fakeApi.onGet('/payments/payment-1').reply(
    200,
    buildPayment({
      booking: null,
      bookingId: null,
      packageOwnershipId: 'ownership-1',
      ...paymentOverrides,
    }),
  );
  fakeApi.onGet('/package-ownerships/ownership-1').reply(200, buildOwnership({status}));
  return renderApp('Payment', {paymentId: 'payment-1'});
}

describe('a checkout with two eligible packages', () => {
  beforeEach(async () => {
    stubQuote([CREDITS, MEMBERSHIP]);
    await renderApp('Checkout', {sessionId: 'session-1'});
  });

  it('charges the full price when the toggle is off', async () => {
    await userEvent.press(await screen.findByRole('switch', {name: /Use Sports 5-pack/}));

    expect(await screen.findByRole('button', {name: 'Pay KWD 5.000'})).toBeEnabled();
  });

  it('books with the package that the user chose', async () => {
    await chooseMembership();
    await userEvent.press(await screen.findByRole('button', {name: 'Pay KWD 4.000'}));

    expect(getRequestBodies('post', '/bookings')).toMatchObject([
      {packageOwnershipId: 'ownership-2', expectedTotalFils: 4000},
    ]);
  });

  it('turns the toggle off when the chosen package is no longer eligible', async () => {
    await screen.findByRole('switch');
    stubQuote([CREDITS]);

    await chooseMembership();

    expect(await screen.findByRole('switch', {checked: false})).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', {name: 'Pay KWD 5.000', disabled: false}),
    ).toBeOnTheScreen();
  });
});

it('explains a duplicate capture for a package', async () => {
  await renderPackagePayment(
    {status: 'captured', refund: buildRefund({reason: 'duplicate_capture'})},
    'active',
  );

  expect(await screen.findByText(/This package was paid twice/)).toBeOnTheScreen();
});

it('replaces Retry once the purchase has ended', async () => {
  fakeApi.onPost('/payments').reply(409, buildRefusal('purchase_ended'));
  await renderPackagePayment({status: 'failed'}, 'pending_payment');

  await userEvent.press(await screen.findByRole('button', {name: 'Retry'}));

  expect(await screen.findByRole('button', {name: 'Go to Packages'})).toBeOnTheScreen();
});

it('leads from a bought package to the activities that it covers', async () => {
  await renderPackagePayment({status: 'captured'}, 'active');

  await userEvent.press(await screen.findByRole('button', {name: 'Browse activities'}));

  expect(await screen.findByRole('radio', {name: 'Sports'})).toBeChecked();
});
