import {act} from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';

import {apiClient} from '../services/apiClient';
import type {BookingResponse} from '../services/generated/models';

/** Answers the app's HTTP requests. A request without a handler gets 404. */
export const fakeApi = new AxiosMockAdapter(apiClient);

export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
  return fakeApi.history[method]
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data));
}

export function stubBookingList(items: BookingResponse[]) {
  fakeApi.onGet('/bookings').reply(200, {items, nextCursor: null});
}

export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  sentMessages: unknown[] = [];

  constructor() {
    FakeWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {}
}

export function getLatestSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

export function receiveLiveMessage(message: unknown) {
  return act(() => getLatestSocket().onmessage?.({data: JSON.stringify(message)}));
}

beforeEach(() => {
  fakeApi.reset();
  fakeApi.onGet('/waitlist-entries').reply(200, []);
  FakeWebSocket.instances = [];
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
});
