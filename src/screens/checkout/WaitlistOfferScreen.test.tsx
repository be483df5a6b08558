import {screen} from '@testing-library/react-native';

import {buildActivity, buildSession} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {buildQuote} from '../../testing/paymentBuilders';
import {renderApp} from '../../testing/renderApp';

function renderOffer() {
  return renderApp('WaitlistOffer', {activityId: 'activity-1', sessionId: 'session-1'});
}

it('opens the checkout of an open offer with its places', async () => {
  const entry = {qty: 2, session: buildSession(), offerExpiresAt: '2027-01-11T09:30:00Z'};
  fakeApi.onGet('/waitlist-entries').reply(200, [entry]);
  fakeApi.onGet('/quote').reply(({params}) => [200, buildQuote({qty: params.qty})]);

  await renderOffer();

  expect(await screen.findByText('2 × KWD 5.000')).toBeOnTheScreen();
});

it('opens the activity of an ended offer, and says why', async () => {
  fakeApi.onGet('/waitlist-entries').reply(200, []);
  fakeApi.onGet('/activities/activity-1').reply(200, buildActivity());

  await renderOffer();

  expect(await screen.findByRole('heading', {name: 'Choose a session'})).toBeOnTheScreen();
  expect(screen.getByText(/^This offer has ended/)).toBeOnTheScreen();
});

it('offers Retry when the state of the offer is unknown', async () => {
  fakeApi.onGet('/waitlist-entries').reply(500);

  await renderOffer();

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
