import {buildMapUrl} from './mapLinks';

const description = 'Courts (A&B)';

it.each([
  ['android', 'geo:0,0?q=29.34,48.08(Courts%20%28A%26B%29)'],
  ['ios', 'https://maps.apple.com/?q=Courts%20%28A%26B%29&ll=29.34,48.08'],
])('links to the pin on %s', (platform, expected) => {
  expect(buildMapUrl(platform, {description, lat: 29.34, lng: 48.08})).toBe(expected);
});

it.each([
  ['android', 'geo:0,0?q=Courts%20%28A%26B%29'],
  ['ios', 'https://maps.apple.com/?q=Courts%20%28A%26B%29'],
])('searches for a venue without a pin on %s', (platform, expected) => {
  expect(buildMapUrl(platform, {description, lat: null, lng: null})).toBe(expected);
});
