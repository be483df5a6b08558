import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {fakeApi, getRequestBodies} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';
import {STAFF_USER} from '../../testing/staffBuilders';

const COACH_URL = '/staff/coaches/coach-1';
const PROFILE = {
  nameEn: 'Dana',
  nameAr: 'دانة',
  bioEn: 'Padel coach',
  bioAr: 'مدربة بادل',
  specialties: ['padel'],
  version: 2,
};

it('saves an existing coach with the unchanged fields and the loaded version', async () => {
  const photo = {key: 'portrait', cardUrl: '/media/card.jpg', fullUrl: '/media/full.jpg'};
  fakeApi.onGet(COACH_URL).reply(200, {...PROFILE, id: 'coach-1', userId: null, photo});
  await renderApp('CoachEditor', {coachId: 'coach-1'}, {user: STAFF_USER});

  await fireEvent.changeText(await screen.findByLabelText('Name in English'), 'Dana Ali');
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));

  expect(getRequestBodies('put', COACH_URL)).toEqual([
    {...PROFILE, nameEn: 'Dana Ali', photo: 'portrait'},
  ]);
});
