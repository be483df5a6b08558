import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';

import {usePendingPaymentStore} from '../../store/pendingPaymentStore';
import {fakeApi} from '../../testing/fakeNetwork';
import {buildHold, buildPayment} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';

beforeEach(() => usePendingPaymentStore.setState({paymentId: 'payment-1'}));

it('opens the saved payment at launch', async () => {
  await renderApp('Tabs', {screen: 'Profile'});

  expect(await screen.findByText('Secure payment')).toBeOnTheScreen();
});

it('discards the saved payment once its result is shown', async () => {
  fakeApi.onGet('/payments/payment-1').reply(200, buildPayment({status: 'failed'}));
  fakeApi.onGet('/bookings/booking-1').reply(200, buildHold());

  await renderApp('Tabs', {screen: 'Profile'});

  await screen.findByText('Payment failed');
  expect(await AsyncStorage.getItem('pendingPayment')).not.toContain('payment-1');
});

it('discards the saved payment while signed out', async () => {
  await renderApp('Tabs', {screen: 'Profile'}, {user: null});

  await screen.findByRole('button', {name: 'Sign in'});
  expect(await AsyncStorage.getItem('pendingPayment')).not.toContain('payment-1');
});
