import {FakeWebSocket, getLatestSocket} from '../testing/fakeNetwork';
import {LiveSocket} from './liveSocket';

function openLiveSocket() {
  const handlers = {onDisconnect: jest.fn(), onReconnect: jest.fn()};
  const liveSocket = new LiveSocket('ws://127.0.0.1/live', handlers);
  liveSocket.connect();
  getLatestSocket().onopen?.();
  return {liveSocket, handlers};
}

/** Drops the connection and returns the milliseconds until the next attempt. */
function dropConnection() {
  const droppedAt = Date.now();
  getLatestSocket().onclose?.();
  jest.runOnlyPendingTimers();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('sends the subscriptions of one render in one message', () => {
  const {liveSocket} = openLiveSocket();

  liveSocket.subscribeToSession('availability', 'a');
  liveSocket.subscribeToSession('availability', 'b');
  jest.runOnlyPendingTimers();

  expect(getLatestSocket().sentMessages).toEqual([{type: 'subscribe', sessionIds: ['a', 'b']}]);
});

it('stays subscribed while another component needs the session', () => {
  const {liveSocket} = openLiveSocket();
  const unsubscribe = liveSocket.subscribeToSession('availability', 'a');
  liveSocket.subscribeToSession('availability', 'a');
  jest.runOnlyPendingTimers();

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(getLatestSocket().sentMessages).toEqual([{type: 'subscribe', sessionIds: ['a']}]);
});

it('keeps within the server limits of 200 subscriptions and 100 ids per message', () => {
  const {liveSocket} = openLiveSocket();

  Array.from({length: 250}, (_, index) =>
    liveSocket.subscribeToSession('availability', `session-${index}`),
  );
  Array.from({length: 50}, (_, index) =>
    liveSocket.subscribeToSession('roster', `session-${index}`),
  );
  jest.runOnlyPendingTimers();

  expect(getLatestSocket().sentMessages.map(message => message.sessionIds.length)).toEqual([
    100, 80, 20,
  ]);
});

it('subscribes again after reconnecting', () => {
  const {liveSocket} = openLiveSocket();
  liveSocket.subscribeToSession('availability', 'a');

  dropConnection();
  getLatestSocket().onopen?.();

  expect(getLatestSocket().sentMessages).toEqual([{type: 'subscribe', sessionIds: ['a']}]);
});

it('reports a reconnection, so that the app refetches', () => {
  const {handlers} = openLiveSocket();

  dropConnection();
  getLatestSocket().onopen?.();

  expect(handlers.onReconnect).toHaveBeenCalledTimes(1);
});

it('doubles the reconnection delay up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  openLiveSocket();

  const delays = Array.from({length: 7}, dropConnection);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('does not reconnect after disconnect', () => {
  const {liveSocket} = openLiveSocket();
  getLatestSocket().onclose?.();

  liveSocket.disconnect();
  jest.runOnlyPendingTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('authenticates before it subscribes to a roster after reconnecting', () => {
  const {liveSocket} = openLiveSocket();
  liveSocket.setToken('token');
  liveSocket.subscribeToSession('roster', 'a');

  dropConnection();
  getLatestSocket().onopen?.();

  expect(getLatestSocket().sentMessages).toEqual([
    {type: 'authenticate', token: 'token'},
    {type: 'subscribe_roster', sessionIds: ['a']},
  ]);
});
