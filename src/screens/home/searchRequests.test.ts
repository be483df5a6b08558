import {buildActivity, buildSession} from '../../testing/builders';
import {fakeApi} from '../../testing/fakeNetwork';
import {countResults, fetchSearchPage} from './searchRequests';

const ACTIVITY_IDS = Array.from({length: 350}, (_, index) => `activity-${index}`);
const TODAY_IDS = ['activity-150', 'activity-349'];
const FILTERS = {period: 'today'} as const;

function listTodayListings(activityIds: string[]) {
  return TODAY_IDS.filter(id => activityIds.includes(id)).map(id => ({
    ...buildSession(),
    activity: buildActivity({id}),
  }));
}

beforeEach(() => {
  fakeApi
    .onGet('/activities')
    .reply(({params}) => [200, {items: listTodayListings(params.activityIds)}]);
  fakeApi
    .onGet('/activities/count')
    .reply(({params}) => [200, {count: listTodayListings(params.activityIds).length}]);
});

it('finds a result that ranks below the first 100 matches', async () => {
  const page = await fetchSearchPage(FILTERS, ACTIVITY_IDS, undefined);

  expect(page.items).toMatchObject([{activity: {id: 'activity-150'}}]);
});

it('continues from the cursor to the last match', async () => {
  const {nextCursor} = await fetchSearchPage(FILTERS, ACTIVITY_IDS, undefined);

  const page = await fetchSearchPage(FILTERS, ACTIVITY_IDS, nextCursor);

  expect(page).toMatchObject({items: [{activity: {id: 'activity-349'}}], nextCursor: null});
});

it('counts the results among all matches', async () => {
  expect(await countResults(FILTERS, ACTIVITY_IDS)).toBe(2);
});

it('stops counting at 100 results', async () => {
  fakeApi.onGet('/activities/count').reply(200, {count: 60});

  expect(await countResults(FILTERS, ACTIVITY_IDS)).toBe(100);
  expect(fakeApi.history.get).toHaveLength(2);
});

it('sends no request for a search without matches', async () => {
  await fetchSearchPage(FILTERS, [], undefined);

  expect(fakeApi.history.get).toEqual([]);
});
