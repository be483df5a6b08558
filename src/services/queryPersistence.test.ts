import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {DAY_MS} from '../utils/kuwaitTime';
import {createQueryClient} from './queryClient';
import {PERSISTED_QUERY_OPTIONS, persistOptions} from './queryPersistence';

const queryKey = ['/bookings/1'];

async function createClientWithTicket(options = PERSISTED_QUERY_OPTIONS) {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => 'ticket',
    gcTime: Infinity,
    ...options,
  });
  return queryClient;
}

async function restoreTicket() {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({queryClient, ...persistOptions});
  return queryClient.getQueryData(queryKey);
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('restores a query that was saved two months ago', async () => {
  await persistQueryClientSave({queryClient: await createClientWithTicket(), ...persistOptions});

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60 * DAY_MS);

  expect(await restoreTicket()).toBe('ticket');
});

it('keeps saved data after a failed refetch', async () => {
  const queryClient = await createClientWithTicket();
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Error('offline')),
    ...PERSISTED_QUERY_OPTIONS,
  });

  await persistQueryClientSave({queryClient, ...persistOptions});

  expect(await restoreTicket()).toBe('ticket');
});

it('does not save a query that is not marked as persisted', async () => {
  await persistQueryClientSave({queryClient: await createClientWithTicket({}), ...persistOptions});

  expect(await restoreTicket()).toBeUndefined();
});
