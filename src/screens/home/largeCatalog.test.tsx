import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {i18next} from '../../i18n';
import {buildActivity, buildArea, buildSession} from '../../testing/builders';
import {fakeApi, receiveLiveMessage} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const ACTIVITIES = Array.from({length: 3000}, (_, index) =>
  buildActivity({id: `activity-${index}`, titleEn: `Padel night ${index}`, sessions: []}),
);
// Each card has a different `spotsLeft`, which identifies it among the rendered texts.
const LISTINGS = ACTIVITIES.slice(0, 3).map((activity, index) => ({
  ...buildSession({id: `session-${index}`, spotsLeft: index + 4}),
  activity,
}));

async function renderHome() {
  const activities = ACTIVITIES.map(activity => ({...activity, areaId: activity.area.id}));
  fakeApi.onGet('/areas').reply(200, [buildArea()]);
  fakeApi.onGet('/search-index').reply(200, {activities, coaches: []});
  fakeApi
    .onGet('/activities')
    .reply(({params}) => [
      200,
      {items: params.featuredOnly || params.period ? [] : LISTINGS, nextCursor: null},
    ]);
  await renderApp('Tabs', {screen: 'Discover'}, {user: null});
  await screen.findByText('Padel night 2');
}

afterEach(() => {
  jest.useRealTimers();
});

it('shows the saved cards before any request ends', async () => {
  await renderHome();
  await waitFor(async () =>
    expect(String(await AsyncStorage.getAllKeys())).toContain('/activities'),
  );
  await screen.unmount();
  fakeApi.reset();
  fakeApi.onAny().reply(() => new Promise(() => undefined));

  await renderApp('Tabs', {screen: 'Discover'}, {user: null});

  expect(await screen.findByText('Padel night 2')).toBeOnTheScreen();
});

it('searches once for a word, not once per keystroke', async () => {
  await renderHome();
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

  for (const text of ['2', '29', '299', '2999']) {
    await fireEvent.changeText(screen.getByLabelText('Search'), text);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  await act(() => jest.advanceTimersByTimeAsync(500));

  const searchedIds = fakeApi.history.get.flatMap(({params}) => params?.activityIds ?? []);
  expect(searchedIds).toEqual(['activity-2999']);
});

/** Returns the set that collects every text translated from now on, so every rendered one. */
function recordRenderedTexts() {
  const texts = new Set<string>();
  i18next.use({type: 'postProcessor', name: 'recorder', process: text => texts.add(text) && text});
  i18next.options.postProcess = 'recorder';
  return texts;
}

it('renders only the affected card after a live event', async () => {
  await renderHome();
  const renderedTexts = recordRenderedTexts();

  await receiveLiveMessage({
    type: 'availability',
    sessions: [buildSession({id: 'session-1', spotsLeft: 2})],
  });
  await screen.findByText('2 spots left');

  expect([...renderedTexts].filter(text => text.endsWith('spots\u00a0left'))).toEqual([
    '2\u00a0spots\u00a0left',
  ]);
});
