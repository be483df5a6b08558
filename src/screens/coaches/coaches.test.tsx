import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildActivity, buildSession} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const DALAL = {
  id: 'coach-1',
  nameEn: 'Coach Dalal',
  nameAr: 'المدربة دلال',
  specialties: ['padel'],
  photo: null,
};
const AHMAD = {
  id: 'coach-2',
  nameEn: 'Coach Ahmad',
  nameAr: 'المدرب أحمد',
  specialties: ['boxing'],
  photo: null,
};

async function renderCoaches() {
  fakeApi.onGet('/coaches').reply(200, [DALAL, AHMAD]);
  await renderApp('Coaches');
  await screen.findByText('Coach Dalal');
}

it.each(['ahmad', 'احمد', 'boxing', 'ملاكمة'])('finds one coach by %p', async searchText => {
  await renderCoaches();

  await fireEvent.changeText(screen.getByLabelText('Search'), searchText);

  await waitFor(() => expect(screen.queryByText('Coach Dalal')).toBeNull());
  expect(screen.getByText('Coach Ahmad')).toBeOnTheScreen();
});

it('filters the coaches by specialty', async () => {
  await renderCoaches();

  await userEvent.press(screen.getByRole('radio', {name: 'Padel'}));

  expect(screen.getByText('Coach Dalal')).toBeOnTheScreen();
  expect(screen.queryByText('Coach Ahmad')).toBeNull();
});

it('opens a profile with the bio and the upcoming sessions', async () => {
  const sessions = [{...buildSession(), activity: buildActivity()}];
  fakeApi
    .onGet('/coaches/coach-1')
    .reply(200, {...DALAL, bioEn: 'Ten years on court.', bioAr: '', sessions});
  await renderCoaches();

  await userEvent.press(screen.getByRole('button', {name: /Coach Dalal/}));

  expect(await screen.findByText('Ten years on court.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Padel social night, Fri 15 Jan/})).toBeOnTheScreen();
});
