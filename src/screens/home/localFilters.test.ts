import {buildActivity, buildSession} from '../../testing/builders';
import {filterListings} from './localFilters';

// Friday 15 January, 00:30 in Kuwait.
const LISTING = {...buildSession({startsAt: '2027-01-14T21:30:00Z'}), activity: buildActivity()};
const THURSDAY = '2027-01-14';

it.each([
  [{category: 'sports'}, 1],
  [{category: 'art'}, 0],
  [{areaIds: ['jahra', 'salmiya']}, 1],
  [{areaIds: ['jahra']}, 0],
  [{audience: 'all'}, 1],
  [{audience: 'women'}, 0],
  [{maxPriceFils: 5000}, 1],
  [{maxPriceFils: 0}, 0],
  [{period: 'today'}, 0],
  [{period: 'tomorrow'}, 1],
  [{period: 'weekend'}, 1],
  [{day: '2027-01-15'}, 1],
  [{day: THURSDAY}, 0],
])('with %j keeps %i listings', (filters, expectedCount) => {
  expect(filterListings([LISTING], filters, THURSDAY)).toHaveLength(expectedCount);
});

it('keeps one listing per activity', () => {
  expect(filterListings([LISTING, {...LISTING, id: 'session-2'}], {}, THURSDAY)).toEqual([LISTING]);
});
