import {onlineManager} from '@tanstack/react-query';

import {buildRefusal} from '../testing/builders';
import {fakeApi} from '../testing/fakeNetwork';
import {sendRequest} from './apiClient';
import {getServerTime} from './serverClock';

function getRequestError(headers = {}) {
  return sendRequest({url: '/test', headers}).catch(error => error);
}

beforeEach(() => onlineManager.setOnline(true));

it('reports a timeout', async () => {
  fakeApi.onGet('/test').timeout();

  expect(await getRequestError()).toMatchObject({kind: 'timeout'});
});

it('goes offline when the server does not respond', async () => {
  fakeApi.onGet('/test').networkError();

  await getRequestError();

  expect(onlineManager.isOnline()).toBe(false);
});

it.each([
  ['a proxy error page', '<html>Bad Gateway</html>', false],
  ['a refusal', buildRefusal('code_delivery_failed'), true],
])('after status 502 with %s, sets the online state', async (_name, body, expected) => {
  fakeApi.onGet('/test').reply(502, body);

  await getRequestError();

  expect(onlineManager.isOnline()).toBe(expected);
});

it('does not report service_unavailable as a refusal', async () => {
  fakeApi.onGet('/test').reply(503, buildRefusal('service_unavailable'));

  expect(await getRequestError()).toMatchObject({kind: 'unavailable', refusal: undefined});
});

it('keeps the bearer token out of the error', async () => {
  fakeApi.onGet('/test').reply(500);

  const error = await getRequestError({Authorization: 'Bearer secret-token'});

  expect(JSON.stringify(error)).not.toContain('secret-token');
});

it('follows the clock of the server', async () => {
  fakeApi.onGet('/test').reply(200, {}, {'server-time': '2031-05-01T12:00:00.000+00:00'});

  await sendRequest({url: '/test'});

  expect(new Date(getServerTime()).toISOString()).toMatch(/^2031-05-01T12:0/);
});
