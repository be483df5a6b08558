import {i18next} from '../../i18n';
import {pinSchema} from './pinSchema';

beforeAll(() => i18next.changeLanguage('en'));

it.each([
  '29.3389, 48.0766',
  '29.3389 48.0766',
  ' \u200f(29.3389,48.0766)\n',
  '29,3389, 48,0766',
  '٢٩٫٣٣٨٩، ٤٨٫٠٧٦٦',
  '29.3389° N, 48.0766° E',
  '48.0766° E, 29.3389° N',
  'N29.3389 E48.0766',
  '29.3389° شمالًا، 48.0766° شرقًا',
  `29°20'20.0"N 48°04'35.8"E`,
  '29° 20.334′ N, 48° 4.596′ E',
  '29.3389%2C48.0766',
  'geo:29.3389,48.0766?z=17',
  'google.com/maps/@29.3389,48.0766,17z',
  'https://www.google.com/maps/place/Courts/@29.1,48.2,12z/data=!4m6!8m2!3d29.3389!4d48.0766',
  'https://www.google.com/maps/place/Courts/data=!8m2!3d29.1!4d48.2!3m5!8m2!3d29.3389!4d48.0766',
  "https://www.google.com/maps/place/29%C2%B020'20.0%22N+48%C2%B004'35.8%22E/@29.1,48.2,12z",
  'https://www.google.com/maps/place/%D9%85%D9/@29.3389,48.0766,17z',
  'https://www.google.com/maps/search/?api=1&query=29.3389%2C48.0766',
  'https://www.google.com/maps/dir/29.1,48.2/29.3389,48.0766/@29.2,48.1,12z',
  'https://maps.google.com/?ll=29.1,48.2&q=29.3389,+48.0766',
  'Seaside Courts https://maps.apple.com/?q=Courts&ll=29.3389,48.0766',
  'https://maps.apple.com/place?center=29.1,48.2&coordinate=29.3389%2C48.0766',
])('reads the pin in %s', text => {
  expect(pinSchema.parse(text)).toEqual({
    lat: expect.closeTo(29.3389, 4),
    lng: expect.closeTo(48.0766, 4),
  });
});

it('gives null for an empty field', () => {
  expect(pinSchema.parse(' ')).toBeNull();
});

it.each([
  ['https://maps.app.goo.gl/Ab12Cd34', /doesn’t contain/],
  ['https://www.google.com/maps/dir/Jahra/Salmiya/@29.3,47.9,11z', /doesn’t contain/],
  ['48.0766, 29.3389', /swapped/],
  ['25.2048, 55.2708', /outside Kuwait/],
  ['29.3389 S, 48.0766 E', /outside Kuwait/],
  [`28°80'N 48°04'E`, /couldn’t read/],
  ['29.3389', /couldn’t read/],
  ['Block 4, Salmiya', /couldn’t read/],
])('names the cause for refusing %s', (text, expectedMessage) => {
  expect(pinSchema.safeParse(text).error?.issues[0].message).toMatch(expectedMessage);
});
