import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {pressButton} from '../testing/interactions';
import {ErrorBoundary} from './ErrorBoundary';

it('remounts its children when the user retries after a render error', async () => {
  const renderError = new Error('Render failed');
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const Content = jest.fn(() => {
    throw renderError;
  });
  await render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(logError).toHaveBeenCalledTimes(1);
  Content.mockImplementation(() => <Text>Home</Text>);

  await pressButton('Retry');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
