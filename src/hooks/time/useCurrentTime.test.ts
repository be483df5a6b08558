import {focusManager} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';

import {recordServerTime} from '../../services/serverClock';
import {useCurrentTime} from './useCurrentTime';

const RESUME_TIME = '2027-01-11T12:00:00Z';

it('returns the new time as soon as the app resumes', async () => {
  recordServerTime('2027-01-11T09:00:00Z');
  const {result} = await renderHook(() => useCurrentTime(60_000));
  await act(() => focusManager.setFocused(false));
  recordServerTime(RESUME_TIME);

  await act(() => focusManager.setFocused(true));

  expect(result.current).toBeGreaterThanOrEqual(Date.parse(RESUME_TIME));
});
