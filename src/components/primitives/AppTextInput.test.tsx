import {screen} from '@testing-library/react-native';

import {renderApp} from '../../testing/renderApp';

it('translates the submit button that iOS adds to a number pad', async () => {
  await renderApp('SignIn', {channel: 'phone'}, {language: 'ar', user: null});

  expect(await screen.findByPlaceholderText('5512 3456')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'تم',
  );
});
