import {createTextSearch} from './textSearch';

const TITLES = [
  'Padel in Salmiya',
  'Padel in Jahra',
  'Pottery café',
  'Beach party',
  'ليلة ألعاب',
  'ورشة الفخار للمبتدئات',
  'ملتقى 360',
];
const searchTitles = createTextSearch(TITLES, title => [{texts: [title], weight: 1}]);

it.each([
  ['العاب', 'ليلة ألعاب'],
  ['الألعاب', 'ليلة ألعاب'],
  ['ليله', 'ليلة ألعاب'],
  ['فَخّـــار', 'ورشة الفخار للمبتدئات'],
  ['مبتدئات', 'ورشة الفخار للمبتدئات'],
  ['ملتقي', 'ملتقى 360'],
  ['٣٦٠', 'ملتقى 360'],
  ['\u200f CAFE ', 'Pottery café'],
  ['pott', 'Pottery café'],
  ['potery', 'Pottery café'],
  ['salmiya, padel', 'Padel in Salmiya'],
])('matches "%s" to "%s" only', (query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

it.each(['qwzxv', '?!', 'art', 'padel qwzxv'])('finds nothing for "%s"', query => {
  expect(searchTitles(query)).toEqual([]);
});

it('ranks a match in a field with a higher weight first', () => {
  const venueMatch = {title: 'Yoga', venue: 'Padel Club'};
  const titleMatch = {title: 'Padel', venue: 'Arena'};
  const searchItems = createTextSearch([venueMatch, titleMatch], ({title, venue}) => [
    {texts: [title], weight: 2},
    {texts: [venue], weight: 1},
  ]);

  expect(searchItems('padel')).toEqual([titleMatch, venueMatch]);
});

it('builds no index before the first search', () => {
  const getFields = jest.fn();

  createTextSearch(TITLES, getFields);

  expect(getFields).not.toHaveBeenCalled();
});

it('builds one index for several searches', () => {
  const getFields = jest.fn(title => [{texts: [title], weight: 1}]);
  const searchItems = createTextSearch(TITLES, getFields);

  searchItems('padel');
  searchItems('pottery');

  expect(getFields).toHaveBeenCalledTimes(TITLES.length);
});
