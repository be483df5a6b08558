import {fireEvent, render, screen} from '@testing-library/react-native';

import {CarouselPosition} from './CarouselPosition';

it.each([
  ['increment', 'next'],
  ['decrement', 'prev'],
])('calls the carousel for the %s action', async (actionName, methodName) => {
  const carousel = {next: jest.fn(), prev: jest.fn()};
  await render(
    <CarouselPosition
      carouselRef={{current: carousel}}
      label="Photos"
      activeIndex={1}
      slideCount={3}
      valueText="2 of 3"
    />,
  );

  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {nativeEvent: {actionName}});

  expect(carousel[methodName]).toHaveBeenCalledTimes(1);
});
