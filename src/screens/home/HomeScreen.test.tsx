import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {buildActivity, buildArea, buildSession, buildUser} from '../../testing/builders';
import {fakeApi, receiveLiveMessage} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';

const HAWALLI = buildArea({id: 'hawalli', nameEn: 'Hawalli', nameAr: 'حولي', aliases: ['Hawally']});
const PADEL = {...buildSession(), activity: buildActivity({audience: 'women'})};
const GAMES = {
  ...buildSession({id: 'session-2'}),
  activity: buildActivity({
    id: 'activity-2',
    titleEn: 'Board games',
    titleAr: 'ليلة ألعاب',
    category: 'social',
    sport: null,
    area: HAWALLI,
  }),
};

async function renderHome(listings = [GAMES, PADEL], user = buildUser()) {
  const activities = listings.map(({activity}) => ({...activity, areaId: activity.area.id}));
  fakeApi.onGet('/areas').reply(200, [buildArea(), HAWALLI]);
  fakeApi.onGet('/search-index').reply(200, {activities, coaches: []});
  fakeApi.onGet('/activities/count').reply(200, {count: 7});
  fakeApi.onGet('/activities').reply(({params}) => {
    const items = params.featuredOnly || params.period ? [] : listings;
    return [200, {items, nextCursor: null}];
  });
  await renderApp('Tabs', {screen: 'Discover'}, {user});
  await screen.findByText(listings.length > 0 ? 'All activities' : 'New activities are on the way');
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

function getCardTitles() {
  return screen
    .queryAllByText(/^(Board games|Padel social night)$/)
    .map(title => title.props.children);
}

function getListRequestParams() {
  return fakeApi.history.get.filter(({url}) => url === '/activities').map(({params}) => params);
}

it.each([
  ['Noura Al-Sabah', 'Noura'],
  ['عبد الله الصباح', 'عبد الله'],
])('greets %s by first name and Kuwait time', async (name, firstName) => {
  await renderHome([PADEL], buildUser({name}));

  expect(await screen.findByText(`Good afternoon, \u2068${firstName}\u2069`)).toBeOnTheScreen();
});

it('leaves out the sections that have no activities', async () => {
  await renderHome();

  expect(screen.queryByText('This weekend')).toBeNull();
  expect(screen.queryByLabelText('Featured')).toBeNull();
});

it('does not offer Clear filters for an empty catalogue', async () => {
  await renderHome([]);

  expect(screen.queryByText('Clear filters')).toBeNull();
});

it('keeps the accessible name of a card current', async () => {
  await renderHome();

  await receiveLiveMessage({
    type: 'availability',
    sessions: [{id: PADEL.id, capacity: 8, spotsLeft: 1}],
  });

  const name =
    'Padel social night, Women only, Fri 15 Jan, 7:30 PM, Salmiya, KWD 5.000, 1 spot left';
  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});

it.each([
  ['العاب', ['Board games']],
  ['Hawally', ['Board games']],
  ['padel salmiya', ['Padel social night']],
  ['social', ['Padel social night', 'Board games']],
])('lists the results for "%s" by relevance', async (query, expectedTitles) => {
  await renderHome();

  await userEvent.paste(screen.getByLabelText('Search'), query);

  await waitFor(() => expect(getCardTitles()).toEqual(expectedTitles));
});

it('clears a search without results', async () => {
  await renderHome();
  await userEvent.paste(screen.getByLabelText('Search'), 'qwzxv');

  await pressControl('button', 'Clear filters');

  expect(await screen.findByText('All activities')).toBeOnTheScreen();
});

it('requests the filters chosen in the sheet', async () => {
  await renderHome();

  await pressControl('button', 'Filters');
  await pressControl('button', 'Pick a date');
  await pressControl('radio', 'Fri 15 Jan');
  await pressControl('button', /^Area/);
  await pressControl('checkbox', 'Hawalli');
  await pressControl('button', 'Done');
  await pressControl('radio', 'Free');
  await pressControl('radio', 'Women only');
  await pressControl('button', 'Show 7 activities');

  expect(getListRequestParams().at(-1)).toEqual({
    day: '2027-01-15',
    areaIds: ['hawalli'],
    maxPriceFils: 0,
    audience: 'women',
  });
});

it('marks a result count that reached its limit', async () => {
  await renderHome();
  fakeApi.onGet('/activities/count').reply(200, {count: 100});

  await pressControl('button', 'Filters');

  expect(await screen.findByRole('button', {name: 'Show 100+ activities'})).toBeOnTheScreen();
});

it('removes a filter with its chip', async () => {
  await renderHome();
  await pressControl('button', 'Filters');
  await pressControl('radio', 'Free');
  await pressControl('button', 'Show 7 activities');

  await pressControl('button', 'Remove filter: Free');

  expect(await screen.findByText('All activities')).toBeOnTheScreen();
});

it('filters the saved cards by category while offline', async () => {
  await renderHome();
  fakeApi.onGet('/activities').networkError();

  await pressControl('radio', 'Social');

  await waitFor(() => expect(getCardTitles()).toEqual(['Board games']));
});
